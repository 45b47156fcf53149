import {LONGEST_NOTE} from '../../records/records';

/**
 * Notes that are exported behind an apostrophe: those that a spreadsheet would
 * run as a formula, and those with outer spaces, which reading would trim.
 */
export const NEEDS_APOSTROPHE = /^'*[-=+@\s]|\s$/;

const ONLY_DASHES = /^-+$/;
const HALF_AN_EMOJI = /[\uD800-\uDBFF]$/;

export const readNote = (cell: string): string => {
  // The last cell of a row still has the CR of its line end.
  const escaped = cell[0] === "'" && cell.slice(1).replace(/\r$/, '');
  if (escaped && NEEDS_APOSTROPHE.test(escaped)) {
    return escaped;
  }
  const note = cell.trim();
  return note[0] === '-' && ONLY_DASHES.test(note) ? '' : note;
};

export const shortenNote = (note: string): string =>
  `${note.slice(0, LONGEST_NOTE - 1).replace(HALF_AN_EMOJI, '')}…`;
