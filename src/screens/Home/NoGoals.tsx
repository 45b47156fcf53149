import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import type {Navigation} from '../../routes';

type NoGoalsProps = {
  isFirst: boolean;
  hasWeighIns: boolean;
  onAddGoal: () => void;
};

const NoGoals = ({isFirst, hasWeighIns, onAddGoal}: NoGoalsProps) => {
  const navigation = useNavigation<Navigation>();
  const isNewcomer = isFirst && !hasWeighIns;
  return (
    <EmptyState
      title={isFirst ? 'Create your first goal' : 'Ready for the next one?'}
      message="Pick a weight and a date. Weighstone gives you a target for every weigh-in on the way.">
      <Button
        label="New goal"
        look={isNewcomer ? 'primary' : 'secondary'}
        onPress={onAddGoal}
      />
      {isNewcomer && (
        <Button
          label="Log weight"
          look="link"
          onPress={() => navigation.navigate('LogWeight')}
        />
      )}
      {isFirst && (
        <Button
          label="Import weights"
          look="link"
          onPress={() => navigation.navigate('ImportWeights')}
        />
      )}
      {isFirst && (
        <Button
          label="Restore a backup"
          look="link"
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </EmptyState>
  );
};

export default NoGoals;
