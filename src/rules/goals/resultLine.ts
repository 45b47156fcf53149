import type {WeighIn} from '../records/records';
import {shortDate} from '../time/dateText';
import type {Day} from '../time/days';
import {onlyTheWeighInMissed} from '../trend/outlook';
import {latestOn} from '../weighIns/weighIns';
import {weightText} from '../weights/weightText';
import {nextCheckpoint} from './checkpoints';
import {STATUS_NAMES} from './checkpointText';
import {firstToReach} from './goalFigures';
import type {GoalReport} from './goalReport';
import {meetsTarget} from './plan';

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
  return onlyTheWeighInMissed(judged, goal, weighIns)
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
