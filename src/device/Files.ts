export type FileEntry = {name: string; size: number};

/** The app's private files, by absolute path. A call that fails rejects: a write, with a `StorageError`. */
export type Files = {
  /** Holds the photos, outside the system's backups. */
  vaultFolder: string;
  /** Holds files on their way in or out. */
  scratchFolder: string;
  /** What an `Image` takes to show the file. */
  uriOf: (path: string) => string;
  /** A folder that doesn't exist yet is empty. */
  list: (folder: string) => Promise<FileEntry[]>;
  sizeOf: (path: string) => Promise<number>;
  /** The range, in bytes, must lie within the file. */
  readBase64: (path: string, start: number, length: number) => Promise<string>;
  /** Creates the file and its folder if need be. */
  appendBase64: (path: string, base64: string) => Promise<void>;
  /** Creates the folder if need be. Nothing may be at `to` yet. */
  move: (from: string, to: string) => Promise<void>;
  /** A file that is already gone is no failure. */
  remove: (path: string) => Promise<void>;
  /** Deletes the copies that the camera and the pickers leave in caches. */
  sweepPickerCopies: () => Promise<void>;
};
