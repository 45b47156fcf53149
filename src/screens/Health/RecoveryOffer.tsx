import {useDevice} from '../../contexts/DeviceContext';
import {useShowToast} from '../../contexts/ToastContext';
import {counted} from '../../rules/words';
import {useAppDispatch} from '../../store/hooks';
import {acceptRecovery, declineRecovery} from '../../tasks/health/answers';
import QuestionCard from './QuestionCard';

type RecoveryOfferProps = {count: number};

const RecoveryOffer = ({count}: RecoveryOfferProps) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {name} = useDevice().health;
  const weighIns = counted(count, 'weigh-in');

  const accept = (): void => {
    const {isSaved, undo} = dispatch(acceptRecovery());
    if (isSaved) {
      showToast({
        title: `Brought back ${weighIns}`,
        onUndo: () => dispatch(undo),
      });
    }
  };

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
