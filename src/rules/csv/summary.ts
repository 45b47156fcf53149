import {LONGEST_NOTE} from '../records/records';
import {fullDate} from '../time/dateText';
import {dayOf} from '../time/days';
import {counted} from '../words';
import type {ParsedWeighIn, RowsRead} from './readRows';

const datesText = (weighIns: ParsedWeighIn[]): string => {
  const days = weighIns.map(dayOf);
  const first = days.reduce((a, b) => Math.min(a, b));
  const last = days.reduce((a, b) => Math.max(a, b));
  return first === last
    ? `${fullDate(first)}.`
    : `${fullDate(first)} to ${fullDate(last)}.`;
};

/** What an import would add, and what it would leave out. */
export const importSummary = (
  {weighIns, shortenedNotes}: RowsRead,
  fresh: ParsedWeighIn[],
): {title: string; message: string} => {
  const repeats = weighIns.length - fresh.length;
  const sentences = [
    fresh.length > 0 && datesText(fresh),
    weighIns.length === 0 &&
      'No row has a usable date and weight. Try other columns.',
    repeats > 0 &&
      `Leaving out ${counted(repeats, 'weigh-in')} that you already have.`,
    shortenedNotes.length > 0 &&
      `${counted(shortenedNotes.length, 'note')} will be cut to ${LONGEST_NOTE} characters, starting on line ${shortenedNotes[0]}.`,
  ];
  return {
    title:
      fresh.length > 0
        ? counted(fresh.length, 'new weigh-in')
        : 'Nothing new to import',
    message: sentences.filter(Boolean).join(' '),
  };
};
