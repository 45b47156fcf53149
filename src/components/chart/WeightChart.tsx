import {useId, type PropsWithChildren} from 'react';
import Svg, {ClipPath, Defs, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {dotsPath, linePath} from '../../rules/chart/paths';
import type {Plot} from '../../rules/chart/plot';
import {countBefore} from '../../rules/chart/series';
import {clamp} from '../../rules/numbers';
import {useAppSelector} from '../../store/hooks';
import {
  selectTrendSeries,
  selectWeighInSeries,
} from '../../store/slices/weighIns';
import Axes from './Axes';

/** Children are drawn on top. */
type WeightChartProps = PropsWithChildren<{plot: Plot}>;

/** The axes, a dot for each weigh-in, and the trend line. */
const WeightChart = ({plot, children}: WeightChartProps) => {
  const palette = usePalette();
  const weighIns = useAppSelector(selectWeighInSeries);
  const trend = useAppSelector(selectTrendSeries);
  const clipId = useId();
  const {left, right, top, bottom, span} = plot;
  const dots =
    countBefore(weighIns, span.to) - countBefore(weighIns, span.from);
  const dotSize = clamp(2 + (right - left) / dots, 3, 7);

  return (
    <Svg width={plot.width} height={plot.height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} />
        </ClipPath>
      </Defs>
      <Axes plot={plot} />
      <Path
        d={dotsPath(weighIns, plot)}
        fill="none"
        stroke={palette.primary}
        strokeOpacity={0.5}
        strokeWidth={dotSize}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={linePath(trend, plot)}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {children}
    </Svg>
  );
};

export default WeightChart;
