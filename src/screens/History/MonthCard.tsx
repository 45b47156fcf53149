import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import {
  daysOfMonth,
  firstOfMonth,
  movementOn,
  weeksOfMonth,
} from '../../rules/time/calendar';
import {formatDay} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {firstOn} from '../../rules/weighIns/firstOfDay';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import DaySquare from './DaySquare';
import MonthKey from './MonthKey';
import MonthStepper from './MonthStepper';

type MonthCardProps = {chosenDay: Day; onChooseDay: (day: Day) => void};

const MonthCard = ({chosenDay, onChooseDay}: MonthCardProps) => {
  const {unit} = useNotation();
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const month = firstOfMonth(chosenDay);
  const days = daysOfMonth(month);
  const weeks = weeksOfMonth(month, useDevice().region.country);

  return (
    <Card style={styles.card}>
      <Row spread style={styles.steppers}>
        <MonthStepper
          step="month"
          day={chosenDay}
          today={today}
          onChooseDay={onChooseDay}
        />
        <MonthStepper
          step="year"
          day={chosenDay}
          today={today}
          onChooseDay={onChooseDay}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(day => (
          <AppText
            key={day}
            type="caption"
            color="muted"
            centered
            style={styles.cell}>
            {formatDay(day, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(day => (
            <View key={day} style={styles.cell}>
              {days.includes(day) && (
                <DaySquare
                  day={day}
                  today={today}
                  movement={movementOn(weighIns, day, unit)}
                  weightKg={firstOn(weighIns, day)?.weightKg}
                  isChosen={day === chosenDay}
                  onPress={() => onChooseDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <MonthKey
        loggedDays={days.filter(day => firstOn(weighIns, day)).length}
        days={days.length}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 8, paddingTop: 4},
  steppers: {columnGap: 0},
  week: {flexDirection: 'row'},
  cell: {flex: 1},
});

export default MonthCard;
