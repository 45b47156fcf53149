import {StyleSheet} from 'react-native';
import Meter from '../../components/feedback/Meter';
import StandingChip from '../../components/feedback/StandingChip';
import Figure from '../../components/Figure';
import Tappable from '../../components/forms/Tappable';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import TitledText from '../../components/TitledText';
import {usePalette} from '../../contexts/ThemeContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import {nextCheckpoint} from '../../rules/goals/checkpoints';
import {STATUS_NAMES} from '../../rules/goals/checkpointText';
import type {GoalReport} from '../../rules/goals/goalReport';
import {lastOf} from '../../rules/lists';
import {shortDate} from '../../rules/time/dateText';
import {
  differenceText,
  weightPairText,
  weightText,
} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

type GoalCardProps = {
  report: GoalReport;
  isChosen: boolean;
  onPress: () => void;
};

const GoalCard = ({report, isChosen, onPress}: GoalCardProps) => {
  const {goal, checkpoints, figures, standing} = report;
  const palette = usePalette();
  const {hasLargeText} = useBreakpoints();
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);

  const next = nextCheckpoint(checkpoints, report.asOf);
  const span = weightPairText(
    goal.startWeightKg,
    'to',
    goal.targetWeightKg,
    notation,
  );
  const borderColor = isChosen ? palette.primary : palette.card;

  return (
    <Tappable accessibilityState={{selected: isChosen}} onPress={onPress}>
      <Card style={[styles.card, {borderColor}]}>
        <Row spread={hasLargeText}>
          <TitledText
            type="heading"
            title={goal.name}
            captions={[`${span} by ${shortDate(goal.targetDate, today)}`]}
          />
          <StandingChip standing={standing} />
        </Row>
        <Meter percent={figures.percent} />
        <Row spread>
          <Figure
            label={figures.latest ? 'Current' : 'Start weight'}
            value={weightText(figures.currentKg, notation)}
          />
          {next ? (
            <Figure
              label={`Next, ${next.date === today ? 'today' : shortDate(next.date, today)}`}
              value={weightText(next.targetKg, notation)}
            />
          ) : (
            <Figure
              label="Final target"
              value={STATUS_NAMES[lastOf(checkpoints).status]}
            />
          )}
          <Figure
            label={figures.toGoKg < 0 ? 'Past target' : 'To go'}
            value={differenceText(figures.toGoKg, notation)}
          />
        </Row>
      </Card>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8, borderWidth: 2, paddingHorizontal: 14},
});

export default GoalCard;
