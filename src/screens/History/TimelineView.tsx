import {useMemo} from 'react';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import AppText from '../../components/AppText';
import type {WeighIn} from '../../rules/records/records';
import {firstOfMonth} from '../../rules/time/calendar';
import {monthName} from '../../rules/time/dateText';
import {dayOf, type Day} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import {GAP, GUTTER} from '../../theme/sizes';
import HealthBanner from '../Health/HealthBanner';
import HistoryChart from './HistoryChart';
import WeighInRow from './WeighInRow';

const monthOf = (weighIn: WeighIn): Day => firstOfMonth(dayOf(weighIn));

/** The chart, then every weigh-in under its month. */
const TimelineView = () => {
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const newestFirst = useMemo(() => [...weighIns].reverse(), [weighIns]);

  const row: ListRenderItem<WeighIn> = ({item, index}) => {
    const month = monthOf(item);
    const opensMonth = index === 0 || month !== monthOf(newestFirst[index - 1]);
    return (
      <>
        {opensMonth && (
          <AppText type="heading" role="heading" style={styles.month}>
            {monthName(month, today)}
          </AppText>
        )}
        <WeighInRow weighIn={item} />
      </>
    );
  };

  return (
    <FlatList
      data={newestFirst}
      renderItem={row}
      ListHeaderComponent={
        <>
          <HealthBanner />
          <HistoryChart />
        </>
      }
      ListHeaderComponentStyle={styles.header}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 4},
  month: {marginHorizontal: GUTTER, marginTop: GAP, marginBottom: 4},
});

export default TimelineView;
