import type {WeighIn} from '../records/records';
import {shortDate} from '../time/dateText';
import type {Day} from '../time/days';
import {onlyTheWeighInMissed} from '../trend/outlook';
import {weightText} from '../weights/weightText';
import {nextCheckpoint} from './checkpoints';
import {STATUS_NAMES} from './checkpointText';
import type {GoalReport} from './goalReport';
import {countEarned} from './milestones';
import {milestoneName} from './progressText';

/** A weigh-in that was just saved, with every weigh-in as they now stand. */
export type Saved = {day: Day; weighIns: WeighIn[]; decimalMark: string};

const resultOn = (
  before: GoalReport,
  after: GoalReport,
  {day, weighIns}: Saved,
): string | null => {
  const judged = after.checkpoints
    .filter(({weighedOn}) => weighedOn === day)
    .at(-1);
  if (before.figures.reachedOn === null && after.figures.reachedOn !== null) {
    return judged ? 'Hit, and goal reached!' : 'goal reached!';
  }
  if (!judged) {
    return null;
  }
  return onlyTheWeighInMissed(judged, after.goal, weighIns)
    ? 'Missed, but your trend is on target'
    : STATUS_NAMES[judged.status];
};

const nextTarget = (
  {goal, checkpoints, asOf}: GoalReport,
  decimalMark: string,
): string | null => {
  const next = nextCheckpoint(checkpoints, asOf);
  if (!next) {
    return null;
  }
  const target = weightText(next.targetKg, {unit: goal.unit, decimalMark});
  return `next target ${target} on ${shortDate(next.date, asOf)}`;
};

export const hasNewMilestone = (
  before: GoalReport,
  after: GoalReport,
): boolean => countEarned(after.milestones) > countEarned(before.milestones);

const milestoneNews = (
  before: GoalReport,
  after: GoalReport,
  decimalMark: string,
): string | null => {
  const {goal, milestones, figures} = after;
  const newest = milestones[countEarned(milestones) - 1];
  return hasNewMilestone(before, after) && figures.reachedOn === null
    ? `Milestone: ${milestoneName(newest, goal, {unit: goal.unit, decimalMark})}!`
    : null;
};

/** What a weigh-in meant for a goal: its result or else the next target, and any milestone. */
export const resultLines = (
  before: GoalReport,
  after: GoalReport,
  saved: Saved,
): string[] => {
  const result =
    resultOn(before, after, saved) ?? nextTarget(after, saved.decimalMark);
  return [
    result && `${after.goal.name}: ${result}`,
    milestoneNews(before, after, saved.decimalMark),
  ].filter(line => line !== null);
};
