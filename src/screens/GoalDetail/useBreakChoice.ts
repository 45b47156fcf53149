import {useNavigation} from '@react-navigation/native';
import type {Choice} from '../../contexts/DialogContext';
import {useUpdateGoal} from '../../hooks/useUpdateGoal';
import type {Navigation} from '../../routes';
import {canTakeBreak, endBreak} from '../../rules/goals/breaks';
import {breakOn} from '../../rules/goals/planChanges';
import type {Goal} from '../../rules/records/records';
import {shortDate} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

/** "Take a break" or "End break now", if either applies to the goal. */
export const useBreakChoice = (goal: Goal): Choice[] => {
  const navigation = useNavigation<Navigation>();
  const today = useAppSelector(selectToday);
  const update = useUpdateGoal(goal);

  const end = (): void => {
    const resumed = endBreak(goal, today);
    update(resumed, {
      title: 'Welcome back',
      lines: [`The goal now ends on ${shortDate(resumed.targetDate, today)}.`],
    });
  };

  if (canTakeBreak(goal, today)) {
    return [
      {
        label: 'Take a break',
        onPress: () => navigation.navigate('TakeBreak', {goalId: goal.id}),
      },
    ];
  }
  return breakOn(goal, today) ? [{label: 'End break now', onPress: end}] : [];
};
