import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Chip, {type Tone} from '../../components/feedback/Chip';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import TitledText from '../../components/TitledText';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import {checkpointDetail, STATUS_NAMES} from '../../rules/goals/checkpointText';
import type {
  Checkpoint,
  CheckpointStatus,
  Goal,
} from '../../rules/records/records';
import {dayName} from '../../rules/time/dateText';
import {onlyTheWeighInMissed} from '../../rules/trend/outlook';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import {GAP} from '../../theme/sizes';

type CheckpointRowProps = {goal: Goal; checkpoint: Checkpoint};

const TONES: Record<CheckpointStatus, Tone> = {
  hit: 'good',
  missed: 'bad',
  due: 'caution',
  upcoming: 'muted',
};

const CheckpointRow = ({goal, checkpoint}: CheckpointRowProps) => {
  const {date, status} = checkpoint;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  return (
    <Card accessible testID="checkpoint" style={styles.card}>
      <Row spread={useBreakpoints().hasLargeText}>
        <TitledText
          title={dayName(date, today)}
          captions={[
            checkpointDetail(checkpoint, notation),
            onlyTheWeighInMissed(checkpoint, goal, weighIns) &&
              'Your trend was on target',
          ]}
        />
        <Chip label={STATUS_NAMES[status]} tone={TONES[status]} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: GAP},
});

export default memo(CheckpointRow);
