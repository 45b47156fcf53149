import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import Prompt from '../../components/Prompt';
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
      <Prompt
        icon="archive-outline"
        title="No archived goals"
        message="Archive a goal when you are done with it, and it is kept here."
      />
    );
  }
  return (
    <Prompt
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
    </Prompt>
  );
};

export default NoGoals;
