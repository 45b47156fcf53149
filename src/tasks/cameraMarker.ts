import type {ImagePick} from '../device/Camera';
import type {Device} from '../device/Device';
import type {Task} from '../store/createAppStore';
import {problemReported} from '../store/slices/session';
import {bestEffort} from './bestEffort';
import {clearMarker, hasMarker, setMarker} from './markers';

// Android can end the app while its camera is open, and the picker then drops
// the photo. The raw file may hold a location, so it is swept away, not adopted.

const MARKER = 'camera-open';

/** Leaves a file in place while the camera is open, for the next launch to find. */
export const takePhotoWithMarker = async ({
  camera,
  files,
}: Device): Promise<ImagePick> => {
  await bestEffort(setMarker(files, MARKER));
  const pick = await camera.takePhoto();
  await bestEffort(clearMarker(files, MARKER));
  return pick;
};

export const reportLostPhoto =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files}}) => {
    if (await hasMarker(files, MARKER)) {
      dispatch(
        problemReported({
          title: 'Your last photo wasn’t saved',
          message:
            'The phone closed Weighstone while the camera was open. Please take it again.',
        }),
      );
    }
  };
