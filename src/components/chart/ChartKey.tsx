import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {GAP} from '../../theme/sizes';
import AppText from '../AppText';
import {markStyles, type Mark} from './markStyles';

export type KeyItem = {label: string; mark: Mark};

type ChartKeyProps = {items: KeyItem[]};

/** What every chart of weights has. */
export const WEIGHT_KEY: KeyItem[] = [
  {label: 'Weigh-ins', mark: 'dot'},
  {label: 'Trend', mark: 'line'},
];

const SWATCH_HEIGHT = 10;
const SWATCHES: Record<Mark, {width: number; path: string}> = {
  dot: {width: 8, path: 'M4 5h.1'},
  line: {width: 16, path: 'M2 5H14'},
  dashed: {width: 16, path: 'M0 5H16'},
  area: {width: 12, path: 'M0 0H12V10H0Z'},
};

/** Names a chart's marks. A screen reader skips it, having the chart in words. */
const ChartKey = ({items}: ChartKeyProps) => {
  const marks = markStyles(usePalette());
  return (
    <View aria-hidden style={styles.key}>
      {items.map(({label, mark}) => (
        <View key={label} style={styles.item}>
          <Svg width={SWATCHES[mark].width} height={SWATCH_HEIGHT}>
            <Path d={SWATCHES[mark].path} {...marks[mark]} />
          </Svg>
          <AppText type="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: GAP,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default memo(ChartKey);
