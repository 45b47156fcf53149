import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Chip, {type Tone} from '../../components/Chip';
import Row from '../../components/Row';
import TitledText from '../../components/TitledText';
import {useNotation} from '../../contexts/useNotation';
import {useRoom} from '../../contexts/useRoom';
import {checkpointDetail, STATUS_NAMES} from '../../rules/checkpointText';
import {dayName} from '../../rules/dateText';
import {onlyTheReadingMissed} from '../../rules/outlook';
import type {Checkpoint, CheckpointStatus, Goal} from '../../rules/records';
import {useAppSelector} from '../../store/hooks';
import {selectToday, selectWeighIns} from '../../store/selectors';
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
      <Row spread={useRoom().hasLargeText}>
        <TitledText
          title={dayName(date, today)}
          captions={[
            checkpointDetail(checkpoint, notation),
            onlyTheReadingMissed(checkpoint, goal, weighIns) &&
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
