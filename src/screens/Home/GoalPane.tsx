import Pane from '../../components/layout/Pane';
import TabHeader from '../../components/layout/TabHeader';
import type {GoalReport} from '../../rules/goals/goalReport';
import EndedActions from '../GoalDetail/EndedActions';
import GoalActions from '../GoalDetail/GoalActions';
import GoalBody from '../GoalDetail/GoalBody';

type GoalPaneProps = {report: GoalReport};

/** A goal's detail, beside the list on a tablet. */
const GoalPane = ({report}: GoalPaneProps) => (
  <Pane
    maxWidth="100%"
    showsToast={false}
    footer={
      report.standing.kind === 'ended' &&
      !report.goal.archived && <EndedActions goal={report.goal} />
    }
    header={
      <TabHeader title={report.goal.name}>
        <GoalActions goal={report.goal} />
      </TabHeader>
    }>
    <GoalBody report={report} />
  </Pane>
);

export default GoalPane;
