import type {UnknownAction} from '@reduxjs/toolkit';
import {sampleBehind} from '../../rules/health/samples';
import type {Records, WeighIn} from '../../rules/records/records';
import {
  queuedForHealth,
  sampleOverruled,
} from '../../store/slices/healthRecords';

/** False for one logged while writing was off, which is never sent. */
export const isSharedWithHealth = (
  weighIn: WeighIn,
  records: Records,
): boolean =>
  weighIn.source === 'manual' &&
  (weighIn.healthSampleId !== null || records.healthQueue.includes(weighIn.id));

export const enqueueHealthWrite = (
  weighIn: WeighIn,
  records: Records,
): UnknownAction[] =>
  weighIn.source === 'manual' && records.settings.healthWrite
    ? [queuedForHealth(weighIn.id)]
    : [];

/**
 * Keeps the next read from bringing a weigh-in back. That goes for one that was
 * written to the store too, since another app may have copied it.
 */
export const tombstoneWeighIn = (
  weighIn: WeighIn,
  records: Records,
): UnknownAction[] =>
  weighIn.source !== 'manual' || isSharedWithHealth(weighIn, records)
    ? [sampleOverruled(sampleBehind(weighIn))]
    : [];
