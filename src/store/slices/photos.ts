import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {Photo} from '../../rules/records/records';
import type {RootState} from '../rootReducer';

export const photoSaved = createAction<Photo>('photos/saved');
export const photoDeleted = createAction<string>('photos/deleted');

export const photosReducer: Reducer<Photo[]> = (photos = [], action) => {
  if (photoSaved.match(action)) {
    const saved = action.payload;
    return [...photos.filter(({id}) => id !== saved.id), saved];
  }
  if (photoDeleted.match(action)) {
    return photos.filter(({id}) => id !== action.payload);
  }
  return photos;
};

export const selectPhotos = (state: RootState): Photo[] => state.photos;
