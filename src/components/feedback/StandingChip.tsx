import type {Standing} from '../../rules/goals/standing';
import {standingName} from '../../rules/goals/standingText';
import Chip, {type Tone} from './Chip';

type StandingChipProps = {standing: Standing};

const TONES: Record<Standing['kind'], Tone> = {
  waiting: 'muted',
  'weigh-in': 'muted',
  'on-track': 'good',
  behind: 'caution',
  'on-break': 'muted',
  reached: 'good',
  ended: 'muted',
};

const StandingChip = ({standing}: StandingChipProps) => (
  <Chip label={standingName(standing)} tone={TONES[standing.kind]} />
);

export default StandingChip;
