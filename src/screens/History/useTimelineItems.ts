import {useMemo} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import type {Span} from '../../rules/chart/series';
import type {WeighIn} from '../../rules/records/records';
import {dayOf, type Day} from '../../rules/time/days';
import {
  periodsTouching,
  type Period,
  type PeriodKind,
} from '../../rules/weighIns/periods';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import {useListedWeighIns} from './useListedWeighIns';

export type Grouping = 'day' | PeriodKind;

export type TimelineItem = WeighIn | Period;

export const isPeriod = (item: TimelineItem): item is Period =>
  'averageKg' in item;

export const lastDayOf = (item: TimelineItem): Day =>
  isPeriod(item) ? item.last : dayOf(item);

/** The weigh-ins, weeks or months of a span, newest first. */
export const useTimelineItems = (
  span: Span,
  grouping: Grouping,
): TimelineItem[] => {
  const {country} = useDevice().region;
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const first = span.from;
  const last = span.to - 1;
  const listed = useListedWeighIns(first, last);
  return useMemo(
    () =>
      grouping === 'day'
        ? listed
        : periodsTouching(
            weighIns,
            {first, last},
            {kind: grouping, country, today},
          ),
    [grouping, listed, weighIns, first, last, country, today],
  );
};
