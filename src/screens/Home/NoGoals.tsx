import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import type {Navigation} from '../../routes';

type NoGoalsProps = {
  isFirst: boolean;
  showsArchived: boolean;
  onAddGoal: () => void;
};

const NoGoals = ({isFirst, showsArchived, onAddGoal}: NoGoalsProps) => {
  const navigation = useNavigation<Navigation>();
  if (showsArchived && !isFirst) {
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived goals"
        message="Archive a goal when you are done with it, and it is kept here."
      />
    );
  }
  return (
    <EmptyState
      title={isFirst ? 'Create your first goal' : 'Ready for the next one?'}
      message="Pick a weight and a date. Weighstone gives you a target for every weigh-in on the way.">
      <Button label="New goal" onPress={onAddGoal} />
      {isFirst && (
        <>
          <Button
            label="Log weight"
            look="link"
            onPress={() => navigation.navigate('LogWeight')}
          />
          <Button
            label="Restore a backup"
            look="link"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      )}
    </EmptyState>
  );
};

export default NoGoals;
