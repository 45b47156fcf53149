import type {Checkpoint, CheckpointStatus} from '../records/records';
import {formatDay} from '../time/dateText';
import {weightText, type Notation} from '../weights/weightText';
import {wasSkipped} from './checkpoints';

export const STATUS_NAMES: Record<CheckpointStatus, string> = {
  hit: 'Hit',
  missed: 'Missed',
  due: 'Due',
  upcoming: 'Upcoming',
};

/** "3 hit · 3 missed (2 with no weigh-in) " */
export const tallyText = (checkpoints: Checkpoint[]): string => {
  const hit = checkpoints.filter(({status}) => status === 'hit').length;
  const missed = checkpoints.filter(({status}) => status === 'missed').length;
  const skipped = checkpoints.filter(wasSkipped).length;
  return `${hit} hit · ${missed} missed${skipped > 0 ? ` (${skipped} with no weigh-in)` : ''}`;
};

/** "Target 86.4 kg (was 84.0 kg) · weighed 86.1 kg on Tuesday" */
export const checkpointDetail = (
  checkpoint: Checkpoint,
  notation: Notation,
): string => {
  const {date, targetKg, originalTargetKg, actualKg, weighedOn} = checkpoint;
  const now = weightText(targetKg, notation);
  const original = weightText(originalTargetKg, notation);
  const target = `Target ${now}${now === original ? '' : ` (was ${original})`}`;
  if (actualKg !== null && weighedOn !== null) {
    const when =
      weighedOn === date ? '' : ` on ${formatDay(weighedOn, 'EEEE')}`;
    return `${target} · weighed ${weightText(actualKg, notation)}${when}`;
  }
  return wasSkipped(checkpoint) ? `${target} · no weigh-in` : target;
};
