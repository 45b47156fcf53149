import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Documents, PickedDocument} from '../device/Documents';
import {files} from './files';
import {fileNameOf, pathOfUri, uriOfPath} from './paths';

const nullIfCancelled = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};

const makeEmptyFile = async (): Promise<string> => {
  const path = `${files.scratchFolder}/empty-document`;
  await files.appendBase64(path, '');
  return path;
};

const copyIn = async ({uri, size}: DocumentPickerResponse): Promise<string> => {
  const [copy] = await keepLocalCopy({
    // Not the document's own name: on Android, fs misreads a # or % in a path.
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return pathOfUri(copy.localUri);
  }
  // Android counts a copy of no bytes as a failure.
  if (size === 0) {
    return makeEmptyFile();
  }
  throw new Error(copy.copyError);
};

const pickDocument = async (): Promise<PickedDocument | null> => {
  const picked = await pick({
    // In 'open' mode, iOS would move the user's own file into the cache.
    mode: 'import',
    // Providers label JSON and CSV too unreliably to filter by type.
    type: [types.allFiles],
  }).catch(nullIfCancelled);
  if (!picked) {
    return null;
  }
  const [file] = picked;
  return {
    name: file.name ?? 'Unnamed file',
    size: file.size ?? null,
    copyIn: () => copyIn(file),
  };
};

const save = async (path: string, mimeType: string): Promise<boolean> => {
  const saved = await saveDocuments({
    sourceUris: [uriOfPath(path)],
    fileName: fileNameOf(path),
    mimeType,
    copy: true,
  }).catch(nullIfCancelled);
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return saved !== null;
};

const share = async (path: string, mimeType: string): Promise<boolean> => {
  const {success} = await Share.open({
    url: uriOfPath(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success;
};

export const documents: Documents = {
  sheetsStayAboveApp: Platform.OS === 'ios',
  pick: pickDocument,
  save,
  share,
};
