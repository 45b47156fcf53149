import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import IconLabel from '../components/IconLabel';
import Backdrop from '../components/layout/Backdrop';
import Page from '../components/layout/Page';
import PageHeader from '../components/layout/PageHeader';
import RowGroup from '../components/layout/RowGroup';
import ScrollBody from '../components/layout/ScrollBody';
import Stones from '../components/progress/Stones';
import {useNotation} from '../hooks/useNotation';
import type {ScreenProps} from '../routes';
import {
  distanceTo,
  milestoneName,
  milestoneTally,
} from '../rules/goals/progressText';
import {dayName} from '../rules/time/dateText';
import {useAppSelector} from '../store/hooks';
import {selectGoalReport} from '../store/slices/goals';
import {selectToday} from '../store/slices/session';
import {GAP} from '../theme/sizes';

const Milestones = ({navigation, route}: ScreenProps<'Milestones'>) => {
  const report = useAppSelector(state =>
    selectGoalReport(state, route.params.goalId),
  );
  const notation = useNotation(report?.goal.unit);
  const today = useAppSelector(selectToday);
  if (!report) {
    return <Backdrop />;
  }
  const {goal, milestones} = report;
  return (
    <Page header={<PageHeader title="Milestones" onBack={navigation.goBack} />}>
      <ScrollBody>
        <View style={styles.stack}>
          <Stones milestones={milestones} size={132} />
          <AppText type="heading" centered>
            {milestoneTally(milestones)}
          </AppText>
        </View>
        <RowGroup>
          {milestones.map(milestone => (
            <IconLabel
              key={milestone.amountKg}
              icon={
                milestone.earnedOn === null
                  ? 'ellipse-outline'
                  : 'checkmark-circle'
              }
              label={milestoneName(milestone, goal, notation)}
              caption={
                milestone.earnedOn === null
                  ? `${distanceTo(milestone, report, notation)} to go`
                  : dayName(milestone.earnedOn, today)
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
};

const styles = StyleSheet.create({
  stack: {alignItems: 'center', gap: GAP, paddingVertical: GAP},
});

export default Milestones;
