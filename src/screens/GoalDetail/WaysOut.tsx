import {useNavigation} from '@react-navigation/native';
import Notice from '../../components/feedback/Notice';
import type {Choice} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {Navigation} from '../../routes';
import type {Goal} from '../../rules/records/records';
import {fullDate} from '../../rules/time/dateText';
import {dateThatFits} from '../../rules/trend/arrival';
import type {Outlook} from '../../rules/trend/outlook';
import {useAppDispatch} from '../../store/hooks';
import {editGoal} from '../../tasks/goals';

type WaysOutProps = {goal: Goal; outlook: Outlook};

/** What a goal that is Behind can do about it. */
const WaysOut = ({goal, outlook}: WaysOutProps) => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const targetDate =
    outlook.kind === 'known'
      ? dateThatFits(goal, outlook.trend, outlook.arrival)
      : null;

  const adapt: Choice = {
    label: 'Turn on adaptive',
    onPress: () => {
      if (dispatch(editGoal(goal, {adaptive: true}))) {
        showToast({
          title: 'Adaptive is on',
          lines: ['Upcoming targets now follow your latest weigh-in.'],
        });
      }
    },
  };

  const moveDate: Choice = {
    label: targetDate ? `Move to ${fullDate(targetDate)}` : 'Pick a later date',
    onPress: () =>
      navigation.navigate('GoalEditor', {goalId: goal.id, targetDate}),
  };

  return (
    <Notice
      icon="git-branch-outline"
      title="Plans can bend"
      message={
        goal.adaptive
          ? 'A little more time would ease the targets ahead.'
          : 'Re-plan from where you are now, or give yourself more time.'
      }
      choices={goal.adaptive ? [moveDate] : [adapt, moveDate]}
    />
  );
};

export default WaysOut;
