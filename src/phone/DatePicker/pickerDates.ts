import {endOfDay} from 'date-fns';
import type {DatePickerProps} from '../../device/nativeViews';
import {dateOfDay, dayOfDate, minuteOf} from '../../rules/time/days';

export type Choice = Pick<DatePickerProps, 'mode' | 'value' | 'latest'>;

type PickerDates = {value: Date; maximumDate?: Date; timeZoneName?: string};

/**
 * A time of day is picked in UTC. No clock change skips an hour there, and the
 * picker and JavaScript agree on it even just after the phone changes zone.
 */
export const pickerDatesOf = ({mode, value, latest}: Choice): PickerDates =>
  mode === 'time'
    ? {value: new Date(Date.UTC(2000, 0, 1, 0, value)), timeZoneName: 'UTC'}
    : {
        value: dateOfDay(value),
        maximumDate:
          latest === undefined ? undefined : endOfDay(dateOfDay(latest)),
      };

export const valueOfPicked = (mode: Choice['mode'], picked: Date): number =>
  mode === 'time'
    ? minuteOf({takenAt: picked.getTime(), utcOffsetMinutes: 0})
    : dayOfDate(picked);
