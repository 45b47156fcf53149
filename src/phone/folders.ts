import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
} from 'react-native-fs';

export const RECORDS_FOLDER = `${DocumentDirectoryPath}/mmkv`;
export const VAULT_FOLDER = `${DocumentDirectoryPath}/vault`;

/** In the cache, since Android shares a private file from nowhere else. */
export const SCRATCH_FOLDER = `${CachesDirectoryPath}/scratch`;

/**
 * Makes the folder if need be, and keeps it out of iOS backups. On Android the
 * manifest does that for the whole app.
 */
export const makePrivateFolder = (folder: string): Promise<void> =>
  mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
