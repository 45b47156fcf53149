import {momentAt, type Moment, type Zone} from '../rules/time/days';
import type {Unsubscribe} from './Unsubscribe';

export type Clock = {
  /** Milliseconds since 1970. The user can set it forward or back. */
  now: () => number;
  zone: Zone;
  /** Calls the listener as each minute begins. */
  onMinute: (listener: () => void) => Unsubscribe;
};

export const momentNow = (clock: Clock): Moment =>
  momentAt(clock.now(), clock.zone);
