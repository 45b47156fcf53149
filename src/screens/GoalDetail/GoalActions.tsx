import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/forms/IconButton';
import {useAsk, type Choice} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {Navigation} from '../../routes';
import type {Goal} from '../../rules/records/records';
import {useAppDispatch} from '../../store/hooks';
import {deleteGoal} from '../../tasks/goals';
import {useArchiveChoice} from './useArchiveChoice';
import {useBreakChoice} from './useBreakChoice';

type GoalActionsProps = {goal: Goal; onDeleted?: () => void};

const GoalActions = ({goal, onDeleted}: GoalActionsProps) => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const showToast = useShowToast();
  const breakChoice = useBreakChoice(goal);
  const archive = useArchiveChoice(goal);

  const deleteNow = (): void => {
    const {isSaved, undo} = dispatch(deleteGoal(goal));
    if (isSaved) {
      showToast({title: 'Goal deleted', onUndo: () => dispatch(undo)});
      onDeleted?.();
    }
  };

  const confirmDelete = (): void =>
    ask({
      title: `Delete “${goal.name}”?`,
      message: 'Its checkpoints go with it. Your weigh-ins and photos stay.',
      choices: [
        {
          label: 'Delete goal',
          isDestructive: true,
          onPress: deleteNow,
        },
      ],
    });

  const edit: Choice = {
    label: 'Edit',
    onPress: () => navigation.navigate('GoalEditor', {goalId: goal.id}),
  };
  const remove = {label: 'Delete', isDestructive: true, onPress: confirmDelete};
  const choices = goal.archived
    ? [archive, remove]
    : [edit, ...breakChoice, archive, remove];

  return (
    <>
      <IconButton
        icon="images-outline"
        label="Photos"
        onPress={() => navigation.navigate('Photos', {isFromGoal: true})}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Goal actions"
        onPress={() => ask({title: goal.name, choices})}
      />
    </>
  );
};

export default GoalActions;
