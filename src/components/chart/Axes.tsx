import {Platform} from 'react-native';
import {G, Path, Text} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import type {Plot} from '../../rules/chart/plot';
import {CHART_LABEL_SIZE, FONTS} from '../../theme/typography';

type AxesProps = {plot: Plot};

/** On Android, svg loads an asset font anew for each label on each frame, and the system's is Roboto anyway. */
const LABEL_FONT = Platform.OS === 'android' ? undefined : FONTS.regular;

const Axes = ({plot}: AxesProps) => {
  const palette = usePalette();
  const gridLines = plot.weightTicks.map(
    ({kg}) => `M${plot.left} ${plot.yOf(kg)}H${plot.right}`,
  );
  return (
    <G fill={palette.muted} fontFamily={LABEL_FONT} fontSize={CHART_LABEL_SIZE}>
      <Path d={gridLines.join('')} stroke={palette.track} />
      {plot.weightTicks.map(({kg, label}) => (
        <Text key={kg} x={0} y={plot.yOf(kg) + CHART_LABEL_SIZE / 3}>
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
