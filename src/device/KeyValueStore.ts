/** Text on the phone's disk. One key is written whole or not at all. Any call may throw. */
export type KeyValueStore = {
  /** Must succeed before any other call. Calling it again does no harm. */
  open: () => Promise<void>;
  keys: () => string[];
  read: (key: string) => string | undefined;
  write: (key: string, text: string) => void;
  remove: (key: string) => void;
  /** Rewrites the file, so that removed values are gone from the disk too. */
  compact: () => void;
};
