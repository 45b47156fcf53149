import Notice from '../../components/feedback/Notice';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import {historyAdvice} from '../../rules/health/advice';
import type {WeighIn} from '../../rules/records/records';
import {fullDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import type {Unit} from '../../rules/weights/weights';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectHasHealthQuestion} from '../../store/slices/healthStatus';
import AdviceNotice from '../Health/AdviceNotice';
import HealthQuestion from '../Health/HealthQuestion';

type NoNearWeightProps = {
  /** The nearest that there is, however far off. */
  nearest: WeighIn | undefined;
  unit: Unit;
  onUse: (weighIn: WeighIn) => void;
};

/** What to do when "Use health history" has found nothing near the start date. */
const NoNearWeight = ({nearest, unit, onUse}: NoNearWeightProps) => {
  const {name} = useDevice().health;
  const notation = useNotation(unit);
  const status = useAppSelector(state => state.healthStatus);
  if (useAppSelector(selectHasHealthQuestion)) {
    return <HealthQuestion />;
  }
  if (!nearest) {
    return <AdviceNotice advice={historyAdvice(status, name)} />;
  }
  const weight = weightText(nearest.weightKg, notation);
  return (
    <Notice
      icon="calendar"
      title="No weight near the start date"
      message={`The nearest is from ${fullDate(dayOf(nearest))}. Use it, or type your start weight.`}
      choices={[{label: `Use ${weight}`, onPress: () => onUse(nearest)}]}
    />
  );
};

export default NoNearWeight;
