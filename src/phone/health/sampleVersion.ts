let lastVersion = 0;

/**
 * Both health stores replace a sample only with one of a higher version. The
 * time keeps it rising from one launch to the next.
 */
export const nextSampleVersion = (): number => {
  lastVersion = Math.max(Date.now(), lastVersion + 1);
  return lastVersion;
};
