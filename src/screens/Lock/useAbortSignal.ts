import {useEffect, useRef} from 'react';

/**
 * For dropping an answer that comes too late. Gives a way to get a signal that
 * aborts when the component goes, or when `cause` next changes.
 */
export const useAbortSignal = (cause?: unknown): (() => AbortSignal) => {
  const latest = useRef(new AbortController());
  useEffect(() => {
    const controller = new AbortController();
    latest.current = controller;
    return () => controller.abort();
  }, [cause]);
  return () => latest.current.signal;
};
