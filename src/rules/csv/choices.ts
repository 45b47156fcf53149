import type {Unit} from '../weights/weights';
import type {PickedColumns} from './columns';
import type {DateOrder} from './dateCells';

/** Whether 12.5 st is twelve and a half stone, or 12 st 5 lb. */
export const STONE_STYLES = ['decimal', 'pounds'] as const;

/** Which clock the times are on, in a file with a column of offsets. */
export const CLOCKS = ['local', 'utc'] as const;

/** What the user has said about a file. An answer counts only if the file raises its question. */
export type Choices = {
  unit?: Unit;
  dateOrder?: DateOrder;
  person?: string;
  stoneStyle?: (typeof STONE_STYLES)[number];
  clock?: (typeof CLOCKS)[number];
  columns?: PickedColumns;
};

export type Option = {
  label: string;
  chosen: boolean;
  /** All of the user's choices, once this one is taken. */
  choices: Choices;
};

export type Question = {
  topic: Exclude<keyof Choices, 'columns'> | 'dateColumn' | 'weightColumn';
  prompt: string;
  options: Option[];
  answered: boolean;
};
