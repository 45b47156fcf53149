import Backdrop from '../../components/Backdrop';
import Button from '../../components/Button';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/selectors';
import HealthBanner from '../Health/HealthBanner';
import GoalActions from './GoalActions';
import GoalBody from './GoalBody';

const GoalDetail = ({navigation, route}: ScreenProps<'GoalDetail'>) => {
  const {goalId} = route.params;
  const report = useAppSelector(state => selectGoalReport(state, goalId));
  // A deleted goal's screen is still drawn while it slides away.
  if (!report) {
    return <Backdrop />;
  }
  return (
    <Page
      header={
        <PageHeader title={report.goal.name} onBack={navigation.goBack}>
          <GoalActions goal={report.goal} onDeleted={navigation.goBack} />
        </PageHeader>
      }
      footer={
        !report.goal.archived && (
          <Button
            label="Log weight"
            icon="scale-outline"
            onPress={() => navigation.navigate('LogWeight', {goalId})}
          />
        )
      }>
      <GoalBody report={report} banner={<HealthBanner />} />
    </Page>
  );
};

export default GoalDetail;
