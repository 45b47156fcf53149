import {useCallback, useEffect, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

export type Glide = {
  start: (sharesPerSecond: number) => void;
  stop: () => void;
};

/** The share of its speed that a glide keeps each millisecond, close to a list's. */
const DECELERATION = 0.997;
const SLOWEST_SHARES_PER_SECOND = 0.05;

/**
 * Carries a drag on after the finger lifts. It runs on the JavaScript thread,
 * where the chart is drawn, so that frames can't queue up behind a slow one.
 */
export const useGlide = (
  shift: (share: number) => void,
  onRest: () => void,
): Glide => {
  const isMotionReduced = useReducedMotion();
  const frame = useRef(0);
  const stop = useCallback(() => cancelAnimationFrame(frame.current), []);
  useEffect(() => stop, [stop]);

  const glide = (speed: number, lastTime?: number): void => {
    if (Math.abs(speed) < SLOWEST_SHARES_PER_SECOND || isMotionReduced) {
      onRest();
      return;
    }
    frame.current = requestAnimationFrame(time => {
      const elapsedMs = time - (lastTime ?? time);
      shift((speed * elapsedMs) / 1000);
      glide(speed * DECELERATION ** elapsedMs, time);
    });
  };

  return {start: speed => glide(speed), stop};
};
