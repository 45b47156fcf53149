import type {HeldWeighIn, WeighIn} from '../records/records';
import {groupByPerson, splitTwoPeople} from '../weighIns/people';
import {hasCountedFromHealth, type Screened} from './screening';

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
  const people = !hasCountedFromHealth(weighIns) && splitTwoPeople(unanswered);
  if (people) {
    return {kind: 'which-is-you', weighIns: people.map(({latest}) => latest)};
  }
  const [group] = groupByPerson(unanswered);
  const similarCount = group.length - 1;
  return {kind: 'is-this-you', weighIn: group[similarCount], similarCount};
};

const groupWith = <Row extends WeighIn>(groups: Row[][], id: string): Row[] =>
  groups.find(group => group.some(row => row.id === id)) ?? [];

/** "Not me" on a weigh-in that is like the user's own covers it alone, never their history. */
const countedLike = (id: string, weighIns: WeighIn[]): WeighIn[] => {
  const groups = groupByPerson(weighIns);
  const group = groupWith(groups, id);
  const isUsersOwn =
    group.some(({source}) => source !== 'health') ||
    (group === groups[0] && !splitTwoPeople(weighIns));
  return isUsersOwn ? group.filter(row => row.id === id) : group;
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
