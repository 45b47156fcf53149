import type {PropsWithChildren} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import {bmiText} from '../../rules/body/height';
import type {WeighIn} from '../../rules/records/records';
import {momentName} from '../../rules/time/dateText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import type {WeighInDetails} from '../../tasks/weighIns';
import ListRow from './ListRow';

/** Children, such as a chip, stand before the weight. */
type WeighInSummaryProps = PropsWithChildren<{
  weighIn: WeighInDetails & Pick<WeighIn, 'source'>;
  detail?: string;
}>;

const WeighInSummary = ({weighIn, detail, children}: WeighInSummaryProps) => {
  const {weightKg, note} = weighIn;
  const notation = useNotation();
  const {uses24Hours} = useDevice().region;
  const today = useAppSelector(selectToday);
  const heightCm = useAppSelector(state => state.settings.heightCm);
  return (
    <ListRow
      testID="weigh-in"
      title={momentName(weighIn, today, uses24Hours)}
      caption={detail}
      value={weightText(weightKg, notation)}
      valueCaption={
        heightCm === null
          ? undefined
          : `BMI ${bmiText(weightKg, heightCm, notation.decimalMark)}`
      }
      note={note}>
      {children}
    </ListRow>
  );
};

export default WeighInSummary;
