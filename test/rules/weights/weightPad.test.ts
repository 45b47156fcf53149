import {EMPTY_ENTRY, entryOf} from '../../../src/rules/weights/weightEntry';
import {pressBackspace, pressKey} from '../../../src/rules/weights/weightPad';
import {kgOfStone} from '../../../src/rules/weights/weights';
import {KG, ST} from '../../support/builders';

/** "<" is backspace. */
const type = (keys, notation = KG, entry = EMPTY_ENTRY) =>
  [...keys].reduce(
    (pad, key) =>
      key === '<' ? pressBackspace(pad) : pressKey(pad, key, notation),
    {entry, field: 'main'},
  ).entry;

test.each([
  ['one decimal place is the most', '88.95', '88.9'],
  ['a second point is ignored', '88..9', '88.9'],
  ['leading zeros are dropped', '0088', '88'],
  ['a forgotten point stays on show', '1854', '1854'],
  ['backspace removes the last key', '88.9<<7', '887'],
  ['backspace on nothing does nothing', '<<8', '8'],
])('%s', (_, keys, shown) => {
  expect(type(keys).main).toBe(shown);
});

test.each([
  ['two digits move on to the pounds', '123.4', '12', '3.4'],
  ['a 9 moves on at once, as nobody is 90 stone', '97', '9', '7'],
  ['the point moves on', '6.2', '6', '2'],
  ['a point after two digits is no decimal', '14.9', '14', '9'],
  ['12 st 15 stays as typed', '1215', '12', '15'],
  ['backspace returns to the stone', '123<<', '1', ''],
])('in stone, %s', (_, keys, main, pounds) => {
  expect(type(keys, ST)).toMatchObject({main, pounds});
});

test('typing replaces a weight that was filled in', () => {
  expect(type('79', KG, entryOf(85.1, KG)).main).toBe('79');
});

test('backspace edits a weight that was filled in', () => {
  expect(type('<3', KG, entryOf(85.1, KG))).toMatchObject({
    main: '85.3',
    exactKg: null,
  });
});

test.each([
  ['keeps the pounds', '13', '3.4'],
  ['and typing on replaces them', '135', '5'],
])('retyping the stone %s', (_, keys, pounds) => {
  expect(type(keys, ST, entryOf(kgOfStone(12, 3.4), ST))).toMatchObject({
    main: '13',
    pounds,
  });
});
