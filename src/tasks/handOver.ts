import type {Task} from '../store/createAppStore';
import {bestEffort} from './bestEffort';
import {scratchPath} from './files';
import {onTrip} from './locks/absence';

export type Destination = 'save' | 'share';

/** Adds a binary string to the end of a file. */
export type Append = (bytes: string) => Promise<void>;

type OutgoingFile = {
  name: string;
  mimeType: string;
  write: (append: Append) => Promise<void>;
};

/** Writes a file and gives it to the user. False if they cancel. */
export const handOver =
  (
    {name, mimeType, write}: OutgoingFile,
    destination: Destination,
  ): Task<Promise<boolean>> =>
  async (dispatch, _getState, {device: {documents, files}}) => {
    const path = scratchPath(files, name);
    let mayBeReadLater = false;
    try {
      await files.remove(path);
      await write(bytes => files.appendBase64(path, btoa(bytes)));
      // The app that it is shared with may read it late, so the next launch removes it.
      mayBeReadLater = destination === 'share';
      return await dispatch(
        onTrip(() => documents[destination](path, mimeType)),
      );
    } finally {
      if (!mayBeReadLater) {
        await bestEffort(files.remove(path));
      }
    }
  };
