import {partitionPoint} from '../lists';
import type {WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';

/**
 * The order that weigh-ins are kept in, which every function here relies on.
 * The local day comes first, so that a flight can't split a day in two.
 */
export const compareWeighIns = (a: WeighIn, b: WeighIn): number =>
  dayOf(a) - dayOf(b) || a.takenAt - b.takenAt || a.enteredAt - b.enteredAt;

const countBefore = (weighIns: WeighIn[], day: Day): number =>
  partitionPoint(weighIns, weighIn => dayOf(weighIn) < day);

/** Both days are included. */
export const weighInsBetween = (
  weighIns: WeighIn[],
  first: Day,
  last: Day,
): WeighIn[] =>
  weighIns.slice(countBefore(weighIns, first), countBefore(weighIns, last + 1));

/** The latest weigh-in from `first` through `last`. */
export const latestBetween = (
  weighIns: WeighIn[],
  first: Day,
  last: Day,
): WeighIn | undefined => {
  const latest = weighIns[countBefore(weighIns, last + 1) - 1];
  return latest && dayOf(latest) >= first ? latest : undefined;
};

export const latestOn = (weighIns: WeighIn[], day: Day): WeighIn | undefined =>
  latestBetween(weighIns, day, day);

/** The latest weigh-in of the logged day nearest to `day`. Of two days as near, the earlier. */
export const nearestTo = (
  weighIns: WeighIn[],
  day: Day,
): WeighIn | undefined => {
  const next = countBefore(weighIns, day);
  const nearestDay = weighIns
    .slice(Math.max(0, next - 1), next + 1)
    .map(dayOf)
    .sort((a, b) => Math.abs(a - day) - Math.abs(b - day) || a - b)
    .at(0);
  return nearestDay === undefined ? undefined : latestOn(weighIns, nearestDay);
};

export const weighInBefore = (
  weighIns: WeighIn[],
  weighIn: WeighIn,
): WeighIn | undefined =>
  weighIns[
    weighIns.indexOf(weighIn, countBefore(weighIns, dayOf(weighIn))) - 1
  ];

/** A new list with `added`, in any order, put in their places. */
export const mergeWeighIns = (
  weighIns: WeighIn[],
  added: WeighIn[],
): WeighIn[] => {
  const merged: WeighIn[] = [];
  let copied = 0;
  for (const next of [...added].sort(compareWeighIns)) {
    const place = partitionPoint(
      weighIns,
      old => compareWeighIns(old, next) <= 0,
    );
    while (copied < place) {
      merged.push(weighIns[copied++]);
    }
    merged.push(next);
  }
  return merged.concat(weighIns.slice(copied));
};
