import type {GoalReport} from '../../rules/goals/goalReport';
import {deleteGoal} from '../../tasks/goals';
import DetailFrame from './DetailFrame';
import EndedActions from './EndedActions';
import GoalBody from './GoalBody';
import {useBreakChoice} from './useBreakChoice';

type GoalViewProps = {report: GoalReport};

const GoalView = ({report}: GoalViewProps) => (
  <DetailFrame
    goal={report.goal}
    name={report.goal.name}
    choices={useBreakChoice(report.goal)}
    deletion={deleteGoal(report.goal)}
    footer={
      report.standing.kind === 'ended' && <EndedActions report={report} />
    }>
    <GoalBody report={report} />
  </DetailFrame>
);

export default GoalView;
