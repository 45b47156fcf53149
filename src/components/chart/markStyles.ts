import type {PathProps} from 'react-native-svg';
import type {Palette} from '../../theme/palettes';

export type Mark = 'dot' | 'line' | 'dashed' | 'area';

const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** How each kind of path is painted, in a chart and in its key alike. */
export const markStyles = ({
  primary,
  planLine,
}: Palette): Record<Mark, PathProps> => ({
  dot: {...ROUND_STROKE, stroke: primary, strokeOpacity: 0.5, strokeWidth: 6},
  line: {...ROUND_STROKE, stroke: primary, strokeWidth: 2.5},
  dashed: {
    fill: 'none',
    stroke: planLine,
    strokeWidth: 2,
    strokeDasharray: [6, 4],
  },
  area: {fill: primary, fillOpacity: 0.15},
});
