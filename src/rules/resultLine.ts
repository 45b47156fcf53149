import {nextCheckpoint} from './checkpoints';
import {STATUS_NAMES} from './checkpointText';
import {shortDate} from './dateText';
import {dayOf, type Day} from './days';
import type {GoalReport} from './goalReport';
import {onlyTheReadingMissed} from './outlook';
import type {WeighIn} from './records';
import {weightText} from './weightText';

type Context = {weighIns: WeighIn[]; today: Day; decimalMark: string};

const resultOn = (
  {goal, checkpoints, figures}: GoalReport,
  day: Day,
  weighIns: WeighIn[],
): string | null => {
  const judged = checkpoints.find(({date}) => date === day);
  if (figures.isReached && figures.latest && dayOf(figures.latest) === day) {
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
