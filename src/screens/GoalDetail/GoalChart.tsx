import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import WeightChart from '../../components/chart/WeightChart';
import {usePalette} from '../../contexts/ThemeContext';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useNotation} from '../../hooks/useNotation';
import {outlinePath} from '../../rules/chart/paths';
import {plotOf} from '../../rules/chart/plot';
import {
  seriesOfDailyWeights,
  summarise,
  type Series,
} from '../../rules/chart/series';
import type {GoalReport} from '../../rules/goals/goalReport';
import {planLines} from '../../rules/goals/planLines';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInSeries} from '../../store/slices/weighIns';
import {GAP} from '../../theme/sizes';

/** `band` outlines the forecast's likely range. */
type GoalChartProps = {report: GoalReport; band: Series | undefined};

const HEIGHT = 176;

const GoalChart = ({report, band}: GoalChartProps) => {
  const {goal} = report;
  const palette = usePalette();
  const notation = useNotation(goal.unit);
  const weighIns = useAppSelector(selectWeighInSeries);
  const [width, onLayout] = useMeasuredWidth();

  const span = {from: goal.startDate, to: goal.targetDate + 1};
  const plan = planLines(report).map(seriesOfDailyWeights);
  const seen = summarise(weighIns, span);
  const seenKgs = seen ? [weighIns.kgs[seen.low], weighIns.kgs[seen.high]] : [];
  const kgs = [
    ...plan.flatMap(line => line.kgs),
    ...seenKgs,
    ...(band?.kgs ?? []),
  ];
  const plot = plotOf({width, height: HEIGHT}, span, kgs, notation);

  return (
    <View
      accessible
      role="img"
      aria-label="Chart of your weigh-ins and trend against the plan"
      onLayout={onLayout}
      style={styles.chart}>
      <WeightChart plot={plot}>
        {band && (
          <Path
            d={outlinePath(band, plot)}
            fill={palette.primary}
            fillOpacity={0.15}
          />
        )}
        <Path
          d={plan.map(line => outlinePath(line, plot)).join('')}
          fill="none"
          stroke={palette.planLine}
          strokeWidth={2}
          strokeDasharray={[6, 4]}
        />
      </WeightChart>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {marginRight: -GAP},
});

export default GoalChart;
