import type {ImagePick, PickedImage} from '../device/Camera';
import {momentNow} from '../device/Clock';
import {photoFileName} from '../rules/photos/photos';
import type {Photo} from '../rules/records/records';
import {DAY_MS, dayOf, type Day} from '../rules/time/days';
import type {Task} from '../store/createAppStore';
import {photoDeleted, photoSaved} from '../store/slices/photos';
import {bestEffort} from './bestEffort';
import {takePhotoWithMarker} from './cameraMarker';
import {vaultPath} from './files';
import {withSystemUi} from './locks/autoLock';
import {save} from './save';

export type PhotoSource = 'camera' | 'library';

export type PhotosAdded = {
  count: number;
  outcome: ImagePick['outcome'] | 'not-saved';
};

/** The file comes first, so that no record ever lacks one. */
const keep =
  ({path, width, height}: PickedImage): Task<Promise<boolean>> =>
  async (dispatch, _getState, {device: {clock, files, random}}) => {
    const id = random.uuid();
    const filePath = photoFileName(id);
    const photo = {
      id,
      filePath,
      ...momentNow(clock),
      weighInId: null,
      width,
      height,
      enteredAt: clock.now(),
    };
    const isKept = await files.move(path, vaultPath(files, photo)).then(
      () => dispatch(save(photoSaved(photo))),
      () => false,
    );
    if (!isKept) {
      await bestEffort(files.remove(vaultPath(files, photo)));
    }
    return isKept;
  };

export const addPhotos =
  (source: PhotoSource): Task<Promise<PhotosAdded>> =>
  async (dispatch, _getState, {device}) => {
    const {camera, files} = device;
    const open =
      source === 'camera'
        ? () => takePhotoWithMarker(device)
        : camera.pickFromLibrary;
    const pick = await dispatch(withSystemUi(open));
    const images = pick.outcome === 'picked' ? pick.images : [];
    let count = 0;
    while (count < images.length && (await dispatch(keep(images[count])))) {
      count++;
    }
    await bestEffort(files.sweepPickerCopies());
    return {count, outcome: count < images.length ? 'not-saved' : pick.outcome};
  };

export const redatePhoto = (photo: Photo, day: Day): Task<boolean> =>
  save(
    photoSaved({
      ...photo,
      takenAt: photo.takenAt + (day - dayOf(photo)) * DAY_MS,
    }),
  );

export const deletePhoto =
  (photo: Photo): Task<boolean> =>
  (dispatch, _getState, {device: {files}}) => {
    const isDeleted = dispatch(save(photoDeleted(photo.id)));
    if (isDeleted) {
      // If this fails, the next launch removes the file.
      bestEffort(files.remove(vaultPath(files, photo)));
    }
    return isDeleted;
  };
