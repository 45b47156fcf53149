import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {nextQuestion} from '../../rules/health/answers';
import type {HeldWeighIn} from '../../rules/records/records';
import {
  mergeWeighIns,
  removeWeighIns,
  updateWeighIns,
} from '../../rules/weighIns/weighIns';
import type {RootState} from '../rootReducer';
import {selectWeighIns, weighInsDeleted, weighInsUpdated} from './weighIns';

export const weighInsHeld = createAction<HeldWeighIn[]>('heldWeighIns/added');

export const heldWeighInsReducer: Reducer<HeldWeighIn[]> = (
  held = [],
  action,
) => {
  if (weighInsHeld.match(action)) {
    return mergeWeighIns(held, action.payload);
  }
  if (weighInsUpdated.match(action)) {
    return updateWeighIns(held, action.payload);
  }
  if (weighInsDeleted.match(action)) {
    return removeWeighIns(held, action.payload);
  }
  return held;
};

export const selectHeldWeighIns = (state: RootState): HeldWeighIn[] =>
  state.heldWeighIns;

export const selectScaleQuestion = createSelector(
  [selectWeighIns, selectHeldWeighIns],
  nextQuestion,
);
