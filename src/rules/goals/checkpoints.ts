import {mapIfChanged} from '../lists';
import type {
  Checkpoint,
  CheckpointStatus,
  Goal,
  WeighIn,
} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {latestBetween, latestOn} from '../weighIns/weighIns';
import {goalStateOf, type GoalState} from './goalState';
import {legDates, legOn, legsOf, plannedKgOn, type Leg} from './legs';
import {lastDayFor, nearbyWeighIn, usesNearbyDays} from './nearbyDays';
import {lineToTarget, meetsTarget} from './plan';

/** A goal's checkpoints. `judgeCheckpoints` gives them their targets and results. */
export const createCheckpoints = (
  goal: Goal,
  newId: () => string,
): Checkpoint[] =>
  legsOf(goal, []).flatMap(leg =>
    legDates(leg).map((date): Checkpoint => ({
      id: newId(),
      goalId: goal.id,
      date,
      targetKg: plannedKgOn(leg, date),
      originalTargetKg: plannedKgOn(leg, date),
      status: 'upcoming',
      actualKg: null,
      weighedOn: null,
    })),
  );

/** It comes from the days before `weighedOn`, so an early weigh-in can't move its own target. */
const adaptiveTargetKg = (
  leg: Leg,
  date: Day,
  weighedOn: Day,
  weighIns: WeighIn[],
): number => {
  const last = latestBetween(
    weighIns,
    leg.origin.day,
    Math.min(date, weighedOn) - 1,
  );
  return lineToTarget(
    leg,
    last ? {day: dayOf(last), kg: last.weightKg} : leg.origin,
    date,
  );
};

const decidingWeighIn = (
  leg: Leg,
  date: Day,
  {weighIns, asOf}: GoalState,
): WeighIn | undefined => {
  const own = date <= asOf ? latestOn(weighIns, date) : undefined;
  return !own && date < asOf && usesNearbyDays(leg)
    ? nearbyWeighIn(leg, date, weighIns)
    : own;
};

const statusWithoutWeighIn = (
  leg: Leg,
  date: Day,
  today: Day,
): CheckpointStatus => {
  if (today < date) {
    return 'upcoming';
  }
  return today <= lastDayFor(leg, date) ? 'due' : 'missed';
};

const judgeCheckpoint = (
  checkpoint: Checkpoint,
  state: GoalState,
): Checkpoint => {
  const {date} = checkpoint;
  const leg = legOn(state.legs, date);
  const weighIn = decidingWeighIn(leg, date, state);
  const actualKg = weighIn ? weighIn.weightKg : null;
  const weighedOn = weighIn ? dayOf(weighIn) : null;
  const originalTargetKg = plannedKgOn(leg, date);
  const targetKg = leg.adaptive
    ? adaptiveTargetKg(leg, date, weighedOn ?? date, state.weighIns)
    : originalTargetKg;
  let status = statusWithoutWeighIn(leg, date, state.asOf);
  if (actualKg !== null) {
    status = meetsTarget(leg, actualKg, targetKg) ? 'hit' : 'missed';
  }
  const isUnchanged =
    targetKg === checkpoint.targetKg &&
    originalTargetKg === checkpoint.originalTargetKg &&
    actualKg === checkpoint.actualKg &&
    weighedOn === checkpoint.weighedOn &&
    status === checkpoint.status;
  return isUnchanged
    ? checkpoint
    : {...checkpoint, targetKg, originalTargetKg, actualKg, weighedOn, status};
};

/** Sets each checkpoint's target, weight and status from scratch. */
export const judgeCheckpoints = (
  checkpoints: Checkpoint[],
  goals: Goal[],
  weighIns: WeighIn[],
  today: Day,
): Checkpoint[] => {
  const states = Object.fromEntries(
    goals.map(goal => [goal.id, goalStateOf(goal, weighIns, today)]),
  );
  return mapIfChanged(checkpoints, checkpoint =>
    judgeCheckpoint(checkpoint, states[checkpoint.goalId]),
  );
};

export const checkpointsOfGoal = (
  checkpoints: Checkpoint[],
  goalId: string,
): Checkpoint[] =>
  checkpoints.filter(checkpoint => checkpoint.goalId === goalId);

export const isDecided = ({status}: Checkpoint): boolean =>
  status === 'hit' || status === 'missed';

/** Missed only for want of a weigh-in. */
export const wasSkipped = ({status, actualKg}: Checkpoint): boolean =>
  status === 'missed' && actualKg === null;

/** The first that is still open on `today` or after it. */
export const nextCheckpoint = (
  checkpoints: Checkpoint[],
  today: Day,
): Checkpoint | undefined =>
  checkpoints.find(
    checkpoint => checkpoint.date >= today && !isDecided(checkpoint),
  );
