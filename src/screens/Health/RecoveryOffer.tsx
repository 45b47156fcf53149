import {useDevice} from '../../contexts/DeviceContext';
import {useUndoable} from '../../hooks/useUndoable';
import {counted} from '../../rules/words';
import {useAppDispatch} from '../../store/hooks';
import {acceptRecovery, declineRecovery} from '../../tasks/health/answers';
import QuestionCard from './QuestionCard';

type RecoveryOfferProps = {count: number};

const RecoveryOffer = ({count}: RecoveryOfferProps) => {
  const dispatch = useAppDispatch();
  const run = useUndoable();
  const {name} = useDevice().health;
  const weighIns = counted(count, 'weigh-in');

  const accept = (): boolean =>
    run(acceptRecovery(), {title: `Brought back ${weighIns}`});

  return (
    <QuestionCard
      icon="heart"
      title="Bring back your weights?"
      message={`${name} still has ${weighIns} that you logged in Weighstone before a reset, restore or reinstall.`}
      choices={[
        {label: 'Bring back', onPress: accept},
        {label: 'No thanks', onPress: () => dispatch(declineRecovery())},
      ]}
    />
  );
};

export default RecoveryOffer;
