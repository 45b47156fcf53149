import {useNavigation} from '@react-navigation/native';
import Button from '../../components/forms/Button';
import type {Navigation} from '../../routes';
import type {Goal} from '../../rules/records/records';
import {useArchiveChoice} from './useArchiveChoice';

type EndedActionsProps = {goal: Goal};

const EndedActions = ({goal}: EndedActionsProps) => {
  const navigation = useNavigation<Navigation>();
  const {label, onPress} = useArchiveChoice(goal);
  return (
    <>
      <Button look="secondary" label={label} onPress={onPress} />
      <Button
        label="Keep going"
        onPress={() =>
          navigation.navigate('GoalEditor', {goalId: goal.id, keepsGoing: true})
        }
      />
    </>
  );
};

export default EndedActions;
