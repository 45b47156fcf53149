import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {plotOnAxis} from '../../rules/chart/plot';
import {summarise, valuesInView, type Series} from '../../rules/chart/series';
import {spanDates, spokenSpan} from '../../rules/chart/spanFigures';
import type {ValueAxis} from '../../rules/chart/valueAxis';
import {GAP} from '../../theme/sizes';
import AppText from '../AppText';
import Card from '../layout/Card';
import ChartFigures, {type ChartFiguresProps} from './ChartFigures';
import ChartKey, {type KeyItem} from './ChartKey';
import ChartMarks from './ChartMarks';
import SeriesChart from './SeriesChart';
import SpokenChart from './SpokenChart';
import {useChartGestures} from './useChartGestures';
import type {Viewport} from './useViewport';

/** `figures` should be about `viewport.span`. Indexes are into `dots`, which mustn't be empty. */
type InteractiveChartProps = ChartFiguresProps & {
  /** What a screen reader calls the chart, and each of its points. */
  name: string;
  pointNoun: string;
  viewport: Viewport;
  dots: Series;
  line: Series;
  axis: ValueAxis;
  keyItems: KeyItem[];
  describePoint: (index: number) => string;
  onPressPoint: (index: number) => void;
};

/** A card with figures, a chart to drag, pinch, hold and tap, and its key. */
const InteractiveChart = (props: InteractiveChartProps) => {
  const {viewport, dots, figures} = props;
  const {span, drawnSpan} = viewport;
  const [width, onLayout] = useMeasuredWidth();
  const height = useBreakpoints().isTablet ? 300 : 184;

  const summary = summarise(dots, span);
  const values = valuesInView(dots, drawnSpan);
  const plot = plotOnAxis({width, height}, drawnSpan, values, props.axis);
  const {gesture, heldIndex} = useChartGestures(
    dots,
    plot,
    viewport,
    props.onPressPoint,
  );

  const turnPage = (share: number): void => {
    viewport.shift(share);
    viewport.settle();
  };

  return (
    <Card fill="tintedCard" style={styles.card}>
      <ChartFigures figures={figures} hasLongFigures={props.hasLongFigures} />
      {heldIndex === undefined ? (
        <AppText type="caption" color="muted" centered>
          {spanDates(span)}
        </AppText>
      ) : (
        <AppText type="tag" color="primary" centered>
          {props.describePoint(heldIndex)}
        </AppText>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.chart}>
          <SpokenChart
            name={props.name}
            summary={spokenSpan(
              span,
              summary?.count ?? 0,
              props.pointNoun,
              figures,
            )}
            onShift={turnPage}>
            <SeriesChart plot={plot} dots={dots} line={props.line}>
              {summary && !viewport.isMoving && (
                <ChartMarks
                  plot={plot}
                  series={dots}
                  summary={summary}
                  heldIndex={heldIndex}
                />
              )}
            </SeriesChart>
          </SpokenChart>
        </View>
      </GestureDetector>
      <ChartKey items={props.keyItems} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4},
  chart: {marginRight: -GAP},
});

export default InteractiveChart;
