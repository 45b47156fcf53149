import Svg, {Ellipse} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {countEarned, type Milestone} from '../../rules/goals/milestones';

type StonesProps = {milestones: Milestone[]; size: number};

/** Few stones are drawn no thicker than the mark's three. */
const FEWEST_LAYERS = 3;

/** Milestones stacked as the app's mark: earned ones filled in, and the newest in amber. */
const Stones = ({milestones, size}: StonesProps) => {
  const palette = usePalette();
  const earned = countEarned(milestones);
  const layers = Math.max(milestones.length, FEWEST_LAYERS);
  const thickness = 100 / layers;
  const base = 50 + (thickness * milestones.length) / 2;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {milestones.map((_, index) => {
        const earnedColor =
          index === earned - 1 ? palette.topStone : palette.primary;
        return (
          <Ellipse
            key={index}
            cx={index % 2 === 0 ? 51 : 48}
            cy={base - thickness * (index + 0.5)}
            rx={48 - (31 * index) / (layers - 1)}
            ry={thickness * 0.46}
            fill={index < earned ? earnedColor : palette.track}
          />
        );
      })}
    </Svg>
  );
};

export default Stones;
