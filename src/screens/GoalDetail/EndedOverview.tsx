import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CheckpointChip from '../../components/feedback/CheckpointChip';
import Chip from '../../components/feedback/Chip';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Stones from '../../components/progress/Stones';
import TitledText from '../../components/TitledText';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import {wasSkipped} from '../../rules/goals/checkpoints';
import type {GoalReport} from '../../rules/goals/goalReport';
import {achievementText, journeyText} from '../../rules/goals/progressText';
import {lastOf} from '../../rules/lists';
import {shortDate} from '../../rules/time/dateText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {GAP} from '../../theme/sizes';
import GoalChartCard from './GoalChartCard';
import MilestonesLink from './MilestonesLink';
import ArchivedNotice from './prompts/ArchivedNotice';

type EndedOverviewProps = {report: GoalReport};

/** Leads with what was achieved, and only then gives the result. */
const EndedOverview = ({report}: EndedOverviewProps) => {
  const {goal, checkpoints, figures} = report;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const {hasLargeText} = useBreakpoints();
  const final = lastOf(checkpoints);
  const target = `Final target ${weightText(goal.targetWeightKg, notation)}`;
  return (
    <>
      <View style={styles.achievement}>
        <Stones milestones={report.milestones} size={132} />
        <AppText type="title" role="heading" centered>
          {achievementText(report, notation)}
        </AppText>
        <AppText color="muted" centered>
          {journeyText(report, notation)}
        </AppText>
      </View>
      <Card style={styles.results}>
        {figures.reachedOn !== null && (
          <Row accessible spread={hasLargeText}>
            <TitledText
              title={`Reached on ${shortDate(figures.reachedOn, today)}`}
              captions={[]}
            />
            <Chip label="Reached" tone="good" />
          </Row>
        )}
        <Row accessible spread={hasLargeText}>
          <TitledText
            title={`Ended on ${shortDate(goal.targetDate, today)}`}
            captions={[wasSkipped(final) ? `${target} · no weigh-in` : target]}
          />
          <CheckpointChip checkpoint={final} />
        </Row>
      </Card>
      {goal.archived && <ArchivedNotice goal={goal} />}
      <GoalChartCard report={report} outlook={null} />
      <MilestonesLink report={report} />
    </>
  );
};

const styles = StyleSheet.create({
  achievement: {alignItems: 'center', gap: 8, paddingVertical: GAP},
  results: {gap: GAP},
});

export default EndedOverview;
