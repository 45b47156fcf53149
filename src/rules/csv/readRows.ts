import {LONGEST_NOTE} from '../records/records';
import {cachedZone} from '../time/cachedZone';
import type {Moment, Zone} from '../time/days';
import {readNote, shortenNote} from './cells/noteCells';
import type {ParseOptions} from './layout';
import type {Entry} from './rows/entries';
import {dateOfEntry, momentOfEntry} from './rows/entryMoment';
import {kgOfEntry} from './rows/entryWeight';
import type {Fault, UnusableRow} from './rows/problems';
import {cellAt} from './table/table';

/** One that the file gives no time is at the start of its local day. */
export type ParsedWeighIn = Moment & {weightKg: number; note: string};

export type RowsRead = {
  /** In the file's order. */
  weighIns: ParsedWeighIn[];
  unusable: UnusableRow[];
  /** Lines whose weigh-in was kept with its note cut to fit. */
  shortenedNotes: number[];
};

const ROWS_PER_SLICE = 1000;
/** A yes, or the date on which the row was deleted. */
const DELETED = /^(?:1|y|yes|x|t|true|wahr|vrai|deleted|removed|.*\d{4}.*)$/i;

const weighInOf = (
  entry: Entry,
  options: ParseOptions,
  zone: Zone,
  now: number,
): ParsedWeighIn | Fault => {
  const mark = cellAt(entry.row, options.columns.deleted);
  if (mark && DELETED.test(mark)) {
    return {problem: 'deleted', text: mark};
  }
  const weightKg = kgOfEntry(entry, options);
  if (typeof weightKg !== 'number') {
    return weightKg;
  }
  const date = dateOfEntry(entry, options);
  if ('problem' in date) {
    return date;
  }
  const {takenAt, utcOffsetMinutes} = momentOfEntry(entry, options, date, zone);
  return takenAt > now
    ? {problem: 'future', text: `${entry.date} ${entry.time}`.trim()}
    : {takenAt, utcOffsetMinutes, weightKg, note: readNote(entry.note)};
};

/** Pauses before each slice of rows with the share done so far, from 0 to 1. */
export function* readInSlices(
  options: ParseOptions,
  phoneZone: Zone,
  now: number,
): Generator<number, RowsRead, void> {
  const {table, entries} = options;
  const zone = cachedZone(phoneZone);
  const result: RowsRead = {weighIns: [], unusable: [], shortenedNotes: []};
  const take = (entry: Entry): void => {
    const {line} = entry.row;
    const outcome = weighInOf(entry, options, zone, now);
    if ('problem' in outcome) {
      result.unusable.push({line, ...outcome});
    } else if (outcome.note.length > LONGEST_NOTE) {
      result.weighIns.push({...outcome, note: shortenNote(outcome.note)});
      result.shortenedNotes.push(line);
    } else {
      result.weighIns.push(outcome);
    }
  };
  for (let start = 0; start < entries.length; start += ROWS_PER_SLICE) {
    yield start / entries.length;
    entries.slice(start, start + ROWS_PER_SLICE).forEach(take);
  }
  table.otherHeaders.forEach(({line}) =>
    result.unusable.push({line, problem: 'otherTable', text: ''}),
  );
  return result;
}
