import {StyleSheet, View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {lastOf} from '../../rules/lists';
import type {DailyWeight} from '../../rules/trend/trendFilter';

type SparklineProps = {line: DailyWeight[]};

const WIDTH = 120;
const HEIGHT = 52;
const INSET = 3;
/** Keeps a steady weight looking steady. */
const LEAST_SPAN_KG = 3;

const Sparkline = ({line}: SparklineProps) => {
  const kgs = line.map(({kg}) => kg);
  const [lowKg, highKg] = [Math.min(...kgs), Math.max(...kgs)];
  const perKg = (HEIGHT - 2 * INSET) / Math.max(highKg - lowKg, LEAST_SPAN_KG);
  const perDay = (WIDTH - 2 * INSET) / (lastOf(line).day - line[0].day);
  const points = line.map(
    ({day, kg}) =>
      `${INSET + (day - line[0].day) * perDay},${HEIGHT / 2 - (kg - (lowKg + highKg) / 2) * perKg}`,
  );
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={usePalette().primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, maxWidth: WIDTH},
});

export default Sparkline;
