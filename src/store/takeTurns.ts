export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs jobs one at a time, in the order that they come. */
export const takeTurns = (): InTurn => {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const turn = last.then(job, job);
    last = turn;
    return turn;
  };
};
