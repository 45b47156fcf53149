import type {PickedDocument} from '../device/Documents';
import type {Files} from '../device/Files';
import {UserFacingError} from '../rules/errors';
import type {Task} from '../store/createAppStore';
import {bestEffort} from './bestEffort';
import {withSystemUi} from './locks/autoLock';

/** `bytesAt` gives a binary string, which is shorter at the end of the file. */
export type OpenDocument = {
  size: number;
  bytesAt: (start: number, most: number) => Promise<string>;
};

export const pickDocument =
  (): Task<Promise<PickedDocument | null>> =>
  (dispatch, _getState, {device}) =>
    dispatch(withSystemUi(device.documents.pick));

const copyIn = (document: PickedDocument): Promise<string> =>
  document.copyIn().catch(() => {
    throw new UserFacingError(
      'It could not be copied. If it is on a cloud drive, download it first, and check that your phone has room.',
    );
  });

/** Reads a picked file through a temporary copy. `checkSize` throws to refuse it. */
export const readDocument = async <Result>(
  files: Files,
  document: PickedDocument,
  checkSize: (bytes: number) => void,
  read: (open: OpenDocument) => Promise<Result>,
): Promise<Result> => {
  // Not every provider tells the size beforehand.
  checkSize(document.size ?? 0);
  const path = await copyIn(document);
  try {
    const size = await files.sizeOf(path);
    checkSize(size);
    return await read({
      size,
      bytesAt: async (start, most) =>
        atob(await files.readBase64(path, start, Math.min(most, size - start))),
    });
  } finally {
    await bestEffort(files.remove(path));
  }
};
