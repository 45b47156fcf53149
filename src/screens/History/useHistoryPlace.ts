import {useRef, useState} from 'react';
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
import {selectListedWeighIns} from '../../store/slices/weighIns';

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
  const extent = weighInExtent(useAppSelector(selectListedWeighIns), today);
  const [view, setView] = useState(() => firstView(extent));
  const [calendarDay, setCalendarDay] = useState<Day>();
  const scrolledDay = useRef<Day>(undefined);
  const lastChosenDay = useRef<Day>(undefined);
  const listed = listedSpan(spanOfView(view, extent), extent);

  const openCalendar = (): void => {
    const day = scrolledDay.current ?? lastChosenDay.current ?? listed.to - 1;
    setCalendarDay(Math.min(day, today));
  };

  const closeCalendar = (day: Day): void => {
    lastChosenDay.current = day;
    scrolledDay.current = undefined;
    setView(viewShowing(view, day, extent));
    setCalendarDay(undefined);
  };

  return {
    extent,
    view,
    changeView: next => {
      lastChosenDay.current = undefined;
      setView(next);
    },
    listed,
    noteScrolledDay: day => {
      scrolledDay.current = day;
    },
    calendarDay,
    chooseDay: setCalendarDay,
    toggleCalendar: () =>
      calendarDay === undefined ? openCalendar() : closeCalendar(calendarDay),
  };
};
