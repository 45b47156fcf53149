import {createSelector} from '@reduxjs/toolkit';
import {seriesOfReadings, seriesOfWeighIns} from '../rules/chart/series';
import {dailyReadings, trendLine} from '../rules/trend';
import {selectWeighIns} from './selectors';

/** Its indexes are those of the weigh-ins. */
export const selectWeighInSeries = createSelector(
  [selectWeighIns],
  seriesOfWeighIns,
);

export const selectTrendSeries = createSelector([selectWeighIns], weighIns =>
  seriesOfReadings(trendLine(dailyReadings(weighIns))),
);
