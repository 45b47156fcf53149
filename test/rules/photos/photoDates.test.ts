import {
  hasDate,
  momentOfExif,
  NO_DATE,
  redated,
} from '../../../src/rules/photos/photoDates';
import {calendarDay, dayOf} from '../../../src/rules/time/days';
import {aMoment, aPhoto, START, UTC} from '../../support/builders';
import {BERLIN, TOKYO} from '../../support/zones';

test('an EXIF time is local, with the offset of its own season', () => {
  const winterDay = calendarDay(2027, 12, 1);

  expect(momentOfExif('2027:07:01 00:30:15', winterDay, BERLIN)).toEqual({
    takenAt: Date.UTC(2027, 5, 30, 22, 30, 15),
    utcOffsetMinutes: 120,
  });
});

test.each([
  ['2027:01:04 23:59:59', START],
  ['2027-01-03T08:00:00', START - 1],
  ['2024:02:29 08:00:00', calendarDay(2024, 2, 29)],
])('%s keeps its day', (text, day) => {
  expect(dayOf(momentOfExif(text, START, TOKYO))).toBe(day);
});

test.each([
  null,
  '',
  '    :  :     :  :  ',
  '0000:00:00 00:00:00',
  '1970:01:01 00:03:12',
  '2026:02:29 08:00:00',
  '2026:13:01 08:00:00',
  '2026:03:15 25:00:00',
  '2027:01:05 00:00:00',
])('on 4 January 2027, %j counts as no date', text => {
  expect(momentOfExif(text, START, UTC)).toBeNull();
});

test('a photo keeps its time of day when its date is changed', () => {
  expect(redated(aPhoto(aMoment(9, 6)), START, TOKYO)).toMatchObject(
    aMoment(0, 6),
  );
});

test('even noon on the first day of 1970, twelve hours east, is a date', () => {
  expect(hasDate(redated(aPhoto(NO_DATE), 0, () => 720))).toBe(true);
});
