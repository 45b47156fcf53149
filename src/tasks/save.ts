import type {UnknownAction} from '@reduxjs/toolkit';
import {pickRecords, type Settings} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {recordsReplaced, saveFailed} from '../store/slices/session';
import {settingsChanged} from '../store/slices/settings';

/** A task that gives the task that undoes it, or null if it couldn't be saved. */
export type Undoable = Task<Task<unknown> | null>;

/**
 * Applies changes and writes them as one step. If the write fails they are
 * taken back and the user is told, so the screen never shows unsaved data.
 */
export const save =
  (...changes: UnknownAction[]): Task<boolean> =>
  (dispatch, getState, {recordStorage, flush}) => {
    const before = pickRecords(getState());
    changes.forEach(change => dispatch(change));
    flush();
    if (recordStorage.holds(getState())) {
      return true;
    }
    dispatch(recordsReplaced(before));
    dispatch(saveFailed());
    return false;
  };

export const saveSettings = (changes: Partial<Settings>): Task<boolean> =>
  save(settingsChanged(changes));
