import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {momentName} from '../../rules/time/dateText';
import type {Outlook} from '../../rules/trend/outlook';
import {outlookDetail, outlookSentence} from '../../rules/trend/outlookText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import GoalChart from './GoalChart';

/** A goal that isn't under way has no outlook. */
type GoalChartCardProps = {report: GoalReport; outlook: Outlook | null};

const GoalChartCard = ({report, outlook}: GoalChartCardProps) => {
  const {latest} = report.figures;
  const notation = useNotation(report.goal.unit);
  const today = useAppSelector(selectToday);
  const {uses24Hours} = useDevice().region;
  const detail = [
    latest && `Latest weigh-in: ${momentName(latest, today, uses24Hours)}`,
    outlook && outlookDetail(outlook, today, notation),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Card fill="tintedCard" style={styles.card}>
      {outlook && (
        <AppText>{outlookSentence(outlook, report, notation)}</AppText>
      )}
      {detail !== '' && (
        <AppText type="caption" color="muted">
          {detail}
        </AppText>
      )}
      <GoalChart
        report={report}
        band={outlook?.kind === 'known' ? outlook.likely?.band : undefined}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4},
});

export default GoalChartCard;
