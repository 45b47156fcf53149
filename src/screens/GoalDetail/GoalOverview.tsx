import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import StandingChip from '../../components/StandingChip';
import {useNotation} from '../../contexts/useNotation';
import type {GoalReport} from '../../rules/goalReport';
import {standingReason} from '../../rules/standingText';
import ClosingNotices from './ClosingNotices';
import GoalChartCard from './GoalChartCard';
import GoalRing from './GoalRing';
import GoalTiles from './GoalTiles';

type GoalOverviewProps = {report: GoalReport};

const GoalOverview = ({report}: GoalOverviewProps) => {
  const notation = useNotation(report.goal.unit);
  return (
    <>
      <GoalRing report={report} />
      <Row spread style={styles.standing}>
        <StandingChip standing={report.standing} />
        <AppText type="caption" color="muted" centered>
          {standingReason(report.standing, notation)}
        </AppText>
      </Row>
      <ClosingNotices report={report} />
      <GoalTiles report={report} />
      <GoalChartCard report={report} />
    </>
  );
};

const styles = StyleSheet.create({
  standing: {justifyContent: 'center', columnGap: 8},
});

export default GoalOverview;
