import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {seriesOfWeighIns, trendSeriesOf} from '../../rules/chart/series';
import type {WeighIn} from '../../rules/records/records';
import {compareWeighIns, mergeWeighIns} from '../../rules/weighIns/weighIns';
import type {RootState} from '../rootReducer';

export const weighInsAdded = createAction<WeighIn[]>('weighIns/added');
export const weighInEdited = createAction<WeighIn>('weighIns/edited');
export const weighInsDeleted = createAction<string[]>('weighIns/deleted');

const without = (weighIns: WeighIn[], ids: string[]): WeighIn[] => {
  const unwanted = new Set(ids);
  return weighIns.filter(({id}) => !unwanted.has(id));
};

/** A weigh-in whose time is unchanged keeps its place among any that share that time. */
const withEdited = (weighIns: WeighIn[], edited: WeighIn): WeighIn[] => {
  const old = weighIns.find(({id}) => id === edited.id);
  return old && compareWeighIns(old, edited) === 0
    ? weighIns.map(weighIn => (weighIn === old ? edited : weighIn))
    : mergeWeighIns(without(weighIns, [edited.id]), [edited]);
};

// The collections have plain reducers rather than slices, since immer would
// walk and freeze ten years of rows to change one.
export const weighInsReducer: Reducer<WeighIn[]> = (weighIns = [], action) => {
  if (weighInsAdded.match(action)) {
    return mergeWeighIns(weighIns, action.payload);
  }
  if (weighInEdited.match(action)) {
    return withEdited(weighIns, action.payload);
  }
  if (weighInsDeleted.match(action)) {
    return without(weighIns, action.payload);
  }
  return weighIns;
};

export const selectWeighIns = (state: RootState): WeighIn[] => state.weighIns;

export const selectWeighIn = (
  state: RootState,
  weighInId: string | undefined,
): WeighIn | undefined =>
  weighInId ? state.weighIns.find(({id}) => id === weighInId) : undefined;

/** Its indexes are those of the weigh-ins. */
export const selectWeighInSeries = createSelector(
  [selectWeighIns],
  seriesOfWeighIns,
);

export const selectTrendSeries = createSelector(
  [selectWeighIns],
  trendSeriesOf,
);
