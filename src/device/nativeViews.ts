import type {ReactNode} from 'react';
import type {Day} from '../rules/time/days';
import type {Palette} from '../theme/palettes';

/** Fills its parent, from the top left corner to the bottom right. */
export type GradientProps = {from: string; to: string};

/** Shows its children, and opens the system's picker when they are tapped. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  /** A `Day` for a date, and minutes since midnight for a time. */
  value: number;
  onChange: (value: number) => void;
  /** The last date on offer. */
  latest?: Day;
  /** What a screen reader calls the control. */
  label: string;
  /** What a screen reader says its value is. */
  valueText: string;
  palette: Palette;
  children: ReactNode;
};
