import {UserFacingError} from '../errors';
import {checkpointsOfGoal} from '../goals/checkpoints';
import {checkpointDates} from '../goals/legs';
import {hasValidPlan} from '../goals/planProblems';
import {idsOf, lastOf} from '../lists';
import {entryLists} from '../records/collections';
import {
  LONGEST_NAME,
  type Checkpoint,
  type Goal,
  type Records,
} from '../records/records';
import {compareWeighIns} from '../weighIns/weighIns';

const checkUnique = (values: string[], noun: string): void => {
  if (new Set(values).size < values.length) {
    throw new UserFacingError(`Two of its ${noun} share an id.`);
  }
};

/** Targets are worked out afresh. Version 5 could shift a monthly date in a zone that skipped a day, so only the count must agree. */
const followsPlan = (checkpoints: Checkpoint[], goal: Goal): boolean =>
  new Set(checkpoints.map(({date}) => date)).size === checkpoints.length &&
  checkpoints.length === checkpointDates(goal).length &&
  checkpoints[0].date > goal.startDate &&
  lastOf(checkpoints).date === goal.targetDate;

const checkGoal = (goal: Goal, checkpoints: Checkpoint[]): void => {
  if (goal.name.trim() === '' || goal.name.length > LONGEST_NAME) {
    throw new UserFacingError(
      `It has a goal whose name isn’t 1 to ${LONGEST_NAME} characters.`,
    );
  }
  if (
    !hasValidPlan(goal) ||
    !followsPlan(checkpointsOfGoal(checkpoints, goal.id), goal)
  ) {
    throw new UserFacingError(
      `The plan of its goal “${goal.name}” doesn’t add up.`,
    );
  }
};

const checkPhotoLinks = ({photos, weighIns}: Records): void => {
  const weighInIds = new Set(idsOf(weighIns));
  if (
    photos.some(
      ({weighInId}) => weighInId !== null && !weighInIds.has(weighInId),
    )
  ) {
    throw new UserFacingError('It has a photo of a weigh-in that isn’t in it.');
  }
};

/** Checks what the app guarantees of its own data but an edited file might not, and puts rows in order. */
export const consistentRecords = (records: Records): Records => {
  const checkpoints = [...records.checkpoints].sort((a, b) => a.date - b.date);
  entryLists(records).forEach(({rows, noun}) =>
    checkUnique(idsOf(rows), `${noun}s`),
  );
  checkUnique(idsOf(checkpoints), 'checkpoints');
  checkUnique(
    records.photos.map(({filePath}) => filePath),
    'photos',
  );
  records.goals.forEach(goal => checkGoal(goal, checkpoints));
  checkPhotoLinks(records);
  return {
    ...records,
    checkpoints,
    weighIns: [...records.weighIns].sort(compareWeighIns),
  };
};
