import {useState} from 'react';
import Button from '../../components/forms/Button';
import IconButton from '../../components/forms/IconButton';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import Pane from '../../components/layout/Pane';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {ScreenProps} from '../../routes';
import {longDate} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectWeightSummary} from '../../store/progressSelectors';
import {selectGoalReports} from '../../store/slices/goals';
import {selectToday} from '../../store/slices/session';
import HealthBanner from '../Health/HealthBanner';
import BackupNudge from './BackupNudge';
import GoalCard from './GoalCard';
import GoalPane from './GoalPane';
import NoGoals from './NoGoals';
import WeightCard from './WeightCard';

const LIST_WIDTH_BESIDE_GOAL = 400;

const SHELVES = [
  {value: false, label: 'Active'},
  {value: true, label: 'Archived'},
];

const Home = ({navigation, route}: ScreenProps<'Home'>) => {
  const {isTablet} = useBreakpoints();
  const today = useAppSelector(selectToday);
  const reports = useAppSelector(selectGoalReports);
  const summary = useAppSelector(selectWeightSummary);
  const [wantsArchived, setShowsArchived] = useState(false);
  const hasArchived = reports.some(({goal}) => goal.archived);
  const showsArchived = wantsArchived && hasArchived;

  const hasGoals = reports.length > 0;
  const listed = reports.filter(({goal}) => goal.archived === showsArchived);
  const chosen = listed.find(({goal}) => goal.id === route.params?.goalId);
  const beside = isTablet ? (chosen ?? listed.at(0)) : undefined;

  const openGoal = (goalId: string): void =>
    isTablet
      ? navigation.setParams({goalId})
      : navigation.navigate('GoalDetail', {goalId});

  const addGoal = (): void => {
    setShowsArchived(false);
    navigation.navigate('GoalEditor');
  };

  const logWeight = (): void => navigation.navigate('LogWeight');

  return (
    <ScreenLayout tab="Home">
      <Pane
        maxWidth={beside && LIST_WIDTH_BESIDE_GOAL}
        header={
          <TabHeader title="Your goals" overline={longDate(today, today)}>
            <IconButton raised icon="add" label="Add goal" onPress={addGoal} />
          </TabHeader>
        }
        footer={
          (hasGoals || summary) && (
            <Button
              label="Log weight"
              icon="scale-outline"
              onPress={logWeight}
            />
          )
        }>
        <ScrollBody>
          {summary && (
            <WeightCard
              summary={summary}
              onPress={() => navigation.navigate('History')}
            />
          )}
          <HealthBanner />
          {hasArchived && (
            <SegmentedSwitch
              label="Goals to show"
              options={SHELVES}
              chosen={showsArchived}
              onChoose={setShowsArchived}
            />
          )}
          {listed.map(report => (
            <GoalCard
              key={report.goal.id}
              report={report}
              isChosen={report === beside}
              onPress={() => openGoal(report.goal.id)}
            />
          ))}
          {listed.length === 0 && (
            <NoGoals
              isFirst={!hasGoals}
              hasWeighIns={summary !== null}
              onAddGoal={addGoal}
            />
          )}
          <BackupNudge />
        </ScrollBody>
      </Pane>
      {beside && <GoalPane key={beside.goal.id} report={beside} />}
    </ScreenLayout>
  );
};

export default Home;
