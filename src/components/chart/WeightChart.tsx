import {useMemo, type PropsWithChildren} from 'react';
import type {Plot} from '../../rules/chart/plot';
import {weightSeriesBetween} from '../../rules/chart/weightSeries';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import SeriesChart from './SeriesChart';

/** Children are drawn on top. */
type WeightChartProps = PropsWithChildren<{plot: Plot}>;

/** The user's weigh-ins and their trend, up to today. */
const WeightChart = ({plot, children}: WeightChartProps) => {
  const weighIns = useAppSelector(selectWeighIns);
  const today = useAppSelector(selectToday);
  const {dots, trend} = useMemo(
    () => weightSeriesBetween(weighIns, plot.span.from, today),
    [weighIns, plot.span.from, today],
  );
  return (
    <SeriesChart plot={plot} dots={dots} line={trend}>
      {children}
    </SeriesChart>
  );
};

export default WeightChart;
