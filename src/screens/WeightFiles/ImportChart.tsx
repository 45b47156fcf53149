import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import OverlayChart from '../../components/chart/OverlayChart';
import Card from '../../components/layout/Card';
import TitledText from '../../components/TitledText';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useNotation} from '../../hooks/useNotation';
import {extentOf} from '../../rules/chart/viewport';
import {weightSeriesBetween} from '../../rules/chart/weightSeries';
import {lastOf} from '../../rules/lists';
import type {WeighIn} from '../../rules/records/records';
import {fullDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import {counted} from '../../rules/words';

/** There is at least one weigh-in, and they are oldest first. */
type ImportChartProps = {weighIns: WeighIn[]; remarks: string[]};

const ImportChart = ({weighIns, remarks}: ImportChartProps) => {
  const [first, last] = [weighIns[0], lastOf(weighIns)].map(dayOf);
  const series = useMemo(
    () => weightSeriesBetween(weighIns, first, last),
    [weighIns, first, last],
  );
  const dates = [...new Set([first, last])].map(fullDate).join(' to ');
  const title = counted(weighIns.length, 'new weigh-in');
  useAnnouncement(`${title}, ${dates}`);
  return (
    <Card fill="tintedCard" style={styles.card}>
      <TitledText title={title} captions={[`${dates}.`, ...remarks]} />
      <OverlayChart
        label="Chart of the weigh-ins that will come in"
        span={extentOf(series.dots)}
        series={series}
        overlays={[]}
        notation={useNotation()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4},
});

export default ImportChart;
