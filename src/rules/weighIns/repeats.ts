import {partitionPoint} from '../lists';
import {dayOf, MINUTE_MS, type Moment} from '../time/days';

type Weighing = Moment & {weightKg: number};

/** 0.05 kg, and a hair more so that binary fractions don't decide the edge. */
const SAME_WEIGHT_KG = 0.05 + 1e-9;

const utcMinute = (moment: Moment): number =>
  Math.floor(moment.takenAt / MINUTE_MS);

const localMinute = (moment: Moment): number =>
  utcMinute(moment) + moment.utcOffsetMinutes;

/** A test of whether some weigh-in has a reading's key and nearly its weight. */
const matcherBy = (
  weighIns: Weighing[],
  keyOf: (moment: Moment) => number,
): ((reading: Weighing) => boolean) => {
  const weightsByKey = new Map<number, number[]>();
  weighIns.forEach(weighIn => {
    const key = keyOf(weighIn);
    const weights = weightsByKey.get(key) ?? [];
    weights.push(weighIn.weightKg);
    weightsByKey.set(key, weights);
  });
  weightsByKey.forEach(weights => weights.sort((a, b) => a - b));

  return reading => {
    const weights = weightsByKey.get(keyOf(reading)) ?? [];
    const tooLight = partitionPoint(
      weights,
      kg => kg < reading.weightKg - SAME_WEIGHT_KG,
    );
    return (
      tooLight < weights.length &&
      weights[tooLight] <= reading.weightKg + SAME_WEIGHT_KG
    );
  };
};

/**
 * A reading repeats a weigh-in with the same local day, a weight within 0.05 kg
 * and, if it has a time, the same minute. The same instant counts as well, since
 * a file in UTC gives other local times once the phone has changed zone.
 */
export const repeatTest = (
  known: Weighing[],
): ((reading: Weighing, hasTime: boolean) => boolean) => {
  const onSameDay = matcherBy(known, dayOf);
  const atSameTime = matcherBy(known, localMinute);
  const atSameInstant = matcherBy(known, utcMinute);
  return (reading, hasTime) =>
    hasTime
      ? atSameTime(reading) || atSameInstant(reading)
      : onSameDay(reading);
};
