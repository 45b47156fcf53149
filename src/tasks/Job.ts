/** How a long task reports its progress, and learns that it was cancelled. */
export type Job = {
  signal: AbortSignal;
  onProgress: (share: number) => void;
  /** Waits while the screen that started the job is locked or in the background. */
  untilInFront: () => Promise<void>;
};

/** Reports progress, from 0 to 1, and throws if the job has been cancelled. */
export const carryOn = (job: Job, share: number): void => {
  if (job.signal.aborted) {
    throw new Error('The job was cancelled');
  }
  job.onProgress(share);
};
