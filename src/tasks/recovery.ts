import {emptyRecords} from '../rules/records/collections';
import type {Records} from '../rules/records/records';
import {usualUnitIn} from '../rules/weights/weights';
import type {Task} from '../store/createAppStore';
import {
  appWasReset,
  dataRecovered,
  recordsLoaded,
} from '../store/slices/session';
import {bestEffort} from './bestEffort';
import {removePhotoFilesExcept, removeTemporaryFiles} from './files';
import {forgetSecret} from './locks/secret';

/** Tries again to read data that was unreadable at launch. */
export const readDataAgain =
  (): Task<Promise<boolean>> =>
  async (dispatch, _getState, {recordStorage}) => {
    try {
      dispatch(recordsLoaded((await recordStorage.read()) ?? {}));
      dispatch(dataRecovered());
      return true;
    } catch {
      return false;
    }
  };

/** Swaps every record in one step, even over unreadable ones. If the write fails it throws, and the old ones stay. */
export const replaceRecords =
  (records: Records): Task =>
  (dispatch, _getState, {recordStorage}) => {
    recordStorage.overwrite(records);
    dispatch(recordsLoaded(records));
    dispatch(dataRecovered());
  };

/** The lock goes last, so a reset that is cut short leaves nothing unguarded. */
export const resetApp =
  (): Task<Promise<boolean>> =>
  async (dispatch, _getState, {device: {files, notifications, region}}) => {
    try {
      await removeTemporaryFiles(files);
      await removePhotoFilesExcept(files, []);
      dispatch(replaceRecords(emptyRecords(usualUnitIn(region.country))));
    } catch {
      return false;
    }
    dispatch(appWasReset());
    await dispatch(forgetSecret());
    await bestEffort(notifications.dismissShown());
    return true;
  };
