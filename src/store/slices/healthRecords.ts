import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {OverruledSample} from '../../rules/records/records';

export const queuedForHealth = createAction<string>('healthQueue/queued');
export const sentToHealth = createAction<string>('healthQueue/sent');
export const healthQueueEmptied = createAction('healthQueue/emptied');
export const sampleOverruled = createAction<OverruledSample>(
  'overruledSamples/added',
);

export const healthQueueReducer: Reducer<string[]> = (ids = [], action) => {
  if (queuedForHealth.match(action) && !ids.includes(action.payload)) {
    return [...ids, action.payload];
  }
  if (sentToHealth.match(action)) {
    return ids.filter(id => id !== action.payload);
  }
  return healthQueueEmptied.match(action) ? [] : ids;
};

export const overruledSamplesReducer: Reducer<OverruledSample[]> = (
  samples = [],
  action,
) => (sampleOverruled.match(action) ? [...samples, action.payload] : samples);
