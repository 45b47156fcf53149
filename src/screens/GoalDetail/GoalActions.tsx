import {useNavigation} from '@react-navigation/native';
import IconButton from '../../components/forms/IconButton';
import {useAsk, type Choice} from '../../contexts/DialogContext';
import {useUndoable} from '../../hooks/useUndoable';
import type {Navigation} from '../../routes';
import type {Goal, KeptWeight} from '../../rules/records/records';
import type {Undoable} from '../../tasks/save';
import {useArchiveChoice} from './useArchiveChoice';
import {useIsBesideList} from './useIsBesideList';

export type GoalActionsProps = {
  goal: Goal | KeptWeight;
  name: string;
  /** What else the menu offers, unless it is archived. */
  choices: Choice[];
  deletion: Undoable;
};

const GoalActions = ({goal, name, choices, deletion}: GoalActionsProps) => {
  const navigation = useNavigation<Navigation>();
  const ask = useAsk();
  const run = useUndoable();
  const archive = useArchiveChoice(goal);
  const isBeside = useIsBesideList();

  const deleteNow = (): void => {
    if (run(deletion, {title: 'Goal deleted'}) && !isBeside) {
      navigation.goBack();
    }
  };

  const confirmDelete = (): void =>
    ask({
      title: `Delete “${name}”?`,
      message: 'Its results go with it. Your weigh-ins and photos stay.',
      choices: [
        {label: 'Delete goal', isDestructive: true, onPress: deleteNow},
      ],
    });

  const edit = {
    label: 'Edit',
    onPress: () => navigation.navigate('GoalEditor', {goalId: goal.id}),
  };
  const remove = {label: 'Delete', isDestructive: true, onPress: confirmDelete};
  const menu = goal.archived
    ? [archive, remove]
    : [edit, ...choices, archive, remove];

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
        onPress={() => ask({title: name, choices: menu})}
      />
    </>
  );
};

export default GoalActions;
