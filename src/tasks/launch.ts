import {hasAnyLock} from '../rules/locks/lockChoices';
import {hasEntries} from '../rules/records/collections';
import type {Task} from '../store/createAppStore';
import {bestEffort} from './bestEffort';
import {reportLostPhoto} from './cameraMarker';
import {removePhotoFilesExcept, removeTemporaryFiles} from './files';
import {forgetSecret} from './locks/secret';
import {finishReset} from './recovery';

/** A keystore that failed leaves one behind, and on iOS so does an uninstall. */
const forgetUnusedSecret =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {files}}) => {
    const {session, settings} = getState();
    const isUnused =
      session.data === 'fresh'
        ? (await files.list(files.vaultFolder)).length === 0
        : session.data === 'loaded' && !hasAnyLock(settings);
    if (isUnused) {
      await dispatch(forgetSecret());
    }
  };

/** Some of them are markers, which tell what the last run left unfinished. */
const sweepTemporaryFiles =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files}}) => {
    await dispatch(reportLostPhoto());
    await dispatch(finishReset());
    await removeTemporaryFiles(files);
  };

/** Clears away whatever an interrupted job or an earlier install left behind. */
export const cleanUpAtLaunch =
  (): Task =>
  (dispatch, getState, {device: {files}}) => {
    const state = getState();
    bestEffort(dispatch(sweepTemporaryFiles()));
    // With no records to go by, a photo file might be all that is left, so it stays.
    if (hasEntries(state)) {
      bestEffort(removePhotoFilesExcept(files, state.photos));
    }
    bestEffort(dispatch(forgetUnusedSecret()));
  };
