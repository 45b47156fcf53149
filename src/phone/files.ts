import {
  appendFile,
  CachesDirectoryPath,
  exists,
  moveFile,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  type ReadDirItem,
} from 'react-native-fs';
import type {FileEntry, Files} from '../device/Files';
import {StorageError} from '../rules/errors';
import {makePrivateFolder, SCRATCH_FOLDER, VAULT_FOLDER} from './folders';
import {folderOf, uriOfPath} from './paths';

const PICKER_COPIES = [
  // The image picker on Android, full-size originals included.
  {folder: CachesDirectoryPath, name: /^rn_image_picker_lib_temp_/},
  // The image picker on iOS, which names each file with a UUID.
  {folder: TemporaryDirectoryPath, name: /^[\dA-F-]{36}\.(jpg|png|gif)$/},
  // Where iOS puts a document as soon as it is picked.
  {folder: TemporaryDirectoryPath, name: /-Inbox$/},
  // The document picker's local copies, each in a folder named with a UUID.
  {folder: CachesDirectoryPath, name: /^[\da-f-]{36}$/i},
];

const itemsIn = async (folder: string): Promise<ReadDirItem[]> =>
  (await exists(folder)) ? readDir(folder) : [];

const list = async (folder: string): Promise<FileEntry[]> =>
  (await itemsIn(folder)).map(({name, size}) => ({name, size: Number(size)}));

const readBase64 = async (
  path: string,
  start: number,
  length: number,
): Promise<string> =>
  // iOS takes a length of zero to mean the rest of the file.
  length === 0 ? '' : read(path, length, start, 'base64');

const writeInFolderOf = async (
  path: string,
  write: () => Promise<void>,
): Promise<void> => {
  try {
    await makePrivateFolder(folderOf(path));
    await write();
  } catch (cause) {
    throw new StorageError(cause);
  }
};

const appendBase64 = (path: string, base64: string): Promise<void> =>
  writeInFolderOf(path, () => appendFile(path, base64, 'base64'));

const move = async (from: string, to: string): Promise<void> => {
  // iOS would refuse by itself, but Android would overwrite.
  if (await exists(to)) {
    throw new Error(`There is already a file at ${to}.`);
  }
  await writeInFolderOf(to, () => moveFile(from, to));
};

const remove = async (path: string): Promise<void> => {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
};

const sweepPickerCopies = async (): Promise<void> => {
  const copies = await Promise.all(
    PICKER_COPIES.map(async ({folder, name}) =>
      (await itemsIn(folder)).filter(item => name.test(item.name)),
    ),
  );
  await Promise.all(copies.flat().map(copy => remove(copy.path)));
};

export const files: Files = {
  vaultFolder: VAULT_FOLDER,
  scratchFolder: SCRATCH_FOLDER,
  uriOf: uriOfPath,
  list,
  sizeOf: async path => Number((await stat(path)).size),
  readBase64,
  appendBase64,
  move,
  remove,
  sweepPickerCopies,
};
