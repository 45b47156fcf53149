export type Random = {
  uuid: () => string;
  /** Cryptographically random bytes. */
  bytes: (count: number) => Uint8Array;
};
