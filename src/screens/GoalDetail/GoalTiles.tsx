import Columns from '../../components/layout/Columns';
import Tile from '../../components/Tile';
import {trendIcon} from '../../components/trendIcon';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {PACE_WINDOW_DAYS} from '../../rules/goals/pace';
import {shortDate} from '../../rules/time/dateText';
import {
  differenceText,
  paceText,
  weightText,
} from '../../rules/weights/weightText';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

type GoalTilesProps = {report: GoalReport};

const GoalTiles = ({report: {goal, figures}}: GoalTilesProps) => {
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const target = weightText(goal.targetWeightKg, notation);
  return (
    <Columns stacked={useBreakpoints().hasLargeText}>
      <Tile
        icon="flag"
        value={differenceText(figures.toGoKg, notation)}
        caption={`${figures.toGoKg < 0 ? 'past' : 'to'} ${target}`}
      />
      <Tile
        icon={trendIcon(
          figures.weeklyKg ?? goal.targetWeightKg - goal.startWeightKg,
        )}
        period={counted(PACE_WINDOW_DAYS, 'day')}
        value={paceText(figures.weeklyKg, notation)}
        caption={
          figures.requiredWeeklyKg === null
            ? 'pace'
            : `need ${paceText(figures.requiredWeeklyKg, notation)}`
        }
      />
      <Tile
        icon="calendar"
        value={counted(figures.daysLeft, 'day')}
        caption={`to ${shortDate(goal.targetDate, today)}`}
      />
    </Columns>
  );
};

export default GoalTiles;
