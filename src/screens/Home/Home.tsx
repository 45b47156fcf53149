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
import type {Archivable} from '../../rules/records/records';
import {longDate} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectWeightSummary} from '../../store/progressSelectors';
import {selectGoalReports} from '../../store/slices/goals';
import {selectHasHealthPrompt} from '../../store/slices/healthStatus';
import {selectKeepingReports} from '../../store/slices/keptWeights';
import {selectToday} from '../../store/slices/session';
import DetailView from '../GoalDetail/DetailView';
import HealthPrompt from '../Health/HealthPrompt';
import BackupNudge from './BackupNudge';
import GoalCard from './GoalCard';
import KeepingCard from './KeepingCard';
import NoGoals from './NoGoals';
import type {CardChoice} from './SummaryCard';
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
  const keepingReports = useAppSelector(selectKeepingReports);
  const hasHealthPrompt = useAppSelector(selectHasHealthPrompt);
  const summary = useAppSelector(selectWeightSummary);
  const [wantsArchived, setWantsArchived] = useState(false);

  const all: Archivable[] = [
    ...reports.map(({goal}) => goal),
    ...keepingReports.map(({kept}) => kept),
  ];
  const hasGoals = all.length > 0;
  const hasArchived = all.some(({archived}) => archived);
  const showsArchived = wantsArchived && hasArchived;
  const isListed = ({archived}: Archivable): boolean =>
    archived === showsArchived;
  const listed = all.filter(isListed);
  const chosen = listed.find(({id}) => id === route.params?.goalId);
  const beside = isTablet ? (chosen ?? listed.at(0)) : undefined;

  const choiceOf = ({id: goalId}: Archivable): CardChoice => ({
    isChosen: goalId === beside?.id,
    onPress: () =>
      isTablet
        ? navigation.setParams({goalId})
        : navigation.navigate('GoalDetail', {goalId}),
  });

  const addGoal = (): void => {
    setWantsArchived(false);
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
          <HealthPrompt />
          {hasArchived && (
            <SegmentedSwitch
              label="Goals to show"
              options={SHELVES}
              chosen={showsArchived}
              onChoose={setWantsArchived}
            />
          )}
          {reports
            .filter(({goal}) => isListed(goal))
            .map(report => (
              <GoalCard
                key={report.goal.id}
                report={report}
                {...choiceOf(report.goal)}
              />
            ))}
          {keepingReports
            .filter(({kept}) => isListed(kept))
            .map(report => (
              <KeepingCard
                key={report.kept.id}
                report={report}
                {...choiceOf(report.kept)}
              />
            ))}
          {listed.length === 0 && (
            <NoGoals
              isFirst={!hasGoals}
              hasWeighIns={summary !== null}
              onAddGoal={addGoal}
            />
          )}
          {!hasHealthPrompt && <BackupNudge />}
        </ScrollBody>
      </Pane>
      {beside && <DetailView goalId={beside.id} />}
    </ScreenLayout>
  );
};

export default Home;
