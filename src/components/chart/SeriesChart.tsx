import {useId, type PropsWithChildren} from 'react';
import Svg, {ClipPath, Defs, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {dotsPath, linePath} from '../../rules/chart/paths';
import type {Plot} from '../../rules/chart/plot';
import {countBefore, type Series} from '../../rules/chart/series';
import {clamp} from '../../rules/numbers';
import Axes from './Axes';
import {markStyles} from './markStyles';

/** Children are drawn on top. */
type SeriesChartProps = PropsWithChildren<{
  plot: Plot;
  dots: Series;
  line: Series;
}>;

/** The axes, a dot for each point of one series, and a line through another. */
const SeriesChart = ({plot, dots, line, children}: SeriesChartProps) => {
  const marks = markStyles(usePalette());
  const clipId = useId();
  const {left, right, top, bottom, span} = plot;
  const first = countBefore(dots, span.from);
  const count = countBefore(dots, span.to) - first;
  const spread =
    plot.xOf(dots.times[first + count - 1]) - plot.xOf(dots.times[first]);
  const dotSize = count > 1 ? clamp(2 + spread / count, 3, 7) : 7;

  return (
    <Svg width={plot.width} height={plot.height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} />
        </ClipPath>
      </Defs>
      <Axes plot={plot} />
      <Path d={dotsPath(dots, plot)} {...marks.dot} strokeWidth={dotSize} />
      <Path
        d={linePath(line, plot)}
        clipPath={`url(#${clipId})`}
        {...marks.line}
      />
      {children}
    </Svg>
  );
};

export default SeriesChart;
