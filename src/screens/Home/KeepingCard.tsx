import Figure from '../../components/Figure';
import Row from '../../components/layout/Row';
import {useNotation} from '../../hooks/useNotation';
import type {KeepingReport} from '../../rules/keeping/keepingReport';
import {
  judgedWeightName,
  keptWeightName,
  weeksInRangeText,
} from '../../rules/keeping/keepingText';
import {shortDate} from '../../rules/time/dateText';
import {NO_FIGURE, weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import KeepingChip from '../Keeping/KeepingChip';
import RangeBar from './RangeBar';
import SummaryCard, {type CardChoice} from './SummaryCard';

type KeepingCardProps = CardChoice & {report: KeepingReport};

const KeepingCard = ({
  report: {kept, status, current, weeks},
  ...choice
}: KeepingCardProps) => {
  const notation = useNotation(kept.unit);
  const today = useAppSelector(selectToday);
  return (
    <SummaryCard
      title={keptWeightName(kept, notation.decimalMark)}
      caption={`Since ${shortDate(kept.startDate, today)}`}
      chip={<KeepingChip status={status} />}
      {...choice}>
      <RangeBar range={kept} kg={current?.kg} />
      <Row spread>
        <Figure
          label={judgedWeightName(current)}
          value={current ? weightText(current.kg, notation) : NO_FIGURE}
        />
        <Figure label="In range" value={weeksInRangeText(weeks)} />
      </Row>
    </SummaryCard>
  );
};

export default KeepingCard;
