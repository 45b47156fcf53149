import {useState} from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Pane from '../../components/Pane';
import ScrollBody from '../../components/ScrollBody';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import Stage from '../../components/Stage';
import TabHeader from '../../components/TabHeader';
import {useRoom} from '../../contexts/useRoom';
import type {ScreenProps} from '../../routes';
import {longDate} from '../../rules/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReports, selectToday} from '../../store/selectors';
import HealthBanner from '../Health/HealthBanner';
import BackupNudge from './BackupNudge';
import GoalCard from './GoalCard';
import GoalPane from './GoalPane';
import NoGoals from './NoGoals';

const LIST_WIDTH_BESIDE_GOAL = 400;

const SHELVES = [
  {value: false, label: 'Active'},
  {value: true, label: 'Archived'},
];

const Home = ({navigation, route}: ScreenProps<'Home'>) => {
  const {isTablet} = useRoom();
  const today = useAppSelector(selectToday);
  const reports = useAppSelector(selectGoalReports);
  const [showsArchived, setShowsArchived] = useState(false);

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
    <Stage tab="Home">
      <Pane
        maxWidth={beside && LIST_WIDTH_BESIDE_GOAL}
        header={
          <TabHeader title="Your goals" overline={longDate(today, today)}>
            <IconButton raised icon="add" label="Add goal" onPress={addGoal} />
          </TabHeader>
        }
        footer={
          hasGoals && (
            <Button
              label="Log weight"
              icon="scale-outline"
              onPress={logWeight}
            />
          )
        }>
        <ScrollBody>
          <HealthBanner />
          {hasGoals && (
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
              showsArchived={showsArchived}
              onAddGoal={addGoal}
            />
          )}
          <BackupNudge />
        </ScrollBody>
      </Pane>
      {beside && <GoalPane key={beside.goal.id} report={beside} />}
    </Stage>
  );
};

export default Home;
