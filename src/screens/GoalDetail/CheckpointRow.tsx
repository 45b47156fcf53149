import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Chip, {type Tone} from '../../components/Chip';
import Row from '../../components/Row';
import TitledText from '../../components/TitledText';
import {useNotation} from '../../contexts/useNotation';
import {useRoom} from '../../contexts/useRoom';
import {checkpointDetail, STATUS_NAMES} from '../../rules/checkpointText';
import {dayName} from '../../rules/dateText';
import type {Checkpoint, CheckpointStatus, Goal} from '../../rules/records';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/selectors';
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
  return (
    <Card accessible testID="checkpoint" style={styles.card}>
      <Row spread={useRoom().hasLargeText}>
        <TitledText
          title={dayName(date, today)}
          captions={[checkpointDetail(checkpoint, notation)]}
        />
        <Chip label={STATUS_NAMES[status]} tone={TONES[status]} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: GAP},
});

export default CheckpointRow;
