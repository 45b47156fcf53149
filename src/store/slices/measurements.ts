import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {hasAnyMeasurement} from '../../rules/body/measurements';
import {upsert} from '../../rules/lists';
import type {MeasurementSet} from '../../rules/records/records';
import type {RootState} from '../rootReducer';

export const measurementsSaved =
  createAction<MeasurementSet>('measurements/saved');
export const measurementsDeleted = createAction<string>('measurements/deleted');

export const measurementsReducer: Reducer<MeasurementSet[]> = (
  sets = [],
  action,
) => {
  if (measurementsSaved.match(action)) {
    return upsert(sets, action.payload).filter(hasAnyMeasurement);
  }
  if (measurementsDeleted.match(action)) {
    return sets.filter(({id}) => id !== action.payload);
  }
  return sets;
};

/** Oldest first. */
export const selectMeasurements = createSelector(
  [(state: RootState) => state.measurements],
  sets => [...sets].sort((a, b) => a.date - b.date),
);
