import Notice from '../../components/Notice';
import {useNotation} from '../../contexts/useNotation';
import {finalResult} from '../../rules/checkpointText';
import type {GoalReport} from '../../rules/goalReport';
import {endingDetail} from '../../rules/standingText';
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
