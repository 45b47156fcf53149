import {measurementsCsv} from '../rules/body/measurements';
import type {MeasurementSet} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {
  measurementsDeleted,
  measurementsSaved,
  selectMeasurements,
} from '../store/slices/measurements';
import {exportCsv} from './exportCsv';
import type {Destination} from './exportFile';
import type {Job} from './Job';
import {save, type Undoable} from './save';

/** A set with nothing left in it is deleted. */
export const saveMeasurements =
  (set: MeasurementSet): Undoable =>
  (dispatch, getState) => {
    const old = getState().measurements.find(({id}) => id === set.id);
    return {
      isSaved: dispatch(save(measurementsSaved(set))),
      undo: save(old ? measurementsSaved(old) : measurementsDeleted(set.id)),
    };
  };

export const exportMeasurements =
  (destination: Destination, job: Job): Task<Promise<boolean>> =>
  (dispatch, getState) => {
    const state = getState();
    const text = measurementsCsv(
      selectMeasurements(state),
      state.settings.defaultUnit,
    );
    return dispatch(exportCsv('measurements', text, destination, job));
  };
