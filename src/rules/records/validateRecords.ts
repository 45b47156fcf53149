import {UserFacingError} from '../errors';
import {
  CHECKPOINT_CHECKS,
  GOAL_CHECKS,
  isId,
  OVERRULED_SAMPLE_CHECKS,
  PHOTO_CHECKS,
  SETTINGS_CHECKS,
  WEIGH_IN_CHECKS,
  type Check,
} from './recordChecks';
import {pickRecords, type Records} from './records';

/** A JSON object whose contents haven't been checked. */
export type Unchecked = Record<string, unknown>;

export const isObject = (value: unknown): value is Unchecked =>
  typeof value === 'object' && value !== null;

const checkRows = (
  rows: unknown,
  noun: string,
  checks: Record<string, Check>,
): void => {
  if (!Array.isArray(rows) || !rows.every(isObject)) {
    throw new UserFacingError(`Its ${noun} records are missing or damaged.`);
  }
  for (const [field, check] of Object.entries(checks)) {
    const index = rows.findIndex(row => !check(row[field]));
    if (index >= 0) {
      throw new UserFacingError(
        `Its ${noun} record ${index + 1} has no valid “${field}”.`,
      );
    }
  }
};

function checkShapes(data: Unchecked): asserts data is Records {
  checkRows(data.goals, 'goal', GOAL_CHECKS);
  checkRows(data.checkpoints, 'checkpoint', CHECKPOINT_CHECKS);
  checkRows(data.weighIns, 'weigh-in', WEIGH_IN_CHECKS);
  checkRows(data.photos, 'photo', PHOTO_CHECKS);
  checkRows(data.overruledSamples, 'health', OVERRULED_SAMPLE_CHECKS);
  checkRows([data.settings], 'settings', SETTINGS_CHECKS);
  if (!Array.isArray(data.healthQueue) || !data.healthQueue.every(isId)) {
    throw new UserFacingError('Its list of changes for Health is damaged.');
  }
}

const checkGoalLinks = ({goals, checkpoints}: Records): void => {
  const goalIds = new Set(goals.map(({id}) => id));
  const plannedIds = new Set(checkpoints.map(({goalId}) => goalId));
  if ([...plannedIds].some(id => !goalIds.has(id))) {
    throw new UserFacingError('It has checkpoints of a goal that isn’t in it.');
  }
  if (plannedIds.size < goalIds.size) {
    throw new UserFacingError('It has a goal with no checkpoints.');
  }
};

/** The records in stored data or a backup. Throws a `UserFacingError` that names the first fault. */
export const validateRecords = (data: Unchecked): Records => {
  checkShapes(data);
  checkGoalLinks(data);
  return pickRecords(data);
};
