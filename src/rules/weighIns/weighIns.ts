import {idsOf, mapIfChanged, partitionPoint} from '../lists';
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

// A change that alters nothing gives back the same list, so that it isn't written again.

/** The list with `added`, in any order, put in their places. */
export const mergeWeighIns = <Row extends WeighIn>(
  weighIns: Row[],
  added: Row[],
): Row[] => {
  if (added.length === 0) {
    return weighIns;
  }
  const merged: Row[] = [];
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

export const removeWeighIns = <Row extends WeighIn>(
  weighIns: Row[],
  ids: string[],
): Row[] => {
  const unwanted = new Set(ids);
  const kept = weighIns.filter(({id}) => !unwanted.has(id));
  return kept.length === weighIns.length ? weighIns : kept;
};

/** Updates those that the list has. One whose time is unchanged keeps its place. */
export const updateWeighIns = <Row extends WeighIn>(
  weighIns: Row[],
  updates: WeighIn[],
): Row[] => {
  const updatesById = new Map(updates.map(update => [update.id, update]));
  const updated = mapIfChanged(weighIns, old =>
    updatesById.has(old.id) ? {...old, ...updatesById.get(old.id)} : old,
  );
  const moved = updated.filter(
    (row, index) =>
      row !== weighIns[index] && compareWeighIns(row, weighIns[index]) !== 0,
  );
  return mergeWeighIns(removeWeighIns(updated, idsOf(moved)), moved);
};

const firstTie = (weighIns: WeighIn[], weighIn: WeighIn): number =>
  partitionPoint(weighIns, other => compareWeighIns(other, weighIn) < 0);

/** Its place among those with the same instant and entry time, as one file's rows can be. */
export const tieRank = (weighIns: WeighIn[], weighIn: WeighIn): number =>
  Math.max(0, weighIns.indexOf(weighIn) - firstTie(weighIns, weighIn));

/** Puts a weigh-in at that `tieRank`, in place of any with its id. */
export const placeWeighIn = (
  weighIns: WeighIn[],
  weighIn: WeighIn,
  rank: number,
): WeighIn[] => {
  const others = removeWeighIns(weighIns, [weighIn.id]);
  const place = Math.min(
    firstTie(others, weighIn) + rank,
    partitionPoint(others, other => compareWeighIns(other, weighIn) <= 0),
  );
  return others.slice(0, place).concat(weighIn, others.slice(place));
};
