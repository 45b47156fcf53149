import {Circle, G, Path, Text} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import type {Plot} from '../../rules/chart/plot';
import type {Series, Summary} from '../../rules/chart/series';
import {clamp} from '../../rules/numbers';
import {CHART_LABEL_SIZE} from '../../theme/typography';
import {LABEL_FONT} from './labelFont';

type ChartMarksProps = {
  plot: Plot;
  series: Series;
  summary: Summary;
  heldIndex: number | undefined;
};

const HALF_LABEL_WIDTH = 12;

/** Rings the high and the low, and marks the point under a held finger. */
const ChartMarks = ({plot, series, summary, heldIndex}: ChartMarksProps) => {
  const palette = usePalette();
  const xOf = (index: number): number => plot.xOf(series.times[index]);
  const yOf = (index: number): number => plot.yOf(series.values[index]);

  const ring = (index: number) => (
    <Circle
      cx={xOf(index)}
      cy={yOf(index)}
      r={4.5}
      fill={palette.card}
      stroke={palette.primary}
      strokeWidth={2}
    />
  );

  const label = (index: number, text: string, drop: number) => (
    <Text
      x={clamp(xOf(index), plot.left + HALF_LABEL_WIDTH, plot.right)}
      y={yOf(index) + drop}
      textAnchor="middle">
      {text}
    </Text>
  );

  return (
    <G
      fill={palette.primary}
      fontFamily={LABEL_FONT}
      fontSize={CHART_LABEL_SIZE}>
      {ring(summary.high)}
      {summary.low !== summary.high && (
        <>
          {ring(summary.low)}
          {label(summary.high, 'High', -8)}
          {label(summary.low, 'Low', 16)}
        </>
      )}
      {heldIndex !== undefined && (
        <>
          <Path
            d={`M${xOf(heldIndex)} 0V${plot.bottom}`}
            stroke={palette.primary}
          />
          <Circle cx={xOf(heldIndex)} cy={yOf(heldIndex)} r={6} />
        </>
      )}
    </G>
  );
};

export default ChartMarks;
