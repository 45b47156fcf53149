import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/forms/IconButton';
import Row from '../../components/layout/Row';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {firstOfMonth} from '../../rules/time/calendar';
import {formatDay} from '../../rules/time/dateText';
import {monthsAfter, type Day} from '../../rules/time/days';

type MonthStepperProps = {
  step: 'month' | 'year';
  day: Day;
  today: Day;
  onChooseDay: (day: Day) => void;
};

/** `width` fits the longest name, so that the arrows stay under a finger that keeps tapping. */
const STEPS = {
  month: {months: 1, pattern: 'MMMM', width: 92},
  shortMonth: {months: 1, pattern: 'MMM', width: 38},
  year: {months: 12, pattern: 'yyyy', width: 44},
};

const NARROWEST_FOR_FULL_MONTH = 375;

/** The month or year of the chosen day, between arrows that turn it. They stop at today. */
const MonthStepper = ({step, day, today, onChooseDay}: MonthStepperProps) => {
  const isNarrow = useBreakpoints().width < NARROWEST_FOR_FULL_MONTH;
  const {months, pattern, width} =
    STEPS[step === 'month' && isNarrow ? 'shortMonth' : step];
  const turnBy = (count: number): void =>
    onChooseDay(Math.min(monthsAfter(day, count), today));
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${step}`}
        onPress={() => turnBy(-months)}
      />
      <AppText type="heading" role="heading" centered style={{minWidth: width}}>
        {formatDay(day, pattern)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${step}`}
        disabled={day >= firstOfMonth(today)}
        onPress={() => turnBy(months)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: {columnGap: 0},
});

export default MonthStepper;
