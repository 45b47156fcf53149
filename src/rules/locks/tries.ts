import {isCount, isInstant, isObject, orNull} from '../records/checks';
import type {Settings} from '../records/records';

export type Tries = Pick<Settings, 'failedAttempts' | 'lockoutUntil'>;

export const NO_WRONG_TRIES: Tries = {failedAttempts: 0, lockoutUntil: null};

const TRIES_BEFORE_WAIT = 5;
export const WAIT_SECONDS = 30;
const WAIT_MS = WAIT_SECONDS * 1000;

export const afterWrongTry = ({failedAttempts}: Tries, now: number): Tries =>
  failedAttempts + 1 < TRIES_BEFORE_WAIT
    ? {failedAttempts: failedAttempts + 1, lockoutUntil: null}
    : {failedAttempts: 0, lockoutUntil: now + WAIT_MS};

/** When the wait ends, if it is still on. Setting the clock back never stretches it. */
export const endOfWait = ({lockoutUntil}: Tries, now: number): number | null =>
  lockoutUntil !== null && lockoutUntil > now
    ? Math.min(lockoutUntil, now + WAIT_MS)
    : null;

/** Of two counts that disagree, the one with the later wait, or else with more tries. */
export const stricterOf = (a: Tries, b: Tries): Tries => {
  const lead =
    (a.lockoutUntil ?? 0) - (b.lockoutUntil ?? 0) ||
    a.failedAttempts - b.failedAttempts;
  return lead >= 0 ? a : b;
};

export const isTries = (value: unknown): value is Tries =>
  isObject(value) &&
  isCount(value.failedAttempts) &&
  orNull(isInstant)(value.lockoutUntil);
