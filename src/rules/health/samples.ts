import type {OverruledSample, WeighIn} from '../records/records';
import {minuteOf, type Zone} from '../time/days';
import {repeatTest} from '../weighIns/repeats';
import {isValidWeight} from '../weights/weights';
import type {HealthSample} from './types';

/** Stores convert between units, which can change a weight's last digits. */
const SAME_WEIGHT_KG = 0.005;

/** What a sample is known by, even on a new phone where its id has changed. */
export const sampleBehind = (weighIn: WeighIn): OverruledSample => ({
  id: weighIn.healthSampleId ?? weighIn.id,
  takenAt: weighIn.takenAt,
  weightKg: weighIn.weightKg,
});

/** The samples that should become weigh-ins. */
export const unseenSamples = (
  samples: HealthSample[],
  weighIns: WeighIn[],
  overruled: OverruledSample[],
  now: number,
): HealthSample[] => {
  const ids = new Set<string>();
  const weightsAt = new Map<number, number[]>();
  const remember = ({id, takenAt, weightKg}: OverruledSample): void => {
    ids.add(id);
    weightsAt.set(takenAt, (weightsAt.get(takenAt) ?? []).concat(weightKg));
  };
  const isSeen = ({id, takenAt, weightKg}: HealthSample): boolean =>
    ids.has(id) ||
    (weightsAt.get(takenAt) ?? []).some(
      kg => Math.abs(kg - weightKg) < SAME_WEIGHT_KG,
    );

  weighIns.map(sampleBehind).concat(overruled).forEach(remember);

  const unseen: HealthSample[] = [];
  for (const sample of samples) {
    const isUsable = isValidWeight(sample.weightKg) && sample.takenAt <= now;
    if (isUsable && !sample.isOurs && !isSeen(sample)) {
      unseen.push(sample);
      remember(sample);
    }
  }
  return unseen;
};

export const weighInOfSample = (
  sample: HealthSample,
  id: string,
  now: number,
  zone: Zone,
): WeighIn => ({
  id,
  weightKg: sample.weightKg,
  takenAt: sample.takenAt,
  utcOffsetMinutes: sample.utcOffsetMinutes ?? zone(sample.takenAt),
  source: 'health',
  healthSampleId: sample.id,
  note: '',
  writtenToHealth: false,
  enteredAt: now,
});

/**
 * A file gives a reading only to the minute or the day, so an imported one is
 * matched as loosely as an import would match it, even after it is deleted.
 */
export const withoutImportedTwins = (
  arrivals: WeighIn[],
  weighIns: WeighIn[],
  overruled: OverruledSample[],
): WeighIn[] => {
  if (arrivals.length === 0) {
    return arrivals;
  }
  const imported = weighIns.filter(({source}) => source === 'import');
  const removed = overruled.map(sample => ({...sample, utcOffsetMinutes: 0}));
  const repeatsTimed = repeatTest([...imported, ...removed]);
  const repeatsDated = repeatTest(
    imported.filter(weighIn => minuteOf(weighIn) === 0),
  );
  return arrivals.filter(
    arrival => !repeatsTimed(arrival, true) && !repeatsDated(arrival, false),
  );
};
