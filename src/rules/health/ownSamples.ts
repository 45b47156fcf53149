import {idsOf} from '../lists';
import type {Records, WeighIn} from '../records/records';
import {changedByUser, isCorrection} from '../weighIns/tombstones';
import {indexKnown, type KnownWeighIns} from '../weighIns/twins';

/** Those of our own samples that match nothing here, and weren't deleted here. */
export const missingHere = (
  own: WeighIn[],
  known: KnownWeighIns,
): WeighIn[] => {
  if (own.length === 0) {
    return [];
  }
  const ids = new Set(idsOf(known.tombstones.concat(known.weighIns)));
  const index = indexKnown(known);
  return own.filter(sample => !ids.has(sample.id) && !index.hasTwinOf(sample));
};

/**
 * Compares our own samples with the weigh-ins that they were written for, which
 * a restore may have set back. Gives the weigh-ins whose marks are out of date,
 * and the ids of those that the store must hear about again.
 */
export const auditOwnSamples = (
  own: WeighIn[],
  {weighIns, tombstones}: KnownWeighIns,
): {updated: WeighIn[]; outdatedIds: string[]} => {
  const rowsById = new Map(weighIns.map(row => [row.id, row]));
  const isChanged = changedByUser(tombstones);
  const updated: WeighIn[] = [];
  const outdatedIds: string[] = [];
  for (const sample of own) {
    const {id, healthSampleId} = sample;
    const row = rowsById.get(id);
    const isCurrent = row !== undefined && !isCorrection(sample, row);
    if (
      row &&
      (row.writtenToHealth !== isCurrent || row.healthSampleId === null)
    ) {
      updated.push({...row, healthSampleId, writtenToHealth: isCurrent});
    }
    if (row ? !isCurrent : isChanged(id)) {
      outdatedIds.push(id);
    }
  }
  return {updated, outdatedIds};
};

/** Queues the restored weigh-ins that this phone had yet to send, or has since changed in the health store. */
export const withUnsentQueued = (
  restored: Records,
  phone: Records,
): Records => {
  const onPhone = new Map(phone.weighIns.map(row => [row.id, row]));
  const wasChanged = changedByUser(phone.tombstones);
  const isUnsent = (row: WeighIn): boolean => {
    const current = onPhone.get(row.id);
    const differs = current ? isCorrection(row, current) : wasChanged(row.id);
    return (
      phone.healthQueue.includes(row.id) || (row.writtenToHealth && differs)
    );
  };
  return {
    ...restored,
    weighIns: restored.weighIns.map(row =>
      isUnsent(row) ? {...row, writtenToHealth: false} : row,
    ),
    healthQueue: idsOf(restored.weighIns.filter(isUnsent)),
  };
};
