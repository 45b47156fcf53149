import type {DateOrder} from '../cells/dateCells';
import type {FileUnit} from '../cells/vocabulary';
import type {Columns} from '../columns/columns';
import type {Entry} from '../rows/entries';
import type {Table} from '../table/table';

/** What the user has said about a file. It wins over what the file says. */
export type Choices = {
  unit?: FileUnit;
  /** Whether 12.5 st is 12 st 5 lb, or twelve and a half stone. */
  stoneStyle?: 'pounds' | 'decimal';
  dateOrder?: DateOrder;
  /** That of the newest date which gives none. */
  year?: number;
  /** Which clock the times are on, in a file with a column of offsets. */
  clock?: 'local' | 'utc';
  person?: string;
  /** The user's weight in kg, where only the weights tell people apart. */
  near?: number | 'both';
  columns?: Partial<Columns>;
};

export type Topic = Exclude<keyof Choices, 'columns'>;

export type Question<About extends Topic = Topic> = {
  topic: About;
  prompt: string;
  options: {value: Choices[Topic]; label: string}[];
  /** The user's choice, or else what the file proves. The import waits while it is undefined. */
  answer: Choices[About];
};

/** A table whose columns are known, with its entries. */
export type Sheet = {
  table: Table;
  columns: Columns & {weight: number};
  entries: Entry[];
};

/** Gives no question where the sheet doesn't call for one. */
export type Ask<About extends Topic> = (
  sheet: Sheet,
  choices: Choices,
) => Question<About> | undefined;

export const optionsOf = (
  labels: Record<string, string>,
): Question['options'] =>
  Object.entries(labels).map(([value, label]) => ({value, label}));
