import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Notice from '../../components/feedback/Notice';
import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import OptionPills from '../../components/forms/OptionPills';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useDevice} from '../../contexts/DeviceContext';
import {momentNow} from '../../device/Clock';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useUpdateGoal} from '../../hooks/useUpdateGoal';
import {returnDayProblem, takeBreak} from '../../rules/goals/breaks';
import type {Goal} from '../../rules/records/records';
import {shortDate} from '../../rules/time/dateText';
import {dayOf, WEEK_DAYS} from '../../rules/time/days';
import {counted} from '../../rules/words';

type BreakFormProps = {goal: Goal};

const LENGTH_OPTIONS = [1, 2, 4].map(weeks => ({
  value: weeks * WEEK_DAYS,
  label: counted(weeks, 'week'),
}));

const BreakForm = ({goal}: BreakFormProps) => {
  const navigation = useNavigation();
  const now = momentNow(useDevice().clock);
  const today = dayOf(now);
  const update = useUpdateGoal(goal);
  const guard = useDiscardGuard(false);
  const [returnDay, setReturnDay] = useState(today + WEEK_DAYS);
  const problem = returnDayProblem(goal, returnDay, now);
  const paused = takeBreak(goal, returnDay, now);

  const start = (): void => {
    if (!guard.isSaved() && update(paused, {title: 'Enjoy your break'})) {
      guard.markSaved();
      navigation.goBack();
    }
  };

  return (
    <Page
      header={<SheetHeader title="Take a break" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Start the break"
          disabled={problem !== null}
          onPress={start}
        />
      }>
      <ScrollBody>
        <OptionPills
          label="How long"
          options={LENGTH_OPTIONS}
          chosen={returnDay - today}
          onChoose={days => setReturnDay(today + days)}
        />
        <DateField
          label="Return date"
          day={returnDay}
          problem={problem}
          onChange={setReturnDay}
        />
        {problem === null && (
          <Notice
            icon="cafe-outline"
            title={`The goal will end on ${shortDate(paused.targetDate, today)}`}
            message="There are no checkpoints or reminders until you are back. Weigh in on the day you return, and the plan picks up from there."
          />
        )}
      </ScrollBody>
    </Page>
  );
};

export default BreakForm;
