import {useAppSelector} from '../../store/hooks';
import {selectRecoverable} from '../../store/slices/healthRecords';
import {selectScaleQuestion} from '../../store/slices/heldWeighIns';
import IsThisYou from './IsThisYou';
import RecoveryOffer from './RecoveryOffer';
import WhichIsYou from './WhichIsYou';

/** The next thing that sync needs the user to decide, if anything. */
const HealthQuestion = () => {
  const question = useAppSelector(selectScaleQuestion);
  const recoverable = useAppSelector(state => selectRecoverable(state).length);
  switch (question?.kind) {
    case 'is-this-you':
      return (
        <IsThisYou
          weighIn={question.weighIn}
          similarCount={question.similarCount}
        />
      );
    case 'which-is-you':
      return <WhichIsYou weighIns={question.weighIns} />;
    default:
      return recoverable > 0 && <RecoveryOffer count={recoverable} />;
  }
};

export default HealthQuestion;
