import {aMoment, checkpointsOf, START, weighInsOf} from './builders';

/** Noon, which is after the builders' weigh-ins. */
export const noonOn = day => aMoment(day, 12);

export const checkpointOn = (day, goal, weighIns, today = day) =>
  checkpointsOf(goal, weighIns, today).find(({date}) => date === START + day);

export const shownTargetOn = (...args) =>
  Number(checkpointOn(...args).targetKg.toFixed(1));

/** One Hit and then four Misses, for the default goal. */
export const aSlowStart = (more = {}) =>
  weighInsOf({7: 88.9, 14: 88.5, 21: 88.2, 28: 87.6, 35: 87.3, ...more});
