import {validRangeText, type Notation} from '../../weights/weightText';

const REASONS = {
  noDate: () => 'There is no date.',
  badDate: text => `“${text}” isn’t a date like 2026-03-14 or 14 Mar 2026.`,
  otherOrder: text => `“${text}” doesn’t fit the chosen date order.`,
  noYear: text => `“${text}” is out of order, so its year isn’t known.`,
  badTime: text => `“${text}” isn’t a time like 19:30 or 7:30 PM.`,
  future: text => `${text} is in the future.`,
  badWeight: text => `“${text}” isn’t a weight.`,
  splitWeight: text =>
    `A comma has split ${text} from its decimals. Write the weight with a point.`,
  unsplit: text =>
    `“${text}” doesn’t set out its date and weight as the other rows do.`,
  badUnit: text => `“${text}” isn’t marked as kg, lb or st.`,
  outOfRange: (text, notation) => `${text} isn’t ${validRangeText(notation)}.`,
  deleted: () => 'The file marks it as deleted.',
  otherTable: () =>
    'Another table starts here. If it has weights of yours, import it as a file of its own.',
} satisfies Record<string, (text: string, notation: Notation) => string>;

/** `text` is the part of the row that is at fault. */
export type Fault = {problem: keyof typeof REASONS; text: string};

export type UnusableRow = Fault & {line: number};

const LONGEST_QUOTE = 60;

/** Why a row was left out, to follow its line number. */
export const reasonText = (
  {problem, text}: Fault,
  notation: Notation,
): string =>
  REASONS[problem](text.replace(/\s+/g, ' ').slice(0, LONGEST_QUOTE), notation);
