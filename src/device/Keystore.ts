/** One entry in the phone's secure keystore. A call that fails rejects. */
export type Keystore = {
  /** Null only when there is certainly no entry. */
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
  clear: () => Promise<void>;
};
