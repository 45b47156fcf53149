import {DAY_MS} from '../time/days';
import {ALL_TIME, type HealthRead} from './types';

// A feed sends a sample once, so one that was passed over has to be asked for again.

/** Null if there are none. */
export const earliest = (instants: (number | null)[]): number | null =>
  instants.reduce(
    (first, instant) =>
      instant === null ? first : Math.min(first ?? instant, instant),
    null,
  );

/** Where a read must start to find any twin of a weigh-in. */
export const twinSearchStart = ({takenAt}: {takenAt: number}): number =>
  Math.max(ALL_TIME, takenAt - DAY_MS);

/** What is left to read again: a request that this read didn't cover, and samples dated in the future. */
export const rereadAfter = (
  {samples, completeFrom}: HealthRead,
  requested: number | null,
  now: number,
): number | null =>
  earliest([
    requested !== null && requested < completeFrom ? requested : null,
    ...samples
      .filter(({isOurs, takenAt}) => !isOurs && takenAt > now)
      .map(({takenAt}) => takenAt),
  ]);
