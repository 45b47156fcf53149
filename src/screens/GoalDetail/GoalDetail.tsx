import Button from '../../components/forms/Button';
import Backdrop from '../../components/layout/Backdrop';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/slices/goals';
import EndedActions from './EndedActions';
import GoalActions from './GoalActions';
import GoalBody from './GoalBody';

const GoalDetail = ({navigation, route}: ScreenProps<'GoalDetail'>) => {
  const {goalId} = route.params;
  const report = useAppSelector(state => selectGoalReport(state, goalId));
  // A deleted goal's screen is still drawn while it slides away.
  if (!report) {
    return <Backdrop />;
  }
  const actions =
    report.standing.kind === 'ended' ? (
      <EndedActions goal={report.goal} />
    ) : (
      <Button
        label="Log weight"
        icon="scale-outline"
        onPress={() => navigation.navigate('LogWeight', {goalId})}
      />
    );
  return (
    <Page
      header={
        <PageHeader title={report.goal.name} onBack={navigation.goBack}>
          <GoalActions goal={report.goal} onDeleted={navigation.goBack} />
        </PageHeader>
      }
      footer={!report.goal.archived && actions}>
      <GoalBody report={report} />
    </Page>
  );
};

export default GoalDetail;
