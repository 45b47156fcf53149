import {hasEntries} from '../rules/records/collections';
import type {Task} from '../store/createAppStore';
import {bestEffort} from './bestEffort';
import {reportLostPhoto} from './cameraMarker';
import {removePhotoFilesExcept, removeTemporaryFiles} from './files';
import {forgetSecret} from './locks/secret';

/** On iOS the keystore outlives an uninstall. */
const forgetSecretOfEarlierInstall =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files}}) => {
    if ((await files.list(files.vaultFolder)).length === 0) {
      await dispatch(forgetSecret());
    }
  };

/** Clears away whatever an interrupted job or an earlier install left behind. */
export const cleanUpAtLaunch =
  (): Task =>
  (dispatch, getState, {device: {files}}) => {
    const state = getState();
    bestEffort(
      dispatch(reportLostPhoto()).then(() => removeTemporaryFiles(files)),
    );
    // With no records to go by, a photo file might be all that is left, so it stays.
    if (hasEntries(state)) {
      bestEffort(removePhotoFilesExcept(files, state.photos));
    }
    if (state.session.data === 'fresh') {
      bestEffort(dispatch(forgetSecretOfEarlierInstall()));
    }
  };
