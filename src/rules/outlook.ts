import {forecastBand} from './chart/forecastBand';
import type {Series} from './chart/series';
import {WEEK_DAYS, type Day} from './days';
import {forecastWeight, type Forecast} from './forecast';
import {latestTargetDate} from './goalDraft';
import {intervalsAfter, meetsTarget, towardsGoal} from './plan';
import type {Checkpoint, Goal, WeighIn} from './records';
import {currentTrend, recentReadings, type Reading, type Trend} from './trend';

/** The day that the target is reached if the trend holds, or why there is none. */
export type Arrival = Day | 'there' | 'wrong-way' | 'too-far';

export type Outlook =
  | {kind: 'too-little' | 'stale'}
  | {
      kind: 'known';
      trend: Trend;
      onTargetDate: Forecast;
      band: Series;
      arrival: Arrival;
    };

const FORTNIGHT_DAYS = 2 * WEEK_DAYS;
const FARTHEST_ARRIVAL_DAYS = 730;

const isStale = (goal: Goal, lastDay: Day, today: Day): boolean =>
  today > lastDay + FORTNIGHT_DAYS &&
  today > intervalsAfter(lastDay, goal.frequency, 1) + WEEK_DAYS;

/** Months of steady weight would hide a new diet's rate, so a goal's own fortnight takes over. */
const withGoalsOwnRate = (
  trend: Trend,
  goal: Goal,
  readings: Reading[],
): Trend => {
  const own = readings.filter(({day}) => day >= goal.startDate);
  const isLongEnough =
    own.length > 0 && trend.day - own[0].day >= FORTNIGHT_DAYS;
  const ownTrend = isLongEnough ? currentTrend(own) : null;
  return {...trend, kgPerDay: (ownTrend ?? trend).kgPerDay};
};

const arrivalOf = (
  goal: Goal,
  {day, kg, kgPerDay}: Trend,
  today: Day,
): Arrival => {
  if (meetsTarget(goal, kg, goal.targetWeightKg)) {
    return 'there';
  }
  if (towardsGoal(goal, kgPerDay) <= 0) {
    return 'wrong-way';
  }
  const arrival = day + Math.ceil((goal.targetWeightKg - kg) / kgPerDay);
  return arrival > today + FARTHEST_ARRIVAL_DAYS
    ? 'too-far'
    : Math.max(arrival, today);
};

export const outlookOf = (
  goal: Goal,
  weighIns: WeighIn[],
  today: Day,
): Outlook => {
  const readings = recentReadings(weighIns, today);
  const overall = currentTrend(readings);
  const onTargetDate =
    overall && forecastWeight(readings, goal.targetDate - overall.day);
  if (!overall || !onTargetDate) {
    return {kind: 'too-little'};
  }
  if (isStale(goal, overall.day, today)) {
    return {kind: 'stale'};
  }
  const trend = withGoalsOwnRate(overall, goal, readings);
  return {
    kind: 'known',
    trend,
    onTargetDate,
    band: forecastBand(readings, trend, goal.targetDate),
    arrival: arrivalOf(goal, trend, today),
  };
};

/** A later target date that the trend would meet, if the goal may run that long. */
export const dateThatFits = (goal: Goal, outlook: Outlook): Day | null => {
  const arrival = outlook.kind === 'known' && outlook.arrival;
  const fits =
    typeof arrival === 'number' &&
    arrival > goal.targetDate &&
    arrival <= latestTargetDate(goal.startDate);
  return fits ? arrival : null;
};

/** Whether a reading missed on a day when the trend met the target. */
export const onlyTheReadingMissed = (
  {status, actualKg, date, targetKg}: Checkpoint,
  goal: Goal,
  weighIns: WeighIn[],
): boolean => {
  const trend =
    status === 'missed' && actualKg !== null
      ? currentTrend(recentReadings(weighIns, date))
      : null;
  return trend !== null && meetsTarget(goal, trend.kg, targetKg);
};
