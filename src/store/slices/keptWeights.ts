import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {
  keepingReport,
  type KeepingReport,
} from '../../rules/keeping/keepingReport';
import {upsert} from '../../rules/lists';
import type {KeptWeight} from '../../rules/records/records';
import type {RootState} from '../rootReducer';
import {selectToday} from './session';
import {selectWeighIns} from './weighIns';

export const keptWeightSaved = createAction<KeptWeight>('keptWeights/saved');
export const keptWeightDeleted = createAction<string>('keptWeights/deleted');

export const keptWeightsReducer: Reducer<KeptWeight[]> = (
  keptWeights = [],
  action,
) => {
  if (keptWeightSaved.match(action)) {
    return upsert(keptWeights, action.payload);
  }
  if (keptWeightDeleted.match(action)) {
    return keptWeights.filter(({id}) => id !== action.payload);
  }
  return keptWeights;
};

export const selectKeptWeights = (state: RootState): KeptWeight[] =>
  state.keptWeights;

export const selectKeepingReports = createSelector(
  [selectKeptWeights, selectWeighIns, selectToday],
  (keptWeights, weighIns, today) =>
    keptWeights.map(kept => keepingReport(kept, weighIns, today)),
);

export const selectKeepingReport = (
  state: RootState,
  id: string | undefined,
): KeepingReport | undefined =>
  selectKeepingReports(state).find(({kept}) => kept.id === id);
