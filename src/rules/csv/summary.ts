import {LONGEST_NOTE} from '../records/records';
import {splitNewRows, TwinIndex, type KnownWeighIns} from '../weighIns/twins';
import {counted} from '../words';
import type {ParsedWeighIn, RowsRead} from './readRows';

/** What an import would add, and a sentence for each thing that it would leave out or cut. */
export type Summary = {fresh: ParsedWeighIn[]; remarks: string[]};

const leavingOut = (count: number, why: string, noun = 'weigh-in'): string[] =>
  count > 0 ? [`Leaving out ${counted(count, noun)} ${why}.`] : [];

const notIn = (index: TwinIndex, rows: ParsedWeighIn[]): ParsedWeighIn[] =>
  rows.filter(row => !index.hasTwinOf({...row, source: 'import'}));

/** `own` are those of the rows that the user wants. */
export const summaryOf = (
  {weighIns, unusable, shortenedNotes}: RowsRead,
  own: ParsedWeighIn[],
  known: KnownWeighIns,
): Summary => {
  const {fresh, repeats} = splitNewRows(own, known);
  const gone = notIn(
    new TwinIndex(known.weighIns, known.heldWeighIns),
    repeats,
  );
  const twins = notIn(new TwinIndex(known.tombstones), gone);
  const cut = `${counted(shortenedNotes.length, 'note')} will be cut to ${LONGEST_NOTE} characters, starting on line ${shortenedNotes[0]}.`;
  const remarks = [
    ...leavingOut(weighIns.length - own.length, 'far from your weight'),
    ...leavingOut(repeats.length - gone.length, 'that you already have'),
    ...leavingOut(gone.length - twins.length, 'that you corrected or deleted'),
    ...leavingOut(twins.length, 'that the file repeats'),
    ...leavingOut(unusable.length, 'listed below', 'row'),
    ...(shortenedNotes.length > 0 ? [cut] : []),
  ];
  return {fresh, remarks};
};
