import type {Checkpoint, Goal, WeighIn} from '../records/records';
import {shownTenths} from '../weights/weights';
import {createCheckpoints, isDecided, judgeCheckpoints} from './checkpoints';
import type {GoalReport} from './goalReport';
import {goalStateOf} from './goalState';
import {dayReached} from './reaching';

export type PastChanges = {
  /** Whether any past date, target or result would differ. */
  isAny: boolean;
  /** How many Hits and Misses would flip or vanish. Being reached by an old weigh-in counts as one. */
  results: number;
};

/** What a goal's record would lose if it became `edited`. */
export const pastChanges = (
  {goal, checkpoints, figures, asOf}: GoalReport,
  edited: Goal,
  weighIns: WeighIn[],
): PastChanges => {
  const planned = createCheckpoints(edited, () => '');
  const before = checkpoints.filter(isDecided);
  const after = judgeCheckpoints(planned, [edited], weighIns, asOf).filter(
    isDecided,
  );
  const statusOn = new Map(after.map(({date, status}) => [date, status]));
  const flipped = before.filter(
    ({date, status}) => statusOn.get(date) !== status,
  );
  const isNewlyReached =
    figures.reachedOn === null &&
    dayReached(goalStateOf(edited, weighIns, asOf)) !== null;
  const results = flipped.length + (isNewlyReached ? 1 : 0);
  const targetsOf = (past: Checkpoint[]): string =>
    past.map(({targetKg}) => shownTenths(targetKg, goal.unit)).join();
  return {
    isAny: results > 0 || targetsOf(before) !== targetsOf(after),
    results,
  };
};
