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
import {clearMarker, hasMarker, setMarker} from './markers';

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

/** Its file is there from just before a reset erases the records until the photos are gone too. */
const RESET_MARKER = 'reset-under-way';

/** Erases the photos of a reset, also of one that the last run didn't finish. */
export const finishReset =
  (): Task<Promise<void>> =>
  async (_dispatch, getState, {device: {files}}) => {
    const isUnderWay = await hasMarker(files, RESET_MARKER);
    const {session, photos} = getState();
    if (session.data === 'loaded' && isUnderWay) {
      await removePhotoFilesExcept(files, photos);
      await clearMarker(files, RESET_MARKER);
    }
  };

/** All or nothing: the records go first, in one step, and if they can't it throws. */
export const resetApp =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files, notifications, region}}) => {
    await removeTemporaryFiles(files);
    await setMarker(files, RESET_MARKER);
    dispatch(replaceRecords(emptyRecords(usualUnitIn(region.country))));
    dispatch(appWasReset());
    await Promise.all([
      dispatch(forgetSecret()),
      bestEffort(dispatch(finishReset())),
      bestEffort(notifications.dismissShown()),
    ]);
  };
