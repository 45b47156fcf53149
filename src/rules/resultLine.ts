import {nextCheckpoint} from './checkpoints';
import {STATUS_NAMES} from './checkpointText';
import {shortDate} from './dateText';
import type {Day} from './days';
import type {GoalReport} from './goalReport';
import {onlyTheReadingMissed} from './outlook';
import {meetsTarget} from './plan';
import type {WeighIn} from './records';
import {latestBetween, latestOn} from './weighIns';
import {weightText} from './weightText';

type Context = {weighIns: WeighIn[]; today: Day; decimalMark: string};

const crossedTargetOn = (
  {goal, figures}: GoalReport,
  day: Day,
  weighIns: WeighIn[],
): boolean => {
  const before = latestBetween(weighIns, goal.startDate, day - 1);
  const wasReached =
    before !== undefined &&
    meetsTarget(goal, before.weightKg, goal.targetWeightKg);
  return (
    figures.isReached &&
    !wasReached &&
    figures.latest === latestOn(weighIns, day)
  );
};

const resultOn = (
  report: GoalReport,
  day: Day,
  weighIns: WeighIn[],
): string | null => {
  const {goal, checkpoints} = report;
  const judged = checkpoints.find(({date}) => date === day);
  if (crossedTargetOn(report, day, weighIns)) {
    return judged ? 'Hit, and goal reached!' : 'goal reached!';
  }
  if (!judged) {
    return null;
  }
  return onlyTheReadingMissed(judged, goal, weighIns)
    ? 'Missed, but your trend is on target'
    : STATUS_NAMES[judged.status];
};

const nextTarget = (
  {goal, checkpoints}: GoalReport,
  {today, decimalMark}: Context,
): string | null => {
  const next = nextCheckpoint(checkpoints);
  if (!next) {
    return null;
  }
  const target = weightText(next.targetKg, {unit: goal.unit, decimalMark});
  return `next target ${target} on ${shortDate(next.date, today)}`;
};

/** What a weigh-in on `day` meant for a goal: its result, or else the next target. */
export const resultLine = (
  report: GoalReport,
  day: Day,
  context: Context,
): string | null => {
  const news =
    resultOn(report, day, context.weighIns) ?? nextTarget(report, context);
  return news && `${report.goal.name}: ${news}`;
};
