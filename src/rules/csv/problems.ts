import {validRangeText, type Notation} from '../weights/weightText';

type Problem =
  | 'noDate'
  | 'badDate'
  | 'badTime'
  | 'future'
  | 'badWeight'
  | 'splitWeight'
  | 'unsplit'
  | 'badUnit'
  | 'outOfRange'
  | 'otherTable';

/** `text` is the part of the row that is at fault. */
export type Fault = {problem: Problem; text: string};

export type UnusableRow = Fault & {line: number};

/** Why a row was left out, to follow its line number. */
export const reasonText = (
  {problem, text}: Fault,
  notation: Notation,
): string => {
  switch (problem) {
    case 'noDate':
      return 'There is no date.';
    case 'badDate':
      return `“${text}” isn’t a date like 2026-03-14 or 14 Mar 2026.`;
    case 'badTime':
      return `“${text}” isn’t a time like 19:30 or 7:30 PM.`;
    case 'future':
      return `${text} is in the future.`;
    case 'badWeight':
      return `“${text}” isn’t a weight.`;
    case 'splitWeight':
      return `A comma has split ${text} from its decimals. Write the weight with a point.`;
    case 'unsplit':
      return `“${text}” lacks the separator that other rows have between date and weight.`;
    case 'badUnit':
      return `“${text}” isn’t marked as kg, lb or st.`;
    case 'outOfRange':
      return `${text} isn’t ${validRangeText(notation)}.`;
    case 'otherTable':
      return 'Another table starts here. If it has weights of yours, import it as a file of its own.';
  }
};
