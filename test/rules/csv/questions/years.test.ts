import {csv, dates, faults} from '../../../support/csv';

const fileOf = days => csv('Date,kg', ...days.map(day => `${day},82`));
const yearsOf = days =>
  dates(fileOf(days), {year: 2026}).map(date => Number(date.slice(0, 4)));

test.each([
  ['newest first', ['4/1', '28/12', '21/12'], [2026, 2025, 2025]],
  [
    'two new years',
    ['1 Dec', '1 Feb', '1 Jul', '1 Nov', '1 Jan'],
    [2024, 2025, 2025, 2025, 2026],
  ],
  ['a gap of seven months', ['Jan 10', 'Aug 20'], [2026, 2026]],
  [
    'two rows swapped',
    ['29 Dec', '1 Jan', '31 Dec', '2 Jan'],
    [2025, 2026, 2025, 2026],
  ],
])('years count back in a list with %s', (_, days, years) => {
  expect(yearsOf(days)).toEqual(years);
});

test('a mistyped month is listed, and moves no other row', () => {
  const days = ['1 Mar', '2 Mar', '3 Jul', '4 Mar', '5 Mar'];

  expect(faults(fileOf(days), {year: 2026})).toEqual(['4 noYear']);
  expect(yearsOf(days)).toEqual([2026, 2026, 2026, 2026]);
});

test('dates filled in ahead are not the newest row', () => {
  const text = csv(fileOf(['21 Dec', '28 Dec']), '4 Jan,');

  expect(dates(text, {year: 2026})).toEqual(['2026-12-21', '2026-12-28']);
});
