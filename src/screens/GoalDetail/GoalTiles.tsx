import Columns from '../../components/layout/Columns';
import Tile from '../../components/Tile';
import {trendIcon} from '../../components/trendIcon';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {isLoss} from '../../rules/goals/plan';
import {differenceText, paceText} from '../../rules/weights/weightText';
import {counted} from '../../rules/words';

type GoalTilesProps = {report: GoalReport};

const GoalTiles = ({report: {goal, figures}}: GoalTilesProps) => {
  const notation = useNotation(goal.unit);
  const stillTo = isLoss(goal) ? 'to lose' : 'to gain';
  return (
    <Columns stacked={useBreakpoints().hasLargeText}>
      <Tile
        icon="flag"
        value={differenceText(figures.toGoKg, notation)}
        caption={figures.toGoKg < 0 ? 'past target' : stillTo}
      />
      <Tile
        icon={trendIcon(
          figures.weeklyKg ?? goal.targetWeightKg - goal.startWeightKg,
        )}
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
        caption="left"
      />
    </Columns>
  );
};

export default GoalTiles;
