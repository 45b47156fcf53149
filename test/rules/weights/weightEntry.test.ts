import {
  EMPTY_ENTRY,
  entryOf,
  parseEntry,
} from '../../../src/rules/weights/weightEntry';
import {KG, LB, ST} from '../../support/builders';

const read = (main, notation = KG, pounds = '') =>
  parseEntry({...EMPTY_ENTRY, main, pounds}, notation);

test.each(['93,5', '93.5', ' 93.5 '])('"%s" is 93.5', text => {
  expect(read(text).kg).toBe(93.5);
});

test.each(['20', '400'])('%s kg is allowed', text => {
  expect(read(text).kg).toBe(Number(text));
});

test.each(['19.9', '400.1'])('%s kg is out of range', text => {
  expect(read(text).problem).toBe('Enter a weight between 20.0 and 400.0 kg');
});

test.each(['44.1', '881.8'])(
  '%s lb, a limit that the message names, is allowed',
  text => {
    expect(read(text, LB).problem).toBeNull();
  },
);

test.each(['93.55', '9e1', '-80', '8 0', 'heavy'])(
  '"%s" is not a weight',
  text => {
    expect(read(text).problem).toMatch(/one decimal place/);
  },
);

test('14 pounds is too many for the pounds of a stone weight', () => {
  expect(read('12', ST, '14').problem).toBe('Pounds must be below 14');
});

test('stone must be whole', () => {
  expect(read('12.5', ST).problem).toMatch(/whole stone/);
});

test('a weight that was filled in keeps its unrounded value', () => {
  expect(parseEntry(entryOf(77.5643, KG), KG).kg).toBe(77.5643);
});
