import {columnNames} from '../../../../src/rules/csv/columns/columns';
import {csv, layout, open, shown, topics} from '../../../support/csv';

test.each([
  [
    'goal and change columns',
    'Date,Goal weight (kg),Weight change,Weight (kg)',
    '2026-03-14,75,-0.3,82.4',
  ],
  [
    'a trend column',
    'Date,Trend Weight (kg),Actual Weight (kg)',
    '2026-03-14,83,82.4',
  ],
  [
    'a moving average',
    'Date,Recorded (kg),Moving Average,Rate',
    '2026-03-14,82.4,83,0.2',
  ],
  ['columns of stone and pounds', 'Date,Stone,Pounds', '2026-03-14,12,13.7'],
  [
    'stone, pounds and their total',
    'Date,st,lbs,Total lbs,kg',
    '2026-03-14,12,13.7,181.7,82.4',
  ],
  [
    'a heading merged over stone and pounds',
    'Date,Weight,\n,st,lb',
    '2026-03-14,12,13.7',
  ],
  [
    'one weight in two units',
    'Date,WeightKg,WeightPound',
    '2026-03-14,82.4,181.7',
  ],
  ['a column for the year', 'Year,Date,kg', '2026,14 Mar,82.4'],
  ['grams', 'timestamp,weight grams', '2026-03-14,82400'],
  [
    'a column of units',
    'Date,Height unit,Weight,Weight unit',
    '2026-03-14,cm,181.7,LBS',
  ],
  [
    'a unit in the title',
    'From 1st March (kg)\nDate,Weight',
    '2026-03-14,82.4',
  ],
  [
    'a summary above the table',
    'Start date,2026-01-01,Weight,90\nDate,kg',
    '2026-03-14,82.4',
  ],
  ['weekday names', 'Day,Date,Weight (kg)', 'Saturday,2026-03-14,82.4'],
  ['numbered days', 'Day,Date,Weight (kg)', '105,2026-03-14,82.4'],
  [
    'a date of birth',
    'Birth date,Date,Weight (kg)',
    '1980-05-05,2026-03-14,82.4',
  ],
  [
    'dates of later edits',
    'update_time,start_time,weight_kg',
    '2026-05-05 10:00,2026-03-14,82.4',
  ],
  ['hours of sleep', 'Date,Sleep time,Weight (kg)', '2026-03-14,7:32,82.4'],
  [
    'namespaced headings',
    'com.a.weight.height,com.a.weight.weight,com.a.weight.time',
    '178,82.4 kg,2026-03-14',
  ],
  [
    'headings in an unknown language',
    'Dagsetning;Þyngd (kg)',
    '14.3.2026;82,4',
  ],
  ['no heading over the dates', ',Weight (kg)', '2026-03-14,82.4'],
  [
    'a row for each measurement',
    'Day,Group,Metric,Unit,Amount',
    '2026-03-14,Weight,Lean Body Mass,kg,61\n2026-03-14,,Heart Rate,bpm,60\n2026-03-14,Weight,Weight (Scale),kg,82.4',
  ],
  [
    'weights far down a sparse column',
    `Date,Steps,Weight (kg)${'\n2026-03-13,90,'.repeat(500)}`,
    '2026-03-14,90,82.4',
  ],
])('the weigh-in is found in a file with %s', (_, header, rows) => {
  expect(shown(csv(header, rows))).toEqual(['2026-03-14 00:00 82.4']);
});

test('with no header, every column is found by its contents', () => {
  const text = csv(
    'Sat,2026-03-14,7:05,Mum,82.4,kg,',
    'Sat,2026-03-14,7:20,Dad,91.0,kg,after a run',
    'Sun,2026-03-15,7:05,Mum,82.1,kg,',
  );

  expect(layout(text).columns).toMatchObject({
    date: 1,
    time: 2,
    person: 3,
    weight: 4,
    unit: 5,
    note: 6,
  });
});

test('a picked column is read in the unit of its own heading', () => {
  const text = csv('Date,Weight (kg),Trend (lb)', '2026-03-14,90,181.7');

  expect(shown(text, {columns: {weight: 2}})).toEqual([
    '2026-03-14 00:00 82.4',
  ]);
});

test('a column can be turned off', () => {
  const text = csv('Date,Time,kg', '2026-03-14,07:05,82.4');

  expect(shown(text, {columns: {time: null}})).toEqual([
    '2026-03-14 00:00 82.4',
  ]);
});

test('columns with no heading or the same heading get names that differ', () => {
  const table = open(csv('#date,kg,kg,', '2026-03-14,82,61,tea'));

  expect(columnNames(table)).toEqual([
    'date',
    'Column 2 (kg)',
    'Column 3 (kg)',
    'Column 4 (tea)',
  ]);
});

test('of tables side by side, both columns are asked for', () => {
  const text = csv('Date,kg,,Date,kg', '2025-01-05,90,,2026-03-14,82.4');

  expect(topics(text)).toEqual(['dateColumn', 'weightColumn']);
  expect(shown(text, {columns: {date: 3, weight: 4}})).toEqual([
    '2026-03-14 00:00 82.4',
  ]);
});
