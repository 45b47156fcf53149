import {fullDate} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import DateInput from './DateInput';
import Field from './Field';

type DateFieldProps = {
  label: string;
  day: Day;
  onChange: (day: Day) => void;
  latest?: Day;
  problem?: string | null;
};

const DateField = ({day, problem, ...props}: DateFieldProps) => (
  <Field label={props.label} problem={problem}>
    <DateInput mode="date" value={day} valueText={fullDate(day)} {...props} />
  </Field>
);

export default DateField;
