import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {Navigation} from '../../routes';
import type {GoalChoices} from '../../rules/goals/planChanges';
import type {Goal} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {useAppDispatch} from '../../store/hooks';
import {createGoal, updateGoal} from '../../tasks/goals';

type GoalSaver = {
  create: (choices: GoalChoices) => void;
  update: (goal: Goal) => void;
};

/** Saves the editor's goal and leaves for its detail. */
export const useSaveGoal = (hasChanges: boolean): GoalSaver => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {random} = useDevice();
  const guard = useDiscardGuard(hasChanges);
  const {isTablet} = useBreakpoints();

  const saveOnce = (task: Task<boolean>, leave: () => void): void => {
    if (!guard.isSaved() && dispatch(task)) {
      // An Undo that is still on offer would take this edit back too.
      showToast(null);
      guard.markSaved();
      leave();
    }
  };

  return {
    create: choices => {
      const goalId = random.uuid();
      saveOnce(createGoal(goalId, choices), () =>
        isTablet
          ? navigation.popTo('Home', {goalId})
          : navigation.replace('GoalDetail', {goalId}),
      );
    },
    update: goal => saveOnce(updateGoal(goal), navigation.goBack),
  };
};
