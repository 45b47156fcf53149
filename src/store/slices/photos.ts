import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {measurementsOf} from '../../rules/body/measurements';
import {upsert} from '../../rules/lists';
import {oldestFirst} from '../../rules/photos/photos';
import type {Photo} from '../../rules/records/records';
import type {RootState} from '../rootReducer';
import {selectMeasurements} from './measurements';

export const photosSaved = createAction<Photo[]>('photos/saved');
export const photoDeleted = createAction<string>('photos/deleted');

export const photosReducer: Reducer<Photo[]> = (photos = [], action) => {
  if (photosSaved.match(action)) {
    return action.payload.reduce(upsert, photos);
  }
  if (photoDeleted.match(action)) {
    return photos.filter(({id}) => id !== action.payload);
  }
  return photos;
};

/** Oldest first. */
export const selectPhotos = createSelector(
  [(state: RootState) => state.photos],
  oldestFirst,
);

/** The one measurement that is shown with photos. */
export const selectWaists = createSelector([selectMeasurements], sets =>
  measurementsOf(sets, 'waistCm'),
);

export const selectHasWaists = (state: RootState): boolean =>
  selectWaists(state).length > 0;
