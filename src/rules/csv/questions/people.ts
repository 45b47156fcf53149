import {groupByPerson, shareApart, splitPeople} from '../../weighIns/people';
import {weightText, type Notation} from '../../weights/weightText';
import type {ParsedWeighIn} from '../readRows';
import {isWeighIn} from '../rows/entries';
import type {Ask, Choices, Question} from './choices';

export const askPerson: Ask<'person'> = ({columns, entries}, {person}) => {
  const named = columns.person === null ? [] : entries.filter(isWeighIn);
  const names = [...new Set(named.map(entry => entry.person))];
  const prompt = 'Whose weigh-ins do you want?';
  const options = names.map(value => ({value, label: value || 'No name'}));
  const answer = names.find(name => name === person);
  const isAsked = names.length > (person ? 0 : 1);
  return isAsked ? {topic: 'person', prompt, options, answer} : undefined;
};

/** Whether a weight is so far from the one above that it is a typo, a guest's or in another unit. */
const hasLeap = (weighIns: ParsedWeighIn[]): boolean =>
  weighIns.some((row, at) => at && shareApart(weighIns[at - 1], row) > 0.25);

const latestKg = (weighIns: ParsedWeighIn[]): number =>
  weighIns.reduce((a, b) => (a.takenAt > b.takenAt ? a : b)).weightKg;

/** Asks which weights to keep where they fall into groups that can't be one person's. */
export const settleOwnWeights = (
  weighIns: ParsedWeighIn[],
  {near}: Choices,
  notation: Notation,
): {question?: Question<'near'>; own: ParsedWeighIn[]} => {
  const people = splitPeople(weighIns)?.map(({rows}) => rows) ?? [];
  const isShared = people.length > 1;
  const isSplit = !isShared && (near || hasLeap(weighIns));
  const groups = isSplit ? groupByPerson(weighIns) : people;
  if (groups.length < 2) {
    return {own: weighIns};
  }
  const kgs = groups.map(latestKg);
  const gaps = kgs.map(kg => Math.abs(kg - Number(near)));
  const nearest = gaps.indexOf(Math.min(...gaps));
  const prompt = isShared
    ? 'These look like the weights of more than one person. Which are yours?'
    : 'Some weights are far from the rest, or in another unit. Which are right?';
  const options = [
    ...kgs.map(kg => ({value: kg, label: `Near ${weightText(kg, notation)}`})),
    {value: 'both', label: kgs.length > 2 ? 'All' : 'Both'},
  ];
  const answer = near === 'both' ? near : kgs[nearest];
  const own = near === 'both' ? weighIns : (groups[nearest] ?? []);
  return {own, question: {topic: 'near', prompt, options, answer}};
};
