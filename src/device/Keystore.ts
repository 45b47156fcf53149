/** Wrong tries have an entry of their own, so that counting one can never damage the secret. */
export type KeystoreEntry = 'secret' | 'tries';

/** Text in the phone's secure keystore. A call that fails rejects. */
export type Keystore = {
  /** Null only when there is certainly no entry. */
  read: (entry: KeystoreEntry) => Promise<string | null>;
  write: (entry: KeystoreEntry, text: string) => Promise<void>;
  /** An entry that is already gone is no failure. */
  clear: (entry: KeystoreEntry) => Promise<void>;
};
