import {LONGEST_NOTE} from '../records/records';

/**
 * Notes that are exported behind an apostrophe: those that a spreadsheet would
 * run as a formula, and those with outer spaces, which reading would trim.
 */
export const NEEDS_APOSTROPHE = /^'*[-=+@\s]|\s$/;

const ONLY_DASHES = /^-+$/;
const HALF_AN_EMOJI = /[\uD800-\uDBFF]$/;

export const readNote = (cell: string): string => {
  if (cell[0] === "'" && NEEDS_APOSTROPHE.test(cell.slice(1))) {
    return cell.slice(1);
  }
  const note = cell.trim();
  return ONLY_DASHES.test(note) ? '' : note;
};

export const shortenNote = (note: string): string =>
  `${note.slice(0, LONGEST_NOTE - 1).replace(HALF_AN_EMOJI, '')}…`;
