import {useCallback, useEffect, useRef, type RefObject} from 'react';
import type {FlatList, ViewToken} from 'react-native';
import type {ChartView} from '../../rules/chart/viewport';
import type {HistoryPlace} from './useHistoryPlace';
import {lastDayOf, type TimelineItem} from './useTimelineItems';

type Viewables = {viewableItems: ViewToken<TimelineItem>[]};

type TimelineScroll = {
  list: RefObject<FlatList<TimelineItem> | null>;
  /** For the chart, which mustn't move under the finger that is dragging it. */
  changeViewInPlace: (view: ChartView) => void;
  noteTopRow: (viewables: Viewables) => void;
};

/** Shows each new range from the top of the list, and tells `place` how far the list is scrolled. */
export const useTimelineScroll = ({
  view,
  changeView,
  noteScrolledDay,
}: HistoryPlace): TimelineScroll => {
  const list = useRef<FlatList<TimelineItem>>(null);
  const viewFromChart = useRef(view);
  useEffect(() => {
    if (view !== viewFromChart.current) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [view]);

  const changeViewInPlace = (next: ChartView): void => {
    viewFromChart.current = next;
    changeView(next);
  };

  const noteTopRow = useCallback(
    ({viewableItems: [top]}: Viewables) =>
      noteScrolledDay(top?.index ? lastDayOf(top.item) : undefined),
    [noteScrolledDay],
  );

  return {list, changeViewInPlace, noteTopRow};
};
