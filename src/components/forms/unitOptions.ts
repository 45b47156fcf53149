import type {Unit} from '../../rules/weights/weights';
import type {Option} from './Pill';

export const UNIT_OPTIONS: Option<Unit>[] = [
  {value: 'kg', label: 'kg', spokenLabel: 'kg, kilograms'},
  {value: 'lb', label: 'lb', spokenLabel: 'lb, pounds'},
  {value: 'st', label: 'st', spokenLabel: 'st, stone'},
];
