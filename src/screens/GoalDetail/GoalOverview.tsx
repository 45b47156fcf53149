import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import StandingChip from '../../components/feedback/StandingChip';
import Row from '../../components/layout/Row';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {standingReason} from '../../rules/goals/standingText';
import {outlookOf} from '../../rules/trend/outlook';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import GoalChartCard from './GoalChartCard';
import GoalPrompt from './GoalPrompt';
import GoalRing from './GoalRing';
import GoalTiles from './GoalTiles';

type GoalOverviewProps = {report: GoalReport};

const GoalOverview = ({report}: GoalOverviewProps) => {
  const {goal, standing} = report;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const isUnderWay =
    !goal.archived &&
    standing.kind !== 'waiting' &&
    standing.kind !== 'on-break';
  const outlook = useMemo(
    () => (isUnderWay ? outlookOf(goal, weighIns, today) : null),
    [isUnderWay, goal, weighIns, today],
  );

  return (
    <>
      <GoalRing report={report} />
      <Row spread style={styles.standing}>
        <StandingChip standing={standing} />
        <AppText type="caption" color="muted" centered>
          {standingReason(report, today, notation)}
        </AppText>
      </Row>
      <GoalTiles report={report} />
      <GoalPrompt report={report} outlook={outlook} />
      <GoalChartCard report={report} outlook={outlook} />
    </>
  );
};

const styles = StyleSheet.create({
  standing: {justifyContent: 'center', columnGap: 8},
});

export default GoalOverview;
