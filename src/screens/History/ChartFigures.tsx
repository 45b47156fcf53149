import AppText from '../../components/AppText';
import Figure from '../../components/Figure';
import Row from '../../components/layout/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import type {Span} from '../../rules/chart/series';
import {spanDates, type SpanFigures} from '../../rules/chart/spanFigures';
import {momentName} from '../../rules/time/dateText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';

type ChartFiguresProps = {
  span: Span;
  figures: SpanFigures;
  /** The weigh-in under a held finger. */
  heldIndex: number | undefined;
};

const ChartFigures = ({span, figures, heldIndex}: ChartFiguresProps) => {
  const notation = useNotation();
  const {uses24Hours} = useDevice().region;
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const held = heldIndex === undefined ? undefined : weighIns[heldIndex];
  return (
    <>
      <Row spread>
        <Figure centered label="High" value={figures.high} />
        <Figure centered label="Low" value={figures.low} />
        <Figure centered label="Average" value={figures.average} />
      </Row>
      {held ? (
        <AppText type="tag" color="primary" centered>
          {`${momentName(held, today, uses24Hours)} · ${weightText(held.weightKg, notation)}`}
        </AppText>
      ) : (
        <AppText type="caption" color="muted" centered>
          {spanDates(span)}
        </AppText>
      )}
    </>
  );
};

export default ChartFigures;
