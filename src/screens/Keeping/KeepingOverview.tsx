import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import OverlayChart from '../../components/chart/OverlayChart';
import StatusLine from '../../components/feedback/StatusLine';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import WeightRing from '../../components/progress/WeightRing';
import {useNotation} from '../../hooks/useNotation';
import {weightSeriesBetween} from '../../rules/chart/weightSeries';
import {
  countInRange,
  type KeepingReport,
} from '../../rules/keeping/keepingReport';
import {
  judgedWeightName,
  rangeText,
  weeksInRangeText,
} from '../../rules/keeping/keepingText';
import {rangeBands} from '../../rules/keeping/rangeBands';
import {WEEK_DAYS} from '../../rules/time/days';
import {GAP} from '../../theme/sizes';
import KeepingChip from './KeepingChip';
import KeepingPrompt from './KeepingPrompt';

type KeepingOverviewProps = {report: KeepingReport};

const SHORTEST_CHART_DAYS = 4 * WEEK_DAYS;

const KeepingOverview = ({report}: KeepingOverviewProps) => {
  const {kept, current, status, weeks, weighIns, firstDay, asOf} = report;
  const notation = useNotation(kept.unit);
  const series = useMemo(
    () => weightSeriesBetween(weighIns, firstDay, asOf),
    [weighIns, firstDay, asOf],
  );
  const span = {
    from: firstDay,
    to: Math.max(asOf + 1, firstDay + SHORTEST_CHART_DAYS),
  };
  return (
    <View style={styles.overview}>
      <WeightRing
        percent={(100 * countInRange(weeks)) / Math.max(weeks.length, 1)}
        title={current ? judgedWeightName(current) : 'Keep'}
        kg={current?.kg ?? kept.weightKg}
        notation={notation}
        caption={weeksInRangeText(weeks)}
      />
      <StatusLine reason={rangeText(kept, notation)}>
        <KeepingChip status={status} />
      </StatusLine>
      <KeepingPrompt report={report} />
      <Card fill="tintedCard">
        <OverlayChart
          label="Chart of your weigh-ins and trend against your range"
          span={span}
          series={series}
          overlays={[
            {label: 'Your range', mark: 'area', shapes: rangeBands(kept, span)},
          ]}
          notation={notation}
        />
      </Card>
      {weeks.length > 0 && (
        <Row spread>
          <AppText type="heading" role="heading">
            Weeks in range
          </AppText>
          {firstDay > kept.startDate && (
            <AppText type="caption" color="muted">
              The ring counts the last year
            </AppText>
          )}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overview: {gap: GAP, marginBottom: 6},
});

export default KeepingOverview;
