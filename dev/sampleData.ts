import type {Clock} from '../src/device/Clock';
import type {Device} from '../src/device/Device';
import {
  createCheckpoints,
  judgeCheckpoints,
} from '../src/rules/goals/checkpoints';
import {
  changeFromToday,
  newGoal,
  type GoalChoices,
} from '../src/rules/goals/planChanges';
import {allowsNearbyDays} from '../src/rules/goals/schedule';
import {newArchivable} from '../src/rules/records/archiving';
import {emptyRecords} from '../src/rules/records/collections';
import type {
  Goal,
  KeptWeight,
  MeasurementSet,
  Records,
  WeighIn,
} from '../src/rules/records/records';
import {dayAt, momentOn, weekdayOf, type Day} from '../src/rules/time/days';

/** Days are counted from today. */
const SAMPLE_GOALS = [
  {name: 'Spring target', from: -42, to: 42, toKg: 80, frequency: 'weekly'},
  {name: 'Ski week', from: -21, to: 15, toKg: 81.5, frequency: '3d'},
  {name: 'The long run', from: -365, to: 365, toKg: 76, frequency: 'daily'},
  {name: 'Autumn reset', from: -150, to: -66, toKg: 88, frequency: '2w'},
  {name: 'First steps', from: -330, to: -180, toKg: 88.5, frequency: 'monthly'},
] as const;

const NOTES = ['After a run', 'Birthday dinner last night', 'Slept badly'];
const DIET_DAYS = 60;

/** A wobble between -1 and 1 that is the same on every run. */
const noise = (seed: number): number =>
  (Math.sin(seed * 12.9898) * 43758.5453) % 1;

/** Years of slow drift, then a diet of 0.6 kg a week. */
const trueKg = (daysAgo: number): number => {
  const daysBeforeDiet = Math.max(0, daysAgo - DIET_DAYS);
  const drift =
    3 * Math.sin(daysBeforeDiet / 300) + Math.sin(daysBeforeDiet / 45);
  return 83.6 + Math.min(daysAgo, DIET_DAYS) * 0.085 + drift;
};

const toTenth = (kg: number): number => Math.round(kg * 10) / 10;

/** Moves the end a day at a time, once a fortnight. */
const replannedOften = (goal: Goal, times: number, {zone}: Clock): Goal =>
  Array.from({length: times}, (_, index) =>
    momentOn(goal.startDate + 14 * (index + 1), 720, zone),
  ).reduce(
    (changed, now) =>
      changeFromToday(changed, {targetDate: changed.targetDate + 1}, now),
    {...goal, targetDate: goal.targetDate - times},
  );

const sampleGoals = ({clock, random}: Device, today: Day): Goal[] =>
  SAMPLE_GOALS.map(({name, from, to, toKg, frequency}) => {
    const isLongRun = frequency === 'daily';
    const choices: GoalChoices = {
      name,
      startWeightKg: toTenth(trueKg(-from)),
      startDate: today + from,
      targetWeightKg: toKg,
      targetDate: today + to,
      frequency,
      weighInDay: weekdayOf(today + from),
      unit: 'kg',
      adaptive: isLongRun,
      countsNearbyDays: allowsNearbyDays(frequency),
    };
    const goal = newGoal(random.uuid(), choices, clock.now());
    return to < 0
      ? {...goal, archived: true, archivedOn: today}
      : replannedOften(goal, isLongRun ? 20 : 0, clock);
  });

/** Most mornings up to yesterday, and several a day once ten years are full. */
const sampleWeighIns = (
  {clock, random}: Device,
  today: Day,
  count: number,
): WeighIn[] => {
  const perDay = Math.ceil(count / 3650);
  return Array.from({length: count}, (_, index) => {
    const loggedDaysAgo = Math.floor((count - 1 - index) / perDay);
    const daysAgo = 1 + loggedDaysAgo + Math.floor(loggedDaysAgo / 20);
    const minute = 430 + Math.round(25 * noise(-index)) + (index % perDay) * 60;
    const moment = momentOn(today - daysAgo, minute, clock.zone);
    return {
      id: random.uuid(),
      weightKg: toTenth(trueKg(daysAgo) + 0.55 * noise(count - index)),
      ...moment,
      source: 'manual',
      healthSampleId: null,
      note: NOTES[(daysAgo % 30) / 3 - 1] ?? '',
      writtenToHealth: false,
      enteredAt: moment.takenAt,
    };
  });
};

const sampleKeptWeight = ({clock, random}: Device, today: Day): KeptWeight => ({
  ...newArchivable(random.uuid(), clock.now()),
  weightKg: 84,
  marginKg: 1.5,
  unit: 'kg',
  startDate: today - 40,
  earlierRanges: [],
});

/** One set a fortnight through the diet. */
const sampleMeasurements = (
  {clock, random}: Device,
  today: Day,
): MeasurementSet[] =>
  [57, 43, 29, 15, 1].map(daysAgo => ({
    id: random.uuid(),
    date: today - daysAgo,
    waistCm: toTenth(94 + daysAgo * 0.09 + 0.4 * noise(daysAgo)),
    hipsCm: toTenth(102 + daysAgo * 0.05),
    chestCm: toTenth(104 + daysAgo * 0.03),
    enteredAt: clock.now(),
  }));

/** Five made-up goals and that many made-up weigh-ins, for the preview and the benchmark. */
export const sampleRecords = (
  device: Device,
  weighInCount: number,
): Records => {
  const today = dayAt(device.clock.now(), device.clock.zone);
  const goals = sampleGoals(device, today);
  const weighIns = sampleWeighIns(device, today, weighInCount);
  const planned = goals.flatMap(goal =>
    createCheckpoints(goal, device.random.uuid),
  );
  const checkpoints = judgeCheckpoints(planned, goals, weighIns, today);
  return {
    ...emptyRecords('kg'),
    goals,
    weighIns,
    checkpoints,
    keptWeights: [sampleKeptWeight(device, today)],
    measurements: sampleMeasurements(device, today),
  };
};
