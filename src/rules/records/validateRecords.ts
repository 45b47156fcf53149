import {UserFacingError} from '../errors';
import {idsOf} from '../lists';
import type {Unchecked} from './checks';
import {COLLECTION_NAMES, COLLECTIONS, pickRecords} from './collections';
import type {Records} from './records';

function checkShapes(data: Unchecked): asserts data is Records {
  COLLECTION_NAMES.forEach(name =>
    COLLECTIONS[name].shape.validate(data[name]),
  );
}

const checkGoalLinks = ({goals, checkpoints}: Records): void => {
  const goalIds = new Set(idsOf(goals));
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
