import Notice from '../../components/feedback/Notice';
import {useNotation} from '../../hooks/useNotation';
import {finalResult} from '../../rules/goals/checkpointText';
import type {GoalReport} from '../../rules/goals/goalReport';
import {endingDetail} from '../../rules/goals/standingText';
import {useArchiveChoice} from './useArchiveChoice';

type ClosingNoticesProps = {report: GoalReport};

/** What an ended or archived goal has to say. */
const ClosingNotices = ({report}: ClosingNoticesProps) => {
  const {goal, checkpoints, standing} = report;
  const notation = useNotation(goal.unit);
  const archive = useArchiveChoice(goal);
  return (
    <>
      {standing.kind === 'ended' && (
        <Notice
          icon="flag"
          title={`Final target: ${finalResult(checkpoints)}`}
          message={endingDetail(report, notation)}
          choices={goal.archived ? undefined : [archive]}
        />
      )}
      {goal.archived && (
        <Notice
          icon="archive"
          title="This goal is archived"
          message="Unarchive it to change its plan."
          choices={[archive]}
        />
      )}
    </>
  );
};

export default ClosingNotices;
