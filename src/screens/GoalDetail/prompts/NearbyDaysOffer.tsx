import Notice from '../../../components/feedback/Notice';
import {useUpdateGoal} from '../../../hooks/useUpdateGoal';
import {changeFromStart} from '../../../rules/goals/planChanges';
import type {Goal} from '../../../rules/records/records';
import {useAppDispatch} from '../../../store/hooks';
import {updateGoal} from '../../../tasks/goals';

type NearbyDaysOfferProps = {goal: Goal};

const NearbyDaysOffer = ({goal}: NearbyDaysOfferProps) => {
  const dispatch = useAppDispatch();
  const update = useUpdateGoal(goal);
  const accept = (): boolean =>
    update(changeFromStart(goal, {countsNearbyDays: true}), {
      title: 'Nearby days now count',
    });
  return (
    <Notice
      icon="calendar-outline"
      title="Weighed in a little early or late?"
      message="A weigh-in up to two days either side can count for a checkpoint, past ones too."
      choices={[{label: 'Count nearby days', onPress: accept}]}
      onDismiss={() => dispatch(updateGoal({...goal, nearbyDaysOffered: true}))}
    />
  );
};

export default NearbyDaysOffer;
