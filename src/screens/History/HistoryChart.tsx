import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {WEIGHT_KEY} from '../../components/chart/ChartKey';
import InteractiveChart from '../../components/chart/InteractiveChart';
import RangeSwitch from '../../components/chart/RangeSwitch';
import {useViewport} from '../../components/chart/useViewport';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import type {Span} from '../../rules/chart/series';
import {weightFigures} from '../../rules/chart/spanFigures';
import {weightAxis} from '../../rules/chart/valueAxis';
import type {ChartView} from '../../rules/chart/viewport';
import {seriesStart, weightSeriesBetween} from '../../rules/chart/weightSeries';
import {momentName} from '../../rules/time/dateText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';

type HistoryChartProps = {
  extent: Span;
  view: ChartView;
  onChangeView: (view: ChartView) => void;
};

/** Holds the viewport itself, so that a drag redraws nothing else until it ends. */
const HistoryChart = ({extent, view, onChangeView}: HistoryChartProps) => {
  const navigation = useNavigation<Navigation>();
  const notation = useNotation();
  const {uses24Hours} = useDevice().region;
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const viewport = useViewport(extent, view, onChangeView);
  const start = seriesStart(viewport.drawnSpan, extent);
  const series = useMemo(
    () => weightSeriesBetween(weighIns, start, today),
    [weighIns, start, today],
  );

  const describe = (index: number): string => {
    const weighIn = series.weighIns[index];
    return `${momentName(weighIn, today, uses24Hours)} · ${weightText(weighIn.weightKg, notation)}`;
  };

  const open = (index: number): void =>
    navigation.navigate('LogWeight', {weighInId: series.weighIns[index].id});

  return (
    <>
      <RangeSwitch viewport={viewport} />
      <InteractiveChart
        name="Weight chart"
        pointNoun="weigh-in"
        viewport={viewport}
        dots={series.dots}
        line={series.trend}
        axis={weightAxis(notation)}
        figures={weightFigures(series, viewport.span, notation)}
        hasLongFigures={notation.unit === 'st'}
        keyItems={WEIGHT_KEY}
        describePoint={describe}
        onPressPoint={open}
      />
    </>
  );
};

export default HistoryChart;
