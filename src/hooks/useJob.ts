import {useCallback, useEffect, useRef, useState} from 'react';
import {useAppDispatch} from '../store/hooks';
import {explainError} from '../tasks/errors';
import type {Job} from '../tasks/Job';
import {useUntilInFront} from './useUntilInFront';

export type JobRunner = {
  /** Null while nothing is running. */
  percent: number | null;
  /** Why the last job failed. */
  problem: string | null;
  /** Starts a job, and cancels the one before it. */
  run: (work: (job: Job) => Promise<void>) => Promise<void>;
  /** Starts a job unless one is under way, so that a second tap does nothing. */
  runIfIdle: (work: (job: Job) => Promise<void>) => Promise<void>;
  cancel: () => void;
};

/** Runs a screen's long job, which is cancelled if the screen closes. */
export const useJob = (): JobRunner => {
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  const untilInFront = useUntilInFront();

  const cancel = useCallback(() => {
    running.current?.abort();
    running.current = null;
    setPercent(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<JobRunner['run']>(
    async work => {
      const controller = new AbortController();
      const {signal} = controller;
      running.current?.abort();
      running.current = controller;
      setProblem(null);
      try {
        await work({
          signal,
          untilInFront,
          onProgress: share => {
            if (!signal.aborted) {
              setPercent(Math.floor(share * 100));
            }
          },
        });
      } catch (error) {
        if (!signal.aborted) {
          setProblem(dispatch(explainError(error)));
        }
      }
      if (running.current === controller) {
        running.current = null;
        setPercent(null);
      }
    },
    [dispatch, untilInFront],
  );

  const runIfIdle = useCallback<JobRunner['runIfIdle']>(
    async work => {
      if (!running.current) {
        await run(work);
      }
    },
    [run],
  );

  return {percent, problem, run, runIfIdle, cancel};
};
