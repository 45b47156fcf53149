import type {HeldWeighIn, WeighIn} from '../records/records';
import {
  daysApart,
  groupByPerson,
  shareApart,
  splitPeople,
} from '../weighIns/people';
import {hasCountedFromHealth, RECENT_DAYS, type Screened} from './screening';

export type ScaleQuestion =
  | {kind: 'is-this-you'; weighIn: WeighIn; similarCount: number}
  | {kind: 'which-is-you'; weighIns: WeighIn[]};

export type ScaleAnswer = {weighIn: WeighIn; isMe: boolean};

/** What to ask next about the held weigh-ins, if anything. */
export const nextQuestion = (
  weighIns: WeighIn[],
  held: HeldWeighIn[],
): ScaleQuestion | null => {
  const unanswered = held.filter(({status}) => status === 'unanswered');
  if (unanswered.length === 0) {
    return null;
  }
  const people = !hasCountedFromHealth(weighIns) && splitPeople(unanswered);
  if (people) {
    return {kind: 'which-is-you', weighIns: people.map(({latest}) => latest)};
  }
  const [group] = groupByPerson(unanswered);
  const similarCount = group.length - 1;
  return {kind: 'is-this-you', weighIn: group[similarCount], similarCount};
};

const groupWith = <Row extends WeighIn>(groups: Row[][], id: string): Row[] =>
  groups.find(group => group.some(row => row.id === id)) ?? [];

/** Within this share of a neighbour, a weigh-in is typical of its group rather than a guest's among it. */
const TYPICAL_SHARE = 0.02;

/**
 * "Not me" covers a whole group only if the weigh-in is typical of it, and
 * someone else was weighing in at the time. It must never take the user's history.
 */
const countedLike = (id: string, weighIns: WeighIn[]): WeighIn[] => {
  const groups = groupByPerson(weighIns);
  const group = groupWith(groups, id);
  const index = group.findIndex(row => row.id === id);
  const isTypical = [group[index - 1], group[index + 1]].some(
    neighbour =>
      neighbour && shareApart(neighbour, group[index]) <= TYPICAL_SHARE,
  );
  const hasCompany =
    isTypical &&
    groups.some(
      other =>
        other !== group &&
        other.some(row => daysApart(row, group[index]) <= RECENT_DAYS),
    );
  return hasCompany && group.every(({source}) => source === 'health')
    ? group
    : group.filter(row => row.id === id);
};

/** The weigh-ins that an answer about one of them covers, as they are now stored. */
export const coveredByAnswer = (
  {id}: WeighIn,
  {weighIns, heldWeighIns}: Screened,
): Screened => {
  const held = heldWeighIns.find(row => row.id === id);
  if (!held) {
    return {weighIns: countedLike(id, weighIns), heldWeighIns: []};
  }
  const alike = heldWeighIns.filter(({status}) => status === held.status);
  return {weighIns: [], heldWeighIns: groupWith(groupByPerson(alike), id)};
};

/** It counts only from now, so a goal that was archived meanwhile stands as it was. */
const claim = (
  {status: _status, ...weighIn}: HeldWeighIn,
  now: number,
): WeighIn => ({
  ...weighIn,
  enteredAt: now,
});

/** The covered weigh-ins as the answer leaves them. */
export const afterAnswer = (
  {weighIns, heldWeighIns}: Screened,
  isMe: boolean,
  now: number,
): Screened =>
  isMe
    ? {
        weighIns: weighIns.concat(heldWeighIns.map(row => claim(row, now))),
        heldWeighIns: [],
      }
    : {
        weighIns: [],
        heldWeighIns: weighIns
          .concat(heldWeighIns)
          .map(row => ({...row, status: 'not-me'})),
      };
