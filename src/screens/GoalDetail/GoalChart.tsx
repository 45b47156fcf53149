import {useMemo} from 'react';
import OverlayChart, {type Overlay} from '../../components/chart/OverlayChart';
import {useNotation} from '../../hooks/useNotation';
import {seriesOfDailyWeights, type Series} from '../../rules/chart/series';
import {weightSeriesBetween} from '../../rules/chart/weightSeries';
import type {GoalReport} from '../../rules/goals/goalReport';
import {planLines} from '../../rules/goals/planLines';
import {useAppSelector} from '../../store/hooks';

/** `band` outlines the forecast's likely range. */
type GoalChartProps = {report: GoalReport; band: Series | undefined};

const GoalChart = ({report, band}: GoalChartProps) => {
  const {goal, asOf} = report;
  const weighIns = useAppSelector(state =>
    goal.archived ? report.weighIns : state.weighIns,
  );
  const series = useMemo(
    () =>
      weightSeriesBetween(
        weighIns,
        goal.startDate,
        Math.min(asOf, goal.targetDate),
      ),
    [weighIns, goal, asOf],
  );
  const plan: Overlay = {
    label: 'Plan',
    mark: 'dashed',
    shapes: planLines(report).map(seriesOfDailyWeights),
  };
  return (
    <OverlayChart
      label="Chart of your weigh-ins and trend against the plan"
      span={{from: goal.startDate, to: goal.targetDate + 1}}
      series={series}
      overlays={
        band ? [plan, {label: 'Likely', mark: 'area', shapes: [band]}] : [plan]
      }
      notation={useNotation(goal.unit)}
    />
  );
};

export default GoalChart;
