import type {UnknownAction} from '@reduxjs/toolkit';
import type {Settings} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {recordsAfter} from '../store/rootReducer';
import {problemReported, recordsSaved} from '../store/slices/session';
import {settingsChanged} from '../store/slices/settings';
import {explainError} from './errors';

/** A task that tells whether it saved, and gives the task that takes it back. */
export type Undoable = Task<{isSaved: boolean; undo: Task<boolean>}>;

/** The disk comes first, so that the screen never shows unsaved data. */
const commit =
  (changes: UnknownAction[]): Task =>
  (dispatch, getState, {recordStorage}) => {
    const records = recordsAfter(getState(), changes);
    recordStorage.write(records);
    dispatch(recordsSaved(records));
  };

/** Stores changes as one step, and tells whether it did. If not, nothing changes and a toast says why. */
export const save =
  (...changes: UnknownAction[]): Task<boolean> =>
  dispatch => {
    try {
      dispatch(commit(changes));
      return true;
    } catch (error) {
      const message = `Nothing was changed. ${dispatch(explainError(error))}`;
      dispatch(problemReported({title: 'Could not save', message}));
      return false;
    }
  };

/**
 * For bookkeeping that the user didn't ask for. If the disk refuses it, it
 * holds in memory and goes out with the next save, and there is no toast.
 */
export const saveQuietly =
  (...changes: UnknownAction[]): Task =>
  dispatch => {
    try {
      dispatch(commit(changes));
    } catch {
      changes.forEach(change => dispatch(change));
    }
  };

export const saveSettings = (changes: Partial<Settings>): Task<boolean> =>
  save(settingsChanged(changes));
