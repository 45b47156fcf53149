import {readInSlices} from '../../../src/rules/csv/readRows';
import {reasonText} from '../../../src/rules/csv/rows/problems';
import {LB, UTC} from '../../support/builders';
import {csv, faults, layout, NOW, read, shown} from '../../support/csv';

const TOKYO = () => 540;
const fileOf = (...rows) => csv('Date,Weight (kg),Note', ...rows);

test.each([
  '2026/3/14',
  '20260314',
  '14.03.26',
  '3-14-2026',
  '14-Mar-26',
  '14th March 2026',
  'Saturday, March 14, 2026',
  '14/03/2026 (Sat)',
  '46095',
])('%s is 14 March 2026', date => {
  expect(shown(fileOf(`"${date}",82.4`))).toEqual(['2026-03-14 00:00 82.4']);
});

test.each([
  ['2026-03-14 12:05 AM', '00:05'],
  ['2026-03-14 12:05 p.m.', '12:05'],
  ['Mar 14, 2026 at 7:30\u202FPM', '19:30'],
  ['14 Mar 2026 7pm', '19:00'],
  ['14.03.2026 07.05', '07:05'],
  ['20260314T070512', '07:05'],
  ['46095.295138', '07:05'],
  ['2026-03-14 07:05 CST', '07:05'],
  ['2026-03-13T22:05:00.000Z', '07:05'],
  ['2026-03-13 22:05:00+0000', '07:05'],
  ['1773439500', '07:05'],
  ['1773439500000', '07:05'],
  ['2026-03-14 07:05:00 -0500', '07:05'],
  ['Sat Mar 14 2026 07:05:00 GMT+0000 (Greenwich Mean Time)', '07:05'],
])('on a phone in Tokyo, %s shows as %s', (date, time) => {
  expect(shown(fileOf(`"${date}",82.4`), {zone: TOKYO})).toEqual([
    `2026-03-14 ${time} 82.4`,
  ]);
});

test('a heading can say that times are UTC', () => {
  const text = csv('Time (UTC),kg', '2026-03-13 22:05,82.4');

  expect(shown(text, {zone: TOKYO})).toEqual(['2026-03-14 07:05 82.4']);
});

test('a weigh-in dated today with no time goes at the start of the day', () => {
  const now = Date.parse('2026-03-14T00:00+09:00');

  const {weighIns} = read(fileOf('2026-03-14,82.4'), {zone: TOKYO, now});

  expect(weighIns).toMatchObject([{takenAt: now}]);
});

test('empty and zero weights are passed over without a word', () => {
  const text = fileOf(
    '2026-03-14,82',
    '2026-03-15,',
    '2026-03-16,0.0',
    '2026-03-17,--',
  );

  expect(read(text)).toMatchObject({weighIns: [{weightKg: 82}], unusable: []});
});

test.each([
  [',82', 'noDate'],
  ['2026-02-30,82', 'badDate'],
  ['Mar 2026,82', 'badDate'],
  ['14.3.202,82', 'badDate'],
  ['2026-03-14 25:00,82', 'badDate'],
  ['2027-01-04 07:01,82', 'future'],
  ['2026-03-14,about 82', 'badWeight'],
  ['2026-03-14,12 st 15', 'badWeight'],
  ['2026-03-14,82,4', 'splitWeight'],
  ['2026-03-14,19.9', 'outOfRange'],
  ['2026-03-14,400.1', 'outOfRange'],
])('the row %s is listed as %s', (row, problem) => {
  expect(faults(fileOf('2026-03-13,82', row))).toEqual([`3 ${problem}`]);
});

test.each([
  ['2026-03-14,soon,82,kg', 'badTime'],
  ['2026-03-14,7:05,82,jin', 'badUnit'],
])('with columns for time and unit, %s is listed as %s', (row, problem) => {
  const text = csv('Date,Time,Weight,Unit', '2026-03-13,7:05,82,kg', row);

  expect(faults(text)).toEqual([`3 ${problem}`]);
});

test('line numbers count empty lines and line breaks inside notes', () => {
  expect(faults(fileOf('', '2026-03-13,82,"one\r\ntwo"', ',82'))).toEqual([
    '5 noDate',
  ]);
});

test('a reason gives the range in the unit of the user', () => {
  const [row] = read(fileOf('2026-03-14,824')).unusable;

  expect(reasonText(row, LB)).toBe('824 kg isn’t between 44.1 and 881.8 lb.');
});

test('rows under a date that cannot be read do not take the date before it', () => {
  const text = csv(
    'Time,kg',
    '14 Mar 2026,',
    '7:05,82',
    '19:30,83',
    '45 Mar 2026,',
    '7:05,81',
  );

  expect(faults(text)).toEqual(['6 badDate']);
});

test('an average below a skipped day does not become its weigh-in', () => {
  expect(faults(fileOf('2026-03-14,82', '2026-03-15,', ',82'))).toEqual([
    '4 noDate',
  ]);
});

test('an overlong note is cut between characters and its line is reported', () => {
  const start = 'a'.repeat(198);

  expect(read(fileOf(`2026-03-14,82,${start}🙂🙂`))).toMatchObject({
    weighIns: [{note: `${start}…`}],
    shortenedNotes: [2],
  });
});

test('a last note keeps its unquoted commas', () => {
  expect(read(fileOf('2026-03-14,82,tea, toast')).weighIns[0].note).toBe(
    'tea, toast',
  );
});

test('a long file is read in slices that tell the progress', () => {
  const {parseOptions} = layout(fileOf(...Array(2500).fill('2026-03-14,82')));

  expect([...readInSlices(parseOptions, UTC, NOW)]).toEqual([0, 0.4, 0.8]);
});
