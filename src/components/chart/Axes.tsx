import {G, Path, Text} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import type {Plot} from '../../rules/chart/plot';
import {CHART_LABEL_SIZE} from '../../theme/typography';
import {LABEL_FONT} from './labelFont';

type AxesProps = {plot: Plot};

const Axes = ({plot}: AxesProps) => {
  const palette = usePalette();
  const gridLines = plot.valueTicks.map(
    ({value}) => `M${plot.left} ${plot.yOf(value)}H${plot.right}`,
  );
  return (
    <G fill={palette.muted} fontFamily={LABEL_FONT} fontSize={CHART_LABEL_SIZE}>
      <Path d={gridLines.join('')} stroke={palette.track} />
      {plot.valueTicks.map(({value, label}) => (
        <Text key={value} x={0} y={plot.yOf(value) + CHART_LABEL_SIZE / 3}>
          {label}
        </Text>
      ))}
      {plot.dateTicks.map(({time, label}) => (
        <Text
          key={time}
          x={plot.xOf(time)}
          y={plot.height - CHART_LABEL_SIZE / 3}
          textAnchor="middle">
          {label}
        </Text>
      ))}
    </G>
  );
};

export default Axes;
