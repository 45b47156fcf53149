import {useCallback, useRef, useState} from 'react';
import type {Span} from '../../rules/chart/series';
import {
  firstView,
  listedSpan,
  spanOfView,
  viewShowing,
  type ChartView,
} from '../../rules/chart/viewport';
import {weighInExtent} from '../../rules/chart/weightSeries';
import type {Day} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';

export type HistoryPlace = {
  extent: Span;
  view: ChartView;
  changeView: (view: ChartView) => void;
  /** The days that the list under the chart covers. */
  listed: Span;
  /** Notes the day at the top of the list, or undefined when it isn't scrolled. */
  noteScrolledDay: (day: Day | undefined) => void;
  /** Undefined while the chart is on show. */
  calendarDay: Day | undefined;
  chooseDay: (day: Day) => void;
  toggleCalendar: () => void;
};

/** Where in time the user is. The chart, its list and the calendar share it. */
export const useHistoryPlace = (): HistoryPlace => {
  const today = useAppSelector(selectToday);
  const extent = weighInExtent(useAppSelector(selectWeighIns), today);
  const [view, setView] = useState(() => firstView(extent));
  const [showsCalendar, setShowsCalendar] = useState(false);
  const [chosen, setChosen] = useState<Day | 'today'>();
  const scrolledDay = useRef<Day>(undefined);
  const noteScrolledDay = useCallback((top: Day | undefined) => {
    scrolledDay.current = top;
  }, []);
  const listed = listedSpan(spanOfView(view, extent), extent);
  const lastListed = Math.min(listed.to - 1, today);
  const day = chosen === 'today' ? today : (chosen ?? lastListed);

  // A calendar left open on today moves on at midnight, or + would log for yesterday.
  const chooseDay = (next: Day): void =>
    setChosen(next === today ? 'today' : next);

  const toggleCalendar = (): void => {
    if (showsCalendar) {
      setView(viewShowing(view, day, extent));
    } else if (scrolledDay.current !== undefined) {
      chooseDay(Math.min(scrolledDay.current, lastListed));
    }
    scrolledDay.current = undefined;
    setShowsCalendar(!showsCalendar);
  };

  return {
    extent,
    view,
    changeView: next => {
      setChosen(undefined);
      setView(next);
    },
    listed,
    noteScrolledDay,
    calendarDay: showsCalendar ? day : undefined,
    chooseDay,
    toggleCalendar,
  };
};
