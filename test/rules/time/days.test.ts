import {formatDay, isoDate, momentName} from '../../../src/rules/time/dateText';
import {
  calendarDay,
  dateOfDay,
  dayOf,
  dayOfDate,
  minuteOf,
  momentOn,
} from '../../../src/rules/time/days';
import {START} from '../../support/builders';
import {BERLIN, TOKYO} from '../../support/zones';

test('Monday 07:00 in Tokyo is Monday 07:00 wherever the phone is', () => {
  const moment = momentOn(START, 7 * 60, TOKYO);

  expect(momentName(moment, START + 1, true)).toBe('Mon 4 Jan, 07:00');
});

test('a 12-hour phone gets 12-hour times', () => {
  expect(momentName(momentOn(START, 19 * 60 + 5, TOKYO), START, false)).toBe(
    'Today, 7:05 PM',
  );
});

test.each([0, 1439])('minute %d belongs to its local day', minute => {
  const moment = momentOn(START, minute, TOKYO);

  expect([dayOf(moment), minuteOf(moment)]).toEqual([START, minute]);
});

test('a time that the clocks skip moves forward', () => {
  expect(minuteOf(momentOn(calendarDay(2027, 3, 28), 150, BERLIN))).toBe(210);
});

test('a time that the clocks repeat is its first turn', () => {
  expect(
    momentOn(calendarDay(2027, 10, 31), 150, BERLIN).utcOffsetMinutes,
  ).toBe(120);
});

test('every day of a year survives the trip through a local Date', () => {
  const days = Array.from({length: 366}, (_, offset) => START + offset);

  expect(days.map(dateOfDay).map(dayOfDate)).toEqual(days);
});

test('a day is written the same in every zone', () => {
  expect([isoDate(START), formatDay(START, 'EEEE')]).toEqual([
    '2027-01-04',
    'Monday',
  ]);
});
