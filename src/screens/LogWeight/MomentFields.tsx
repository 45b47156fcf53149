import {memo} from 'react';
import {StyleSheet} from 'react-native';
import DateInput from '../../components/forms/DateInput';
import Card from '../../components/layout/Card';
import Columns from '../../components/layout/Columns';
import {useDevice} from '../../contexts/DeviceContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {shortDate, timeOfDay} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

type MomentFieldsProps = {
  day: Day;
  minute: number;
  onPick: (day: Day, minute: number) => void;
};

const MomentFields = ({day, minute, onPick}: MomentFieldsProps) => {
  const today = useAppSelector(selectToday);
  const {uses24Hours} = useDevice().region;
  return (
    <Columns stacked={useBreakpoints().hasLargeText}>
      <Card style={styles.card}>
        <DateInput
          mode="date"
          label="Date"
          icon="calendar-clear-outline"
          value={day}
          valueText={day === today ? 'Today' : shortDate(day, today)}
          latest={today}
          onChange={picked => onPick(picked, minute)}
        />
      </Card>
      <Card style={styles.card}>
        <DateInput
          mode="time"
          label="Time"
          icon="time-outline"
          value={minute}
          valueText={timeOfDay(minute, uses24Hours)}
          onChange={picked => onPick(day, picked)}
        />
      </Card>
    </Columns>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingVertical: 1},
});

export default memo(MomentFields);
