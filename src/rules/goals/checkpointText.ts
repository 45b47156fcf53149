import type {Checkpoint, CheckpointStatus} from '../records/records';
import {weightText, type Notation} from '../weights/weightText';

export const STATUS_NAMES: Record<CheckpointStatus, string> = {
  hit: 'Hit',
  missed: 'Missed',
  due: 'Due',
  upcoming: 'Upcoming',
};

/** A goal's last checkpoint decides whether the goal as a whole was Hit or Missed. */
export const finalResult = (checkpoints: Checkpoint[]): string => {
  const {status, actualKg} = checkpoints[checkpoints.length - 1];
  return STATUS_NAMES[status] + (actualKg === null ? ' (no weigh-in)' : '');
};

/** "3 hit · 2 missed · 5 to come" */
export const tallyText = (checkpoints: Checkpoint[]): string => {
  const hit = checkpoints.filter(({status}) => status === 'hit').length;
  const missed = checkpoints.filter(({status}) => status === 'missed').length;
  const toCome = checkpoints.length - hit - missed;
  const results = `${hit} hit · ${missed} missed`;
  return toCome > 0 ? `${results} · ${toCome} to come` : results;
};

/** "Target 86.4 kg (was 84.0 kg) · weighed 86.1 kg" */
export const checkpointDetail = (
  {targetKg, originalTargetKg, actualKg, status}: Checkpoint,
  notation: Notation,
): string => {
  const now = weightText(targetKg, notation);
  const original = weightText(originalTargetKg, notation);
  const target = `Target ${now}${now === original ? '' : ` (was ${original})`}`;
  if (actualKg !== null) {
    return `${target} · weighed ${weightText(actualKg, notation)}`;
  }
  return status === 'missed' ? `${target} · no weigh-in` : target;
};
