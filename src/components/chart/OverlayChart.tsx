import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {usePalette} from '../../contexts/ThemeContext';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {outlinePath} from '../../rules/chart/paths';
import {plotOf} from '../../rules/chart/plot';
import {summarise, type Series, type Span} from '../../rules/chart/series';
import type {WeightSeries} from '../../rules/chart/weightSeries';
import type {Notation} from '../../rules/weights/weightText';
import {GAP} from '../../theme/sizes';
import ChartKey, {WEIGHT_KEY, type KeyItem} from './ChartKey';
import {markStyles} from './markStyles';
import SeriesChart from './SeriesChart';

/** Lines or areas drawn over the weigh-ins, with their entry in the key. */
export type Overlay = KeyItem & {shapes: Series[]};

type OverlayChartProps = {
  /** What a screen reader says in its place. */
  label: string;
  span: Span;
  series: Pick<WeightSeries, 'dots' | 'trend'>;
  overlays: Overlay[];
  notation: Notation;
};

const HEIGHT = 176;

/** A still chart of weigh-ins and their trend, against a plan or a range. */
const OverlayChart = ({
  label,
  span,
  series: {dots, trend},
  overlays,
  notation,
}: OverlayChartProps) => {
  const marks = markStyles(usePalette());
  const [width, onLayout] = useMeasuredWidth();
  const seen = summarise(dots, span);
  const values = [
    ...(seen ? [dots.values[seen.low], dots.values[seen.high]] : []),
    ...overlays.flatMap(({shapes}) => shapes.flatMap(shape => shape.values)),
  ];
  const plot = plotOf({width, height: HEIGHT}, span, values, notation);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={styles.chart}>
        <SeriesChart plot={plot} dots={dots} line={trend}>
          {overlays.map(overlay => (
            <Path
              key={overlay.label}
              d={overlay.shapes.map(shape => outlinePath(shape, plot)).join('')}
              {...marks[overlay.mark]}
            />
          ))}
        </SeriesChart>
      </View>
      <ChartKey items={[...WEIGHT_KEY, ...overlays]} />
    </>
  );
};

const styles = StyleSheet.create({
  chart: {marginRight: -GAP},
});

export default OverlayChart;
