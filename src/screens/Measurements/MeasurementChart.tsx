import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import InteractiveChart from '../../components/chart/InteractiveChart';
import {useViewport} from '../../components/chart/useViewport';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import {lengthText, lengthUnit} from '../../rules/body/lengths';
import {
  measurementFigures,
  SITE_NAMES,
  type Measurement,
} from '../../rules/body/measurements';
import {noonOf} from '../../rules/chart/series';
import {decimalAxis} from '../../rules/chart/valueAxis';
import {extentOf, type ChartView} from '../../rules/chart/viewport';
import type {BodySite} from '../../rules/records/records';
import {dayName} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

/** There must be a measurement or more, oldest first. */
type MeasurementChartProps = {site: BodySite; measurements: Measurement[]};

const MeasurementChart = ({site, measurements}: MeasurementChartProps) => {
  const navigation = useNavigation<Navigation>();
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const heightCm = useAppSelector(state =>
    site === 'waistCm' ? state.settings.heightCm : null,
  );
  const series = {
    times: measurements.map(({set}) => noonOf(set.date)),
    values: measurements.map(({cm}) => cm),
  };
  const [view, setView] = useState<ChartView>({length: 'All'});
  const viewport = useViewport(extentOf(series), view, setView);
  const describe = (index: number): string => {
    const {set, cm} = measurements[index];
    return `${dayName(set.date, today)} · ${lengthText(cm, notation)}`;
  };

  return (
    <InteractiveChart
      name={`${SITE_NAMES[site]} chart`}
      pointNoun="measurement"
      viewport={viewport}
      dots={series}
      line={series}
      axis={decimalAxis(lengthUnit(notation.unit).cm, notation.decimalMark)}
      figures={measurementFigures(measurements, heightCm, today, notation)}
      hasLongFigures={false}
      keyItems={[
        {
          label: `${SITE_NAMES[site]}, in ${notation.unit === 'kg' ? 'cm' : 'inches'}`,
          mark: 'line',
        },
      ]}
      describePoint={describe}
      onPressPoint={index =>
        navigation.navigate('MeasurementEditor', {
          setId: measurements[index].set.id,
        })
      }
    />
  );
};

export default MeasurementChart;
