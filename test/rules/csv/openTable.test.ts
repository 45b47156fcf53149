import fc from 'fast-check';
import {layoutOf} from '../../../src/rules/csv/layout';
import {openTable} from '../../../src/rules/csv/openTable';
import {UserFacingError} from '../../../src/rules/errors';
import {csv, faults, open, shown} from '../../support/csv';

const FILE = csv('Date,Weight (kg),Note', '2026-03-14,82.4,tea');
const encoded = (text, encoding) =>
  Buffer.from(text, encoding).toString('latin1');

test.each([
  ['UTF-16', encoded(`\uFEFF${FILE}`, 'utf16le'), /UTF-8/],
  ['unmarked UTF-16', encoded(FILE, 'utf16le'), /UTF-8/],
  ['Latin-1', `${FILE} au café`, /UTF-8/],
  ['a zip or .xlsx', 'PK\x03\x04\x14\0', /workbook or a zip/],
  ['an .xls', '\xD0\xCF\x11\xE0\xA1', /workbook/],
  ['an empty file', ' \n', /empty/],
  ['a header alone', 'Date,Weight\n', /No weights/],
  ['a file of steps', 'Date,Steps\n2026-03-14,8123', /No weights/],
  ['an empty weight column', 'Date,Weight,BMI\n2026-03-14,,26', /No weights/],
  [
    'a file of lean mass',
    'Type,Date,Value\nLeanBodyMass,2026-03-14,61',
    /No weights/,
  ],
  [
    'a quote that swallows rows',
    `${FILE}\n2026-03-15,82,"oh\n2026-03-16,81,`,
    /line 3/,
  ],
])('%s is refused with its cause', (_, bytes, cause) => {
  expect(() => openTable(bytes)).toThrow(cause);
});

test.each([
  ['weekdays', 'Week,Mon,Tue,Wed\n2026-03-02,,,82.1'],
  ['weekdays with units', 'Date,Monday (kg),Friday (kg)\n2026-03-02,82,81'],
  ['the initials of weekdays', 'Week,M,T,W,T,F\n2026-03-02,82,82,81,,'],
  ['months', 'Day,Jan,Feb\n1,82.4,82.1'],
  ['dates', 'Date,2026-03-14,2026-03-15\nWeight,82.4,82.1'],
  ['weeks', 'Start date,Week 1,Week 2\n2026-03-02,82.4,82.1'],
])('a sheet with %s across the top is refused as such', (_, text) => {
  expect(() => open(text)).toThrow(/a column for each weekday/);
});

test('a sheet whose weekdays share their week’s date is refused as such', () => {
  const text = csv('Week,Day,kg', '2026-03-02,Mon,82.4', ',Wed,82.2');

  expect(() => open(text)).toThrow(/a row for each weekday/);
});

test('tables of other things before and after the weights are passed over', () => {
  const text = csv(
    'Foods\nDate,Calories In\n2026-03-13,300\n',
    'Body\nDate,Weight\n2026-03-14,82.4\n',
    'Activities\nDate,Minutes\n2026-03-15,95',
  );

  expect(shown(text, {unit: 'kg'})).toEqual(['2026-03-14 00:00 82.4']);
});

test('a repeated header carries the table on', () => {
  expect(shown(csv(FILE, FILE))).toHaveLength(2);
});

test('a remark between the rows does not end the table', () => {
  expect(shown(csv(FILE, 'Rest day,,away', '2026-03-16,82,'))).toHaveLength(2);
});

test('a second table of weights with other columns is reported', () => {
  const text = csv(FILE, 'Date,Weight (lb)', '2026-03-15,181');

  expect(faults(text)).toEqual(['3 otherTable']);
});

test('any jumble of cells gives a refusal, parse options or something to answer', () => {
  const cell = fc.constantFrom(
    ...'|Date|Weight|st|lb|Name|Type|"|82.4|12|0|7:05|3/4/26|2026-03-14'.split(
      '|',
    ),
  );
  const isAnswerable = ({questions}) =>
    questions.every(
      ({topic, options}) => topic === 'year' || options.length > 0,
    );

  const isRefusedOrAnswerable = text => {
    try {
      return isAnswerable(layoutOf(open(text), {}));
    } catch (error) {
      return error instanceof UserFacingError;
    }
  };

  fc.assert(
    fc.property(fc.array(fc.array(cell, {maxLength: 4})), rows => {
      expect(isRefusedOrAnswerable(csv(...rows))).toBe(true);
    }),
    {seed: 9, numRuns: 1000},
  );
});

test('a title that names dates and weights is not the header', () => {
  expect(shown(csv('Weight by date,Mum', 'Height,178', FILE))).toHaveLength(1);
});
