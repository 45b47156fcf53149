import Papa from 'papaparse';
import type {WeighIn} from '../records/records';
import {MINUTE_MS, type Moment} from '../time/days';
import {amountOf, POUNDS_PER_STONE, type Unit} from '../weights/weights';
import {NEEDS_APOSTROPHE} from './cells/noteCells';

const HEADINGS = ['Date', 'Time', 'Weight', 'Unit', 'Source', 'Note'];

/** Without it, Excel reads the file in the computer's own legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What the clock on the wall showed: "2026-03-14" and "07:05:00.000". */
export const wallClockText = (moment: Moment): {date: string; time: string} => {
  const wallMs = moment.takenAt + moment.utcOffsetMinutes * MINUTE_MS;
  const iso = new Date(wallMs).toISOString();
  return {date: iso.slice(0, 10), time: iso.slice(11, 23)};
};

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const offsetText = (minutes: number): string => {
  const size = Math.abs(minutes);
  const sign = minutes < 0 ? '-' : '+';
  return `UTC${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
};

/** Drops binary noise and keeps the rest, so the weight comes back as it is stored. */
const toNinePlaces = (value: number): string =>
  value.toFixed(9).replace(/\.?0+$/, '');

const weightCell = (kg: number, unit: Unit): string => {
  const amount = toNinePlaces(amountOf(kg, unit));
  if (unit !== 'st') {
    return amount;
  }
  const stone = Math.floor(Number(amount) / POUNDS_PER_STONE);
  return `${stone} st ${toNinePlaces(Number(amount) % POUNDS_PER_STONE)} lb`;
};

const rowOf = (weighIn: WeighIn, unit: Unit): string[] => {
  const {date, time} = wallClockText(weighIn);
  return [
    date,
    `${time.replace('.000', '')} ${offsetText(weighIn.utcOffsetMinutes)}`,
    weightCell(weighIn.weightKg, unit),
    unit,
    weighIn.source,
    weighIn.note,
  ];
};

/** The text of a CSV file, to be saved as UTF-8. */
export const exportText = (weighIns: WeighIn[], unit: Unit): string => {
  const rows = weighIns.map(weighIn => rowOf(weighIn, unit));
  const text = Papa.unparse([HEADINGS, ...rows], {
    escapeFormulae: NEEDS_APOSTROPHE,
    // Some spreadsheets split at these as well as at commas.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
};
