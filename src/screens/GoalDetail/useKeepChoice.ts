import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import type {Choice} from '../../contexts/DialogContext';
import {useUndoable} from '../../hooks/useUndoable';
import type {Navigation} from '../../routes';
import type {GoalReport} from '../../rules/goals/goalReport';
import {keepWeightOfGoal} from '../../tasks/keptWeights';

/** "Keep this weight", which leads to Home, where the goal's card has given way to the new one. */
export const useKeepChoice = (report: GoalReport): Choice => {
  const navigation = useNavigation<Navigation>();
  const run = useUndoable();
  const {random} = useDevice();
  return {
    label: 'Keep this weight',
    onPress: () => {
      const goalId = random.uuid();
      const toast = {
        title: 'You are keeping this weight',
        lines: [`${report.goal.name} has moved to Archived.`],
      };
      if (run(keepWeightOfGoal(goalId, report), toast)) {
        navigation.popTo('Home', {goalId});
      }
    },
  };
};
