import {useDevice} from '../../contexts/DeviceContext';
import {syncAdvice} from '../../rules/health/advice';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import AdviceNotice from './AdviceNotice';

/** Shows nothing while sync is going well. */
const HealthBanner = () => {
  const {health} = useDevice();
  const status = useAppSelector(state => state.healthStatus);
  const settings = useAppSelector(selectSettings);
  return <AdviceNotice advice={syncAdvice(status, settings, health.name)} />;
};

export default HealthBanner;
