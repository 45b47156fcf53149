import {lastOf, partitionPoint} from '../lists';
import type {WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {latestBetween} from '../weighIns/weighIns';
import {shownChangeKg, type Unit} from '../weights/weights';
import {currentTrend, recentDailyWeights, trendLine} from './trend';
import type {DailyWeight} from './trendFilter';

/** What Home's weight card shows. */
export type WeightSummary = {
  latest: WeighIn;
  /** Null until there are enough weigh-ins, and while the latest is a surprise. The weigh-ins then stand in. */
  trendKg: number | null;
  /** The trend line's last stretch. */
  line: DailyWeight[];
  /** The trend's change. Null where the log doesn't cover the period. */
  changes: {days: number; kg: number | null}[];
};

const PERIODS = [7, 30, 90];
/** Reading the line across a longer gap would be a guess. */
const LONGEST_GAP_DAYS = 45;

const lineKgOn = (line: DailyWeight[], day: Day): number | null => {
  const next = partitionPoint(line, point => point.day <= day);
  const [from, to] = [line[next - 1], line[next]];
  if (from?.day === day) {
    return from.kg;
  }
  return from && to.day - from.day <= LONGEST_GAP_DAYS
    ? from.kg + ((to.kg - from.kg) * (day - from.day)) / (to.day - from.day)
    : null;
};

export const weightSummary = (
  weighIns: WeighIn[],
  today: Day,
  unit: Unit,
): WeightSummary | null => {
  const latest = latestBetween(weighIns, -Infinity, today);
  if (!latest) {
    return null;
  }
  const weights = recentDailyWeights(weighIns, today);
  const trend = currentTrend(weights);
  const trendKg = trend && !trend.isInDoubt ? trend.kg : null;
  const line = trendKg === null ? weights : trendLine(weights);
  const end = lastOf(line);
  const changeOver = (days: number): number | null => {
    const fromKg =
      today - end.day < days ? lineKgOn(line, end.day - days) : null;
    return fromKg === null ? null : shownChangeKg(fromKg, end.kg, unit);
  };
  return {
    latest,
    trendKg,
    line: line.filter(({day}) => day >= end.day - lastOf(PERIODS)),
    changes: PERIODS.map(days => ({days, kg: changeOver(days)})),
  };
};
