import {idsOf} from '../lists';
import type {Tombstone, WeighIn} from '../records/records';

export const tombstoneOf = (weighIn: WeighIn): Tombstone => ({
  id: weighIn.id,
  weightKg: weighIn.weightKg,
  takenAt: weighIn.takenAt,
  utcOffsetMinutes: weighIn.utcOffsetMinutes,
  source: weighIn.source,
  healthSampleId: weighIn.healthSampleId,
});

type Values = Pick<WeighIn, 'weightKg' | 'takenAt'>;

// A trip through another unit or a native date can change the last digits.
const ROUNDING_KG = 0.005;
const ROUNDING_MS = 1;

/** Whether the weight or the time differs. A note is not a correction. */
export const isCorrection = (old: Values, next: Values): boolean =>
  Math.abs(old.weightKg - next.weightKg) > ROUNDING_KG ||
  Math.abs(old.takenAt - next.takenAt) > ROUNDING_MS;

/** A test of whether the user has corrected or deleted the weigh-in with an id. */
export const changedByUser = (
  tombstones: Tombstone[],
): ((id: string) => boolean) => {
  const ids = new Set(idsOf(tombstones));
  return id => ids.has(id);
};
