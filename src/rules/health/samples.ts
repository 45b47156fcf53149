import type {WeighIn} from '../records/records';
import type {Zone} from '../time/days';
import {isValidWeight} from '../weights/weights';
import type {HealthSample} from './types';

/** The weigh-ins that usable samples stand for. Another app's has the sample's id until it is stored. */
export const weighInsOfSamples = (
  samples: HealthSample[],
  now: number,
  zone: Zone,
): WeighIn[] =>
  samples
    .filter(({weightKg, takenAt}) => isValidWeight(weightKg) && takenAt <= now)
    .map(sample => ({
      id: sample.weighInId ?? sample.id,
      weightKg: sample.weightKg,
      takenAt: sample.takenAt,
      utcOffsetMinutes: sample.utcOffsetMinutes ?? zone(sample.takenAt),
      source: sample.isOurs ? 'manual' : 'health',
      healthSampleId: sample.id,
      note: '',
      writtenToHealth: sample.isOurs,
      enteredAt: now,
    }));
