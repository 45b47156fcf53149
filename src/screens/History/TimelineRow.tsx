import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {firstOfMonth} from '../../rules/time/calendar';
import {monthName} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import type {Period} from '../../rules/weighIns/periods';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import PeriodRow from './PeriodRow';
import {isPeriod, lastDayOf, type TimelineItem} from './useTimelineItems';
import WeighInRow from './WeighInRow';

type TimelineRowProps = {
  items: TimelineItem[];
  index: number;
  onOpenPeriod: (period: Period) => void;
};

/** Weeks or months share one card. Weigh-ins have a card for each month, under its name. */
const TimelineRow = ({items, index, onOpenPeriod}: TimelineRowProps) => {
  const today = useAppSelector(selectToday);
  const item = items[index];
  const isFirst = index === 0;
  const isLast = index === items.length - 1;
  if (isPeriod(item)) {
    return (
      <PeriodRow
        period={item}
        isFirst={isFirst}
        isLast={isLast}
        onOpen={onOpenPeriod}
      />
    );
  }

  const monthAt = (other: number): Day => firstOfMonth(lastDayOf(items[other]));
  const month = monthAt(index);
  const opensMonth = isFirst || monthAt(index - 1) !== month;
  const closesMonth = isLast || monthAt(index + 1) !== month;
  return (
    <>
      {opensMonth && (
        <AppText type="tag" color="muted" role="heading" style={styles.month}>
          {monthName(month, today)}
        </AppText>
      )}
      <WeighInRow weighIn={item} isFirst={opensMonth} isLast={closesMonth} />
    </>
  );
};

const styles = StyleSheet.create({
  month: {marginLeft: 4, marginTop: 6},
});

export default TimelineRow;
