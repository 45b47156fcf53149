import Backdrop from '../../components/layout/Backdrop';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/slices/goals';
import {selectKeepingReport} from '../../store/slices/keptWeights';
import KeepingView from '../Keeping/KeepingView';
import GoalView from './GoalView';

type DetailViewProps = {goalId: string};

/** The detail of a goal or a kept weight. */
const DetailView = ({goalId}: DetailViewProps) => {
  const goal = useAppSelector(state => selectGoalReport(state, goalId));
  const keeping = useAppSelector(state => selectKeepingReport(state, goalId));
  if (goal) {
    return <GoalView key={goalId} report={goal} />;
  }
  // A deleted one's screen is still drawn while it slides away.
  return keeping ? <KeepingView key={goalId} report={keeping} /> : <Backdrop />;
};

export default DetailView;
