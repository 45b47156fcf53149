import {useAppSelector} from '../../store/hooks';
import {selectHasHealthQuestion} from '../../store/slices/healthStatus';
import HealthBanner from './HealthBanner';
import HealthQuestion from './HealthQuestion';

/** One thing at most: a question, or else what is wrong with sync. `selectHasHealthPrompt` tells if it shows. */
const HealthPrompt = () =>
  useAppSelector(selectHasHealthQuestion) ? (
    <HealthQuestion />
  ) : (
    <HealthBanner />
  );

export default HealthPrompt;
