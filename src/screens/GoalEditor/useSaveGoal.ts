import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {Navigation} from '../../routes';
import {countChangedResults} from '../../rules/goals/checkpoints';
import {editedGoal, type GoalChoices} from '../../rules/goals/goalDraft';
import type {GoalReport} from '../../rules/goals/goalReport';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import {createGoal, editGoal} from '../../tasks/goals';

/** Saves the editor's goal and leaves for its detail, asking first if past results would change. */
export const useSaveGoal = (
  edited: GoalReport | undefined,
  hasChanges: boolean,
): ((choices: GoalChoices) => void) => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const {random} = useDevice();
  const ask = useAsk();
  const guard = useDiscardGuard(hasChanges);
  const {isTablet} = useBreakpoints();
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);

  const showDetail = (goalId: string): void => {
    if (edited) {
      navigation.goBack();
    } else if (isTablet) {
      navigation.popTo('Home', {goalId});
    } else {
      navigation.replace('GoalDetail', {goalId});
    }
  };

  const saveNow = (choices: GoalChoices): void => {
    const id = edited?.goal.id ?? random.uuid();
    const task = edited
      ? editGoal(edited.goal, choices)
      : createGoal(id, choices);
    if (!guard.isSaved() && dispatch(task)) {
      guard.markSaved();
      showDetail(id);
    }
  };

  const countChanged = (choices: GoalChoices): number =>
    edited
      ? countChangedResults(
          edited.checkpoints,
          editedGoal(edited.goal, choices, today),
          weighIns,
          today,
        )
      : 0;

  return choices => {
    const changed = countChanged(choices);
    if (changed === 0) {
      saveNow(choices);
      return;
    }
    ask({
      title: `This changes ${counted(changed, 'past result')}`,
      message:
        'Checkpoints are worked out again for the new plan. Your weigh-ins stay as they are.',
      choices: [{label: 'Change the plan', onPress: () => saveNow(choices)}],
    });
  };
};
