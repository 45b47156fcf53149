import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import StandingChip from '../../components/StandingChip';
import Tappable from '../../components/Tappable';
import TitledText from '../../components/TitledText';
import {usePalette} from '../../contexts/ThemeContext';
import {useNotation} from '../../contexts/useNotation';
import {useRoom} from '../../contexts/useRoom';
import {nextCheckpoint} from '../../rules/checkpoints';
import {finalResult} from '../../rules/checkpointText';
import {shortDate} from '../../rules/dateText';
import type {GoalReport} from '../../rules/goalReport';
import {
  differenceText,
  weightPairText,
  weightText,
} from '../../rules/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/selectors';

type GoalCardProps = {
  report: GoalReport;
  isChosen: boolean;
  onPress: () => void;
};

const GoalCard = ({report, isChosen, onPress}: GoalCardProps) => {
  const {goal, checkpoints, figures, standing} = report;
  const palette = usePalette();
  const {hasLargeText} = useRoom();
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);

  const next = nextCheckpoint(checkpoints);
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
            <Figure label="Final target" value={finalResult(checkpoints)} />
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
