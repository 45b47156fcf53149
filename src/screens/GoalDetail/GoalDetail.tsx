import type {ScreenProps} from '../../routes';
import DetailView from './DetailView';

const GoalDetail = ({route}: ScreenProps<'GoalDetail'>) => (
  <DetailView goalId={route.params.goalId} />
);

export default GoalDetail;
