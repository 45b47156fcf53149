import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import type {Choice} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {Navigation} from '../../routes';
import type {GoalReport} from '../../rules/goals/goalReport';
import {useAppDispatch} from '../../store/hooks';
import {keepWeightOfGoal} from '../../tasks/keptWeights';

/** "Keep this weight", which leads to Home, where the goal's card has given way to the new one. */
export const useKeepChoice = (report: GoalReport): Choice => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {random} = useDevice();
  return {
    label: 'Keep this weight',
    onPress: () => {
      const goalId = random.uuid();
      const {isSaved, undo} = dispatch(keepWeightOfGoal(goalId, report));
      if (isSaved) {
        showToast({
          title: 'You are keeping this weight',
          lines: [`${report.goal.name} has moved to Archived.`],
          onUndo: () => dispatch(undo),
        });
        navigation.popTo('Home', {goalId});
      }
    },
  };
};
