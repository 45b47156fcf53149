import {UserFacingError} from '../errors';
import {checkpointsOfGoal} from '../goals/checkpoints';
import {checkpointDates, isValidPlan, plannedKgOn} from '../goals/plan';
import {
  LONGEST_NAME,
  type Checkpoint,
  type Goal,
  type Records,
} from '../records/records';
import {compareWeighIns} from '../weighIns/weighIns';

const SAME_TARGET_KG = 0.001;

const checkUnique = (values: string[], noun: string): void => {
  if (new Set(values).size < values.length) {
    throw new UserFacingError(`Two of its ${noun} share an id.`);
  }
};

const idsOf = (rows: {id: string}[]): string[] => rows.map(({id}) => id);

const followsPlan = (checkpoints: Checkpoint[], goal: Goal): boolean =>
  checkpoints.map(({date}) => date).join() === checkpointDates(goal).join() &&
  checkpoints.every(
    ({date, originalTargetKg}) =>
      Math.abs(originalTargetKg - plannedKgOn(goal, date)) < SAME_TARGET_KG,
  );

const checkGoal = (goal: Goal, checkpoints: Checkpoint[]): void => {
  if (goal.name.trim() === '' || goal.name.length > LONGEST_NAME) {
    throw new UserFacingError(
      `It has a goal whose name isn’t 1 to ${LONGEST_NAME} characters.`,
    );
  }
  if (
    !isValidPlan(goal) ||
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
  checkUnique(idsOf(records.goals), 'goals');
  checkUnique(idsOf(checkpoints), 'checkpoints');
  checkUnique(idsOf(records.weighIns), 'weigh-ins');
  checkUnique(idsOf(records.photos), 'photos');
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
