/** How a long task reports its progress, and learns that it was cancelled. */
export type Job = {
  signal: AbortSignal;
  /** Takes the share that is done, from 0 to 1. */
  onProgress: (share: number) => void;
  /** Waits while the screen that started the job is locked or in the background. */
  untilInFront: () => Promise<void>;
};

/** React Native's `AbortSignal` lacks the method of this name. */
export const throwIfAborted = (signal: AbortSignal): void => {
  if (signal.aborted) {
    throw new Error('The job was cancelled');
  }
};
