import {lastOf, partitionPoint} from '../lists';
import type {DailyWeight} from '../trend/trendFilter';
import type {GoalReport} from './goalReport';

/** The plan as the chart draws it: a line for each restart, through its targets as they now stand. */
export const planLines = ({legs, checkpoints}: GoalReport): DailyWeight[][] => {
  const lines: DailyWeight[][] = [];
  legs.forEach((leg, index) => {
    if (leg.origin !== legs[index - 1]?.origin) {
      lines.push([leg.origin]);
    }
    const own = checkpoints.slice(
      partitionPoint(checkpoints, ({date}) => date <= leg.after),
      partitionPoint(checkpoints, ({date}) => date <= leg.through),
    );
    const corners = leg.adaptive
      ? own
      : [...own.slice(0, 1), ...own.slice(1).slice(-1)];
    lastOf(lines).push(
      ...corners.map(({date, targetKg}) => ({day: date, kg: targetKg})),
    );
  });
  return lines.filter(line => line.length > 1);
};
