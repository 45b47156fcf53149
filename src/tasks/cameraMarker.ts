import type {ImagePick} from '../device/Camera';
import type {Device} from '../device/Device';
import type {Task} from '../store/createAppStore';
import {problemReported} from '../store/slices/session';
import {bestEffort} from './bestEffort';
import {scratchPath} from './files';

// Android can end the app while its camera is open, and the picker then drops
// the photo. The raw file may hold a location, so it is swept away, not adopted.

const MARKER = 'camera-open';

/** Leaves a file in place while the camera is open, for the next launch to find. */
export const takePhotoWithMarker = async ({
  camera,
  files,
}: Device): Promise<ImagePick> => {
  const path = scratchPath(files, MARKER);
  await bestEffort(files.appendBase64(path, ''));
  const pick = await camera.takePhoto();
  await bestEffort(files.remove(path));
  return pick;
};

export const reportLostPhoto =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files}}) => {
    const entries = await files.list(files.scratchFolder);
    if (entries.some(({name}) => name === MARKER)) {
      dispatch(
        problemReported({
          title: 'Your last photo wasn’t saved',
          message:
            'The phone closed Weighstone while the camera was open. Please take it again.',
        }),
      );
    }
  };
