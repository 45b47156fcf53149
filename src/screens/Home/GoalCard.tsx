import Meter from '../../components/feedback/Meter';
import StandingChip from '../../components/feedback/StandingChip';
import Figure from '../../components/Figure';
import Row from '../../components/layout/Row';
import Stones from '../../components/progress/Stones';
import {useNotation} from '../../hooks/useNotation';
import {nextCheckpoint} from '../../rules/goals/checkpoints';
import {STATUS_NAMES} from '../../rules/goals/checkpointText';
import type {GoalReport} from '../../rules/goals/goalReport';
import {hasEnded} from '../../rules/goals/plan';
import {progressText} from '../../rules/goals/progressText';
import {lastOf} from '../../rules/lists';
import {shortDate} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {
  differenceText,
  weightPairText,
  weightText,
  type Notation,
} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import SummaryCard, {type CardChoice} from './SummaryCard';

type GoalCardProps = CardChoice & {report: GoalReport};

/** The day it was reached, or the next target, or else how it ended. */
const middleFigure = (
  {goal, checkpoints, figures, asOf}: GoalReport,
  today: Day,
  notation: Notation,
): {label: string; value: string} => {
  if (figures.reachedOn !== null) {
    return {label: 'Reached on', value: shortDate(figures.reachedOn, today)};
  }
  const next = nextCheckpoint(checkpoints, asOf);
  if (!next) {
    return {
      label: 'Final target',
      value: STATUS_NAMES[lastOf(checkpoints).status],
    };
  }
  return goal.archived
    ? {label: 'Archived on', value: shortDate(asOf, today)}
    : {
        label: `Next, ${next.date === today ? 'today' : shortDate(next.date, today)}`,
        value: weightText(next.targetKg, notation),
      };
};

const weightLabel = ({goal, figures}: GoalReport, today: Day): string => {
  if (!figures.latest) {
    return 'Start weight';
  }
  return goal.archived || hasEnded(goal, today) ? 'Last weight' : 'Current';
};

const GoalCard = ({report, ...choice}: GoalCardProps) => {
  const {goal, figures, milestones, standing} = report;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const span = weightPairText(
    goal.startWeightKg,
    'to',
    goal.targetWeightKg,
    notation,
  );

  return (
    <SummaryCard
      title={goal.name}
      caption={`${span} by ${shortDate(goal.targetDate, today)}`}
      chip={<StandingChip standing={standing} />}
      {...choice}>
      <Row>
        <Stones milestones={milestones} size={46} />
        <Meter
          label={
            figures.latest ? progressText(report, notation) : 'At the start'
          }
          percent={figures.percent}
        />
      </Row>
      <Row spread>
        <Figure
          label={weightLabel(report, today)}
          value={weightText(figures.currentKg, notation)}
        />
        <Figure {...middleFigure(report, today, notation)} />
        <Figure
          label={figures.toGoKg < 0 ? 'Past target' : 'To go'}
          value={differenceText(figures.toGoKg, notation)}
        />
      </Row>
    </SummaryCard>
  );
};

export default GoalCard;
