import type {Clock} from '../device/Clock';
import type {Unsubscribe} from '../device/Unsubscribe';
import {MINUTE_MS} from '../rules/time/days';
import {phoneZone} from './phoneZone';

const untilNextMinute = (): number => MINUTE_MS - (Date.now() % MINUTE_MS);

/** Each wait is measured afresh, since an interval drifts while the app sleeps. */
const onMinute = (listener: () => void): Unsubscribe => {
  const tick = (): void => {
    timer = setTimeout(tick, untilNextMinute());
    listener();
  };
  let timer = setTimeout(tick, untilNextMinute());
  return () => clearTimeout(timer);
};

export const clock: Clock = {now: () => Date.now(), zone: phoneZone, onMinute};
