export type SerialQueue = <Result>(
  job: () => Promise<Result>,
) => Promise<Result>;

/** Gives a function that runs jobs one at a time, in the order that they come. */
export const createSerialQueue = (): SerialQueue => {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
};
