import {createSelector} from '@reduxjs/toolkit';
import {seriesOfWeighIns, trendSeriesOf} from '../rules/chart/series';
import {selectWeighIns} from './selectors';

/** Its indexes are those of the weigh-ins. */
export const selectWeighInSeries = createSelector(
  [selectWeighIns],
  seriesOfWeighIns,
);

export const selectTrendSeries = createSelector(
  [selectWeighIns],
  trendSeriesOf,
);
