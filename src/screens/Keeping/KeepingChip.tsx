import Chip, {type Tone} from '../../components/feedback/Chip';
import type {KeepingStatus} from '../../rules/keeping/keepingReport';
import {KEEPING_STATUS_NAMES} from '../../rules/keeping/keepingText';

type KeepingChipProps = {status: KeepingStatus};

const TONES: Record<KeepingStatus, Tone> = {
  'in-range': 'good',
  above: 'caution',
  below: 'caution',
  'weigh-in': 'muted',
};

const KeepingChip = ({status}: KeepingChipProps) => (
  <Chip label={KEEPING_STATUS_NAMES[status]} tone={TONES[status]} />
);

export default KeepingChip;
