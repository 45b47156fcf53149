import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ScrollList from '../../components/layout/ScrollList';
import {viewOfDays} from '../../rules/chart/viewport';
import {dayOf} from '../../rules/time/days';
import type {Period} from '../../rules/weighIns/periods';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {GAP, GUTTER} from '../../theme/sizes';
import HealthBanner from '../Health/HealthBanner';
import GroupingPills from './GroupingPills';
import HistoryChart from './HistoryChart';
import TimelineFooter from './TimelineFooter';
import TimelineRow from './TimelineRow';
import type {HistoryPlace} from './useHistoryPlace';
import {useTimelineItems, type Grouping} from './useTimelineItems';
import {useTimelineScroll} from './useTimelineScroll';

type TimelineViewProps = {place: HistoryPlace};

/** In screens. The default of 21 would go on to draw a hundred rows that nobody has scrolled to. */
const WINDOW_SIZE = 2.5;

/** The chart, then the weigh-ins, weeks or months of its range. */
const TimelineView = ({place}: TimelineViewProps) => {
  const [grouping, setGrouping] = useState<Grouping>('day');
  const items = useTimelineItems(place.listed, grouping);
  const hasChart = useAppSelector(state =>
    state.weighIns.some(weighIn => dayOf(weighIn) <= selectToday(state)),
  );

  const {list, changeViewInPlace, noteTopRow} = useTimelineScroll(place);

  const openPeriod = ({first, last}: Period): void => {
    setGrouping('day');
    place.changeView(viewOfDays(first, last, place.extent));
  };

  return (
    <ScrollList
      ref={list}
      data={items}
      renderItem={({index}) => (
        <TimelineRow items={items} index={index} onOpenPeriod={openPeriod} />
      )}
      windowSize={WINDOW_SIZE}
      onViewableItemsChanged={noteTopRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <HealthBanner />
          {hasChart && (
            <HistoryChart
              extent={place.extent}
              view={place.view}
              onChangeView={changeViewInPlace}
            />
          )}
          <GroupingPills chosen={grouping} onChoose={setGrouping} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <TimelineFooter place={place} isListEmpty={items.length === 0} />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  header: {gap: GAP, paddingBottom: 6},
});

export default TimelineView;
