import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import type {Tombstone} from '../../rules/records/records';
import type {KnownWeighIns} from '../../rules/weighIns/twins';
import type {RootState} from '../rootReducer';
import {selectHeldWeighIns} from './heldWeighIns';
import {selectWeighIns} from './weighIns';

export const tombstonesAdded = createAction<Tombstone[]>('tombstones/added');
export const tombstonesRemoved =
  createAction<Tombstone[]>('tombstones/removed');

export const tombstonesReducer: Reducer<Tombstone[]> = (
  tombstones = [],
  action,
) => {
  if (tombstonesAdded.match(action) && action.payload.length > 0) {
    return tombstones.concat(action.payload);
  }
  if (tombstonesRemoved.match(action) && action.payload.length > 0) {
    return tombstones.filter(tombstone => !action.payload.includes(tombstone));
  }
  return tombstones;
};

export const selectTombstones = (state: RootState): Tombstone[] =>
  state.tombstones;

/** What an arrival from Health or a file is checked against for twins. */
export const selectKnownWeighIns = createSelector(
  [selectWeighIns, selectHeldWeighIns, selectTombstones],
  (weighIns, heldWeighIns, tombstones): KnownWeighIns => ({
    weighIns,
    heldWeighIns,
    tombstones,
  }),
);
