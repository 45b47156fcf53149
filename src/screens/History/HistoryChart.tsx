import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import WeightChart from '../../components/chart/WeightChart';
import type {Option} from '../../components/forms/Pill';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import Card from '../../components/layout/Card';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useNotation} from '../../hooks/useNotation';
import {plotOf} from '../../rules/chart/plot';
import {kgsInView, summarise} from '../../rules/chart/series';
import {spanFigures, spokenSpan} from '../../rules/chart/spanFigures';
import type {Range} from '../../rules/chart/viewport';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInSeries} from '../../store/slices/weighIns';
import {GAP} from '../../theme/sizes';
import ChartFigures from './ChartFigures';
import ChartMarks from './ChartMarks';
import SpokenChart from './SpokenChart';
import {useChartGestures} from './useChartGestures';
import {useViewport} from './useViewport';

const RANGE_OPTIONS: Option<Range>[] = [
  {value: '1M', label: '1M', spokenLabel: '1M, one month'},
  {value: '3M', label: '3M', spokenLabel: '3M, three months'},
  {value: '1Y', label: '1Y', spokenLabel: '1Y, one year'},
  {value: 'All', label: 'All'},
];

/** Holds the visible span itself, so that a drag redraws nothing else. */
const HistoryChart = () => {
  const notation = useNotation();
  const series = useAppSelector(selectWeighInSeries);
  const [width, onLayout] = useMeasuredWidth();
  const height = useBreakpoints().isTablet ? 300 : 210;
  const viewport = useViewport(series);

  const summary = summarise(series, viewport.span);
  const figures = spanFigures(series, summary, notation);
  const kgs = kgsInView(series, viewport.span, summary);
  const plot = plotOf({width, height}, viewport.span, kgs, notation);
  const {gesture, heldIndex} = useChartGestures(series, plot, viewport);

  return (
    <View style={styles.section}>
      <SegmentedSwitch
        label="Range"
        options={RANGE_OPTIONS}
        chosen={viewport.range}
        onChoose={viewport.chooseRange}
      />
      <Card fill="tintedCard" style={styles.card}>
        <ChartFigures
          span={viewport.span}
          figures={figures}
          heldIndex={heldIndex}
        />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.chart}>
            <SpokenChart
              summary={spokenSpan(viewport.span, summary, figures)}
              onShift={viewport.shift}>
              <WeightChart plot={plot}>
                {summary && (
                  <ChartMarks
                    plot={plot}
                    series={series}
                    summary={summary}
                    heldIndex={heldIndex}
                  />
                )}
              </WeightChart>
            </SpokenChart>
          </View>
        </GestureDetector>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: GAP},
  card: {gap: 4},
  chart: {marginRight: -GAP},
});

export default HistoryChart;
