import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import CheckpointChip from '../../components/feedback/CheckpointChip';
import Tappable from '../../components/forms/Tappable';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import TitledText from '../../components/TitledText';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import {checkpointDetail} from '../../rules/goals/checkpointText';
import type {Checkpoint, Goal} from '../../rules/records/records';
import {dayName} from '../../rules/time/dateText';
import {onlyTheWeighInMissed} from '../../rules/trend/outlook';
import {latestOn} from '../../rules/weighIns/weighIns';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';

type CheckpointRowProps = {goal: Goal; checkpoint: Checkpoint};

/** Opens the checkpoint's weigh-in, or logs one for its day. */
const CheckpointRow = ({goal, checkpoint}: CheckpointRowProps) => {
  const {date, weighedOn} = checkpoint;
  const navigation = useNavigation<Navigation>();
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);

  const open = (): void => {
    const weighInId = latestOn(weighIns, weighedOn ?? date)?.id;
    navigation.navigate('LogWeight', {goalId: goal.id, day: date, weighInId});
  };

  const isOpenable = !goal.archived && date <= today;
  const card = (
    <Card accessible={!isOpenable} testID="checkpoint" style={styles.card}>
      <Row spread={useBreakpoints().hasLargeText}>
        <TitledText
          title={dayName(date, today)}
          captions={[
            checkpointDetail(checkpoint, notation),
            onlyTheWeighInMissed(checkpoint, goal, weighIns) &&
              'Your trend was on target',
          ]}
        />
        <CheckpointChip checkpoint={checkpoint} />
      </Row>
    </Card>
  );
  return isOpenable ? <Tappable onPress={open}>{card}</Tappable> : card;
};

const styles = StyleSheet.create({
  card: {marginBottom: 8},
});

export default memo(CheckpointRow);
