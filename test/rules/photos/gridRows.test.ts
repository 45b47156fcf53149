import {gridRows} from '../../../src/rules/photos/gridRows';
import {NO_DATE} from '../../../src/rules/photos/photoDates';
import {oldestFirst} from '../../../src/rules/photos/photos';
import {aPhoto} from '../../support/builders';

const photosOf = (ids, fields) => [...ids].map(id => aPhoto({id, ...fields}));

/** A text for each row of three, with a space between its groups. */
const layoutOf = (...groups) =>
  gridRows(oldestFirst(groups.flat()), 3).map(row =>
    row.map(({photos}) => photos.map(({id}) => id).join('')).join(' '),
  );

test('days run from the newest and share a row, each in the order taken', () => {
  expect(layoutOf(photosOf('a', {day: 0}), photosOf('bc', {day: 7}))).toEqual([
    'bc a',
  ]);
});

test('a day’s front and side are never parted by the end of a row', () => {
  expect(layoutOf(photosOf('ab', {day: 0}), photosOf('cd', {day: 7}))).toEqual([
    'cd',
    'ab',
  ]);
});

test('a day with more than a row of photos has rows of its own', () => {
  expect(layoutOf(photosOf('a', {day: 0}), photosOf('bcde', {day: 7}))).toEqual(
    ['bcd', 'e', 'a'],
  );
});

test('each batch with no date has its own row at the top', () => {
  expect(
    layoutOf(
      photosOf('a', {day: 0}),
      photosOf('b', {...NO_DATE, enteredAt: 1}),
      photosOf('cd', {...NO_DATE, enteredAt: 2}),
    ),
  ).toEqual(['cd', 'b', 'a']);
});
