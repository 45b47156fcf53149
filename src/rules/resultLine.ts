import {nextCheckpoint} from './checkpoints';
import {STATUS_NAMES} from './checkpointText';
import {shortDate} from './dateText';
import type {Day} from './days';
import {firstToReach} from './goalFigures';
import type {GoalReport} from './goalReport';
import {onlyTheReadingMissed} from './outlook';
import {meetsTarget} from './plan';
import type {WeighIn} from './records';
import {latestOn} from './weighIns';
import {weightText} from './weightText';

type Context = {weighIns: WeighIn[]; today: Day; decimalMark: string};

const justReached = (
  {goal}: GoalReport,
  day: Day,
  weighIns: WeighIn[],
): boolean => {
  const latest = latestOn(weighIns, day);
  return (
    latest !== undefined &&
    meetsTarget(goal, latest.weightKg, goal.targetWeightKg) &&
    firstToReach(goal, weighIns) === latest
  );
};

const resultOn = (
  report: GoalReport,
  day: Day,
  weighIns: WeighIn[],
): string | null => {
  const {goal, checkpoints} = report;
  const judged = checkpoints.find(({date}) => date === day);
  if (justReached(report, day, weighIns)) {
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
