import {mapIfChanged} from '../lists';
import type {
  Checkpoint,
  CheckpointStatus,
  Goal,
  WeighIn,
} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {latestBetween, latestOn} from '../weighIns/weighIns';
import {checkpointDates, lineToTarget, meetsTarget, plannedKgOn} from './plan';

/** A goal's checkpoints, yet to be judged. */
export const createCheckpoints = (
  goal: Goal,
  newId: () => string,
): Checkpoint[] =>
  checkpointDates(goal).map(date => ({
    id: newId(),
    goalId: goal.id,
    date,
    targetKg: plannedKgOn(goal, date),
    originalTargetKg: plannedKgOn(goal, date),
    status: 'upcoming',
    actualKg: null,
  }));

const isReplannedOn = (goal: Goal, date: Day): boolean =>
  goal.adaptive && date > (goal.adaptiveSince ?? goal.startDate);

const targetOf = (
  {date, originalTargetKg}: Checkpoint,
  goal: Goal,
  weighIns: WeighIn[],
): number => {
  const last =
    isReplannedOn(goal, date) &&
    latestBetween(weighIns, goal.startDate, date - 1);
  if (!last) {
    return originalTargetKg;
  }
  // From beyond the goal weight, the line would ask for more than the goal does.
  return meetsTarget(goal, last.weightKg, goal.targetWeightKg)
    ? goal.targetWeightKg
    : lineToTarget(goal, {day: dayOf(last), kg: last.weightKg}, date);
};

const statusWithoutWeighIn = (date: Day, today: Day): CheckpointStatus => {
  if (date === today) {
    return 'due';
  }
  return date < today ? 'missed' : 'upcoming';
};

const judgeCheckpoint = (
  checkpoint: Checkpoint,
  goal: Goal,
  weighIns: WeighIn[],
  today: Day,
): Checkpoint => {
  const targetKg = targetOf(checkpoint, goal, weighIns);
  const actualKg = latestOn(weighIns, checkpoint.date)?.weightKg ?? null;
  let status = statusWithoutWeighIn(checkpoint.date, today);
  if (actualKg !== null) {
    status = meetsTarget(goal, actualKg, targetKg) ? 'hit' : 'missed';
  }
  const isUnchanged =
    targetKg === checkpoint.targetKg &&
    actualKg === checkpoint.actualKg &&
    status === checkpoint.status;
  return isUnchanged ? checkpoint : {...checkpoint, targetKg, actualKg, status};
};

/** Sets each checkpoint's target, reading and status from scratch. */
export const judgeCheckpoints = (
  checkpoints: Checkpoint[],
  goals: Goal[],
  weighIns: WeighIn[],
  today: Day,
): Checkpoint[] => {
  const goalsById = Object.fromEntries(goals.map(goal => [goal.id, goal]));
  return mapIfChanged(checkpoints, checkpoint =>
    judgeCheckpoint(checkpoint, goalsById[checkpoint.goalId], weighIns, today),
  );
};

export const checkpointsOfGoal = (
  checkpoints: Checkpoint[],
  goalId: string,
): Checkpoint[] =>
  checkpoints.filter(checkpoint => checkpoint.goalId === goalId);

const isDecided = ({status}: Checkpoint): boolean =>
  status === 'hit' || status === 'missed';

export const nextCheckpoint = (
  checkpoints: Checkpoint[],
): Checkpoint | undefined =>
  checkpoints.find(checkpoint => !isDecided(checkpoint));

/** How many of a goal's Hits and Misses would flip or vanish if it became `edited`. */
export const countChangedResults = (
  checkpoints: Checkpoint[],
  edited: Goal,
  weighIns: WeighIn[],
  today: Day,
): number => {
  const planned = createCheckpoints(edited, () => '');
  const judged = judgeCheckpoints(planned, [edited], weighIns, today);
  const statusOn = new Map(judged.map(({date, status}) => [date, status]));
  return checkpoints
    .filter(isDecided)
    .filter(({date, status}) => statusOn.get(date) !== status).length;
};
