import {fullDate} from '../dateText';
import {dayOf} from '../days';
import {LONGEST_NOTE} from '../records';
import {counted} from '../words';
import type {FileReading, RowsRead} from './readRows';

const datesText = (readings: FileReading[]): string => {
  const days = readings.map(dayOf);
  const first = days.reduce((a, b) => Math.min(a, b));
  const last = days.reduce((a, b) => Math.max(a, b));
  return first === last
    ? `${fullDate(first)}.`
    : `${fullDate(first)} to ${fullDate(last)}.`;
};

/** What an import would add, and what it would leave out. */
export const importSummary = (
  {readings, shortenedNotes}: RowsRead,
  fresh: FileReading[],
): {title: string; message: string} => {
  const repeats = readings.length - fresh.length;
  const sentences = [
    fresh.length > 0 && datesText(fresh),
    readings.length === 0 &&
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
