import type {Files} from '../device/Files';
import {scratchPath} from './files';

// A marker is an empty file that tells the next launch what was under way.

export const setMarker = (files: Files, marker: string): Promise<void> =>
  files.appendBase64(scratchPath(files, marker), '');

export const clearMarker = (files: Files, marker: string): Promise<void> =>
  files.remove(scratchPath(files, marker));

export const hasMarker = async (
  files: Files,
  marker: string,
): Promise<boolean> =>
  (await files.list(files.scratchFolder)).some(({name}) => name === marker);
