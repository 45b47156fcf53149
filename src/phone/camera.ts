import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {Camera, ImagePick, PickedImage} from '../device/Camera';
import {isJpeg} from '../rules/photos/photos';
import {files} from './files';
import {pathOfUri} from './paths';

/** Our patch to the picker adds the date. */
type PatchedAsset = Asset & {dateTimeOriginal?: string | null};

const LONGEST_SIDE = 2048;

/** iOS decodes all the chosen photos at once, at full size. */
const MOST_AT_ONCE = 10;

const AS_PRIVATE_JPEG: OptionsCommon = {
  mediaType: 'photo',
  // Below 1 a photo is always encoded afresh, which drops its location.
  quality: 0.8,
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  assetRepresentationMode: 'compatible',
};

const unreadable = (): ImagePick => ({outcome: 'unreadable'});

const imageOf = async ({
  uri,
  width,
  height,
  dateTimeOriginal = null,
}: PatchedAsset): Promise<PickedImage | null> => {
  // A photo that the picker couldn't load comes back empty, or with a size of zero.
  if (!uri || !width || !height) {
    return null;
  }
  const path = pathOfUri(uri);
  // The picker's type labels can be wrong.
  return isJpeg(await files.readBase64(path, 0, 3))
    ? {path, width, height, exifDate: dateTimeOriginal}
    : null;
};

const pickOf = async (response: ImagePickerResponse): Promise<ImagePick> => {
  if (response.didCancel) {
    return {outcome: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {outcome: 'denied'};
  }
  if (response.errorCode === 'camera_unavailable') {
    return {outcome: 'no-camera'};
  }
  const {assets = []} = response;
  if (assets.length === 0) {
    return unreadable();
  }
  const results = await Promise.all(
    assets.map(asset => imageOf(asset).catch(() => null)),
  );
  const images = results.filter(image => image !== null);
  const unreadableCount = assets.length - images.length;
  return {outcome: 'picked', images, unreadableCount};
};

const takePhoto = async (): Promise<ImagePick> => {
  // On iOS the picker never reports a refusal. Android's camera is another app,
  // which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return {outcome: status === RESULTS.UNAVAILABLE ? 'no-camera' : 'denied'};
    }
  }
  return pickOf(
    await launchCamera({
      ...AS_PRIVATE_JPEG,
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    }),
  );
};

const pickFromLibrary = async (): Promise<ImagePick> =>
  pickOf(
    await launchImageLibrary({
      ...AS_PRIVATE_JPEG,
      selectionLimit: MOST_AT_ONCE,
    }),
  );

export const camera: Camera = {
  takePhoto: () => takePhoto().catch(unreadable),
  pickFromLibrary: () => pickFromLibrary().catch(unreadable),
};
