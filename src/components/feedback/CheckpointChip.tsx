import {wasSkipped} from '../../rules/goals/checkpoints';
import {STATUS_NAMES} from '../../rules/goals/checkpointText';
import type {Checkpoint, CheckpointStatus} from '../../rules/records/records';
import Chip, {type Tone} from './Chip';

type CheckpointChipProps = {checkpoint: Checkpoint};

const TONES: Record<CheckpointStatus, Tone> = {
  hit: 'good',
  missed: 'bad',
  due: 'caution',
  upcoming: 'muted',
};

const CheckpointChip = ({checkpoint}: CheckpointChipProps) => (
  <Chip
    label={STATUS_NAMES[checkpoint.status]}
    tone={wasSkipped(checkpoint) ? 'muted' : TONES[checkpoint.status]}
  />
);

export default CheckpointChip;
