export type InTurn = (job: () => Promise<void>) => Promise<void>;

/** Gives a function that runs jobs one at a time, in the order that they come. */
export const takeTurns = (): InTurn => {
  let last = Promise.resolve();
  return job => {
    last = last.then(job, job);
    return last;
  };
};
