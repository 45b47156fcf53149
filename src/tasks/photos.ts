import type {ImagePick, PickedImage, PickedImages} from '../device/Camera';
import {momentNow} from '../device/Clock';
import type {Device} from '../device/Device';
import {momentOfExif, NO_DATE, redated} from '../rules/photos/photoDates';
import {photoFileName} from '../rules/photos/photos';
import type {Photo} from '../rules/records/records';
import {dayOf, type Day} from '../rules/time/days';
import type {Task} from '../store/createAppStore';
import {photoDeleted, photosSaved} from '../store/slices/photos';
import {bestEffort} from './bestEffort';
import {takePhotoWithMarker} from './cameraMarker';
import {explainError} from './errors';
import {vaultPath} from './files';
import {withSystemUi} from './locks/autoLock';
import {save} from './save';

export type PhotoSource = 'camera' | 'library';

export type PhotosAdded = {
  outcome: 'added';
  photos: Photo[];
  unreadableCount: number;
};

type NothingAdded =
  | {outcome: Exclude<ImagePick['outcome'], 'picked'>}
  | {outcome: 'not-saved'; count: number; reason: string};

/** They share one `enteredAt`, by which a batch with no date is told from another. */
const newPhotos = (
  images: PickedImage[],
  source: PhotoSource,
  {clock, random}: Device,
): Photo[] => {
  const now = momentNow(clock);
  return images.map(({width, height, exifDate}) => {
    const id = random.uuid();
    const moment =
      source === 'camera'
        ? now
        : (momentOfExif(exifDate, dayOf(now), clock.zone) ?? NO_DATE);
    return {
      id,
      filePath: photoFileName(id),
      ...moment,
      weighInId: null,
      width,
      height,
      enteredAt: now.takenAt,
    };
  });
};

/** Gives the reason if it fails. The files come first, so that no record ever lacks one. */
const saveWithFiles =
  (photos: Photo[], images: PickedImage[]): Task<Promise<string | null>> =>
  async (dispatch, getState, {device: {files}}) => {
    try {
      for (const [index, photo] of photos.entries()) {
        await files.move(images[index].path, vaultPath(files, photo));
      }
    } catch (error) {
      return dispatch(explainError(error));
    }
    // The toast of a failed save may come and go behind the photo lock, so its reason is passed on too.
    return dispatch(save(photosSaved(photos)))
      ? null
      : (getState().session.problem?.message ?? '');
  };

/** Keeps all of them or none, so that a second try makes no doubles. */
const keep =
  (
    {images, unreadableCount}: PickedImages,
    source: PhotoSource,
  ): Task<Promise<PhotosAdded | NothingAdded>> =>
  async (dispatch, _getState, {device}) => {
    const {files} = device;
    const photos = newPhotos(images, source, device);
    const reason = await dispatch(saveWithFiles(photos, images));
    if (reason === null) {
      return {outcome: 'added', photos, unreadableCount};
    }
    await bestEffort(
      Promise.all(photos.map(photo => files.remove(vaultPath(files, photo)))),
    );
    return {outcome: 'not-saved', count: photos.length, reason};
  };

export const addPhotos =
  (source: PhotoSource): Task<Promise<PhotosAdded | NothingAdded>> =>
  async (dispatch, _getState, {device}) => {
    const {camera, files} = device;
    const open =
      source === 'camera'
        ? () => takePhotoWithMarker(device)
        : camera.pickFromLibrary;
    const pick = await dispatch(withSystemUi(open));
    const result =
      pick.outcome === 'picked' ? await dispatch(keep(pick, source)) : pick;
    await bestEffort(files.sweepPickerCopies());
    return result;
  };

export const redatePhotos =
  (photos: Photo[], day: Day): Task<boolean> =>
  (dispatch, _getState, {device: {clock}}) =>
    dispatch(
      save(photosSaved(photos.map(photo => redated(photo, day, clock.zone)))),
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
