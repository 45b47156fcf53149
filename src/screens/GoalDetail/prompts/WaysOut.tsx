import {useNavigation} from '@react-navigation/native';
import Notice from '../../../components/feedback/Notice';
import {useDevice} from '../../../contexts/DeviceContext';
import type {Choice} from '../../../contexts/DialogContext';
import {momentNow} from '../../../device/Clock';
import {useUpdateGoal} from '../../../hooks/useUpdateGoal';
import type {Navigation} from '../../../routes';
import {needsQuickPace, type GoalReport} from '../../../rules/goals/goalReport';
import {QUICK_PACE_TEXT} from '../../../rules/goals/pace';
import {changeFromToday} from '../../../rules/goals/planChanges';
import {fullDate} from '../../../rules/time/dateText';
import {dateThatFits} from '../../../rules/trend/arrival';
import type {Outlook} from '../../../rules/trend/outlook';

type WaysOutProps = {report: GoalReport; outlook: Outlook | null};

/** What can be done about a goal that is Behind, or needs a quick pace. */
const WaysOut = ({report, outlook}: WaysOutProps) => {
  const {goal, standing, asOf} = report;
  const navigation = useNavigation<Navigation>();
  const {clock} = useDevice();
  const update = useUpdateGoal(goal);
  const targetDate =
    outlook?.kind === 'known'
      ? dateThatFits(goal, outlook.arrival, asOf)
      : null;
  const offersAdaptive = !goal.adaptive && standing.kind === 'behind';

  const adapt: Choice = {
    label: 'Turn on adaptive',
    onPress: () =>
      update(changeFromToday(goal, {adaptive: true}, momentNow(clock)), {
        title: 'Adaptive is on',
        lines: ['Upcoming targets now follow your latest weigh-in.'],
      }),
  };

  const moveDate: Choice = {
    label: targetDate ? `Move to ${fullDate(targetDate)}` : 'Pick a later date',
    onPress: () =>
      navigation.navigate('GoalEditor', {goalId: goal.id, targetDate}),
  };

  const canBend = {
    title: 'Plans can bend',
    message: offersAdaptive
      ? 'Re-plan from where you are now, or give yourself more time.'
      : 'A little more time would ease the targets ahead.',
  };

  return (
    <Notice
      icon="git-branch-outline"
      {...(needsQuickPace(report) ? QUICK_PACE_TEXT : canBend)}
      choices={offersAdaptive ? [adapt, moveDate] : [moveDate]}
    />
  );
};

export default WaysOut;
