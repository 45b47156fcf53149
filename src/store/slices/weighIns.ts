import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import type {WeighIn} from '../../rules/records/records';
import {
  mergeWeighIns,
  placeWeighIn,
  removeWeighIns,
  updateWeighIns,
} from '../../rules/weighIns/weighIns';
import type {RootState} from '../rootReducer';

export const weighInsAdded = createAction<WeighIn[]>('weighIns/added');
export const weighInPlaced = createAction<{weighIn: WeighIn; rank: number}>(
  'weighIns/placed',
);
// These two reach held weigh-ins as well.
export const weighInsUpdated = createAction<WeighIn[]>('weighIns/updated');
export const weighInsDeleted = createAction<string[]>('weighIns/deleted');

// The collections have plain reducers rather than slices, since immer would
// walk and freeze ten years of rows to change one.
export const weighInsReducer: Reducer<WeighIn[]> = (weighIns = [], action) => {
  if (weighInsAdded.match(action)) {
    return mergeWeighIns(weighIns, action.payload);
  }
  if (weighInPlaced.match(action)) {
    return placeWeighIn(weighIns, action.payload.weighIn, action.payload.rank);
  }
  if (weighInsUpdated.match(action)) {
    return updateWeighIns(weighIns, action.payload);
  }
  if (weighInsDeleted.match(action)) {
    return removeWeighIns(weighIns, action.payload);
  }
  return weighIns;
};

export const selectWeighIns = (state: RootState): WeighIn[] => state.weighIns;

export const selectWeighIn = (
  state: RootState,
  weighInId: string | undefined,
): WeighIn | undefined =>
  weighInId ? state.weighIns.find(({id}) => id === weighInId) : undefined;

/** Those that count and those that are held, in order. Only History shows both. */
export const selectListedWeighIns = createSelector(
  [selectWeighIns, (state: RootState) => state.heldWeighIns],
  mergeWeighIns,
);
