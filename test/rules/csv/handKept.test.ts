import {
  csv,
  faults,
  open,
  read,
  sample,
  shown,
  topics,
} from '../../support/csv';

const linesLeftOut = text => read(text).unusable.map(({line}) => line);

test('labels at the side don’t end the table', () => {
  const text = csv(
    'Date,kg,,',
    '2026-03-01,82.4,,',
    ',,Days,Lost',
    '2026-03-08,82.1,7,0.4',
  );

  expect(shown(text)).toHaveLength(2);
});

test.each([
  ['a misspelt repeat of the header', 'Date,Wght', '2026-04-01,82'],
  ['someone else’s table', 'Date,kg', '2026-02-28,62.3', '2026-03-01,62.1'],
  [
    'a table with no heading over its dates',
    ',Waist cm,Time',
    '2026-03-01,95,07:00',
  ],
  [
    'a row with words for its separator',
    '2026-03-02 was 82.2',
    '2026-03-03,82',
  ],
])('%s is listed as left out', (_, ...rows) => {
  expect(linesLeftOut(csv('Date,kg', '2026-03-01,82.4', ...rows))).toEqual([3]);
});

test.each([
  [
    'a title’s "20 pounds"',
    'unit',
    'Lose 20 pounds\nDate,Weight\n2026-03-14,82.4',
  ],
  [
    'a rival column of pounds',
    'weightColumn',
    'Date,lbs,Current weight (kg)\n2026-03-14,55,82.4',
  ],
  [
    'dates that disagree',
    'dateColumn',
    'Start date,Weigh-in date,kg\n2026-01-01,2026-03-14,82.4',
  ],
  ['a mistyped day', 'dateOrder', 'Date,kg\n2/1/2026,82\n44/1/2026,81'],
  [
    'a year that may come first',
    'dateOrder',
    'Date,kg\n24/01/01,82\n24/02/01,81',
  ],
  [
    'participants',
    'person',
    'Date,Participant,kg\n2026-03-14,A,62\n2026-03-14,B,92',
  ],
])('%s raises the question of the %s', (_, topic, text) => {
  expect(topics(text)).toEqual([topic]);
});

test.each([
  ['AM and PM in a column', 'Date,Time,AM/PM,kg\n2026-03-14,6:30,PM,82.1'],
  [
    'a time with a longer heading',
    'Date,Time weighed,kg\n2026-03-14,18:30,82.1',
  ],
  [
    'a time beside a duration',
    'Date,Fast time,Time,kg\n2026-03-14,16:00,18:30,82.1',
  ],
  [
    'a numbered week before the date',
    'Week, Date, kg\nWeek 1, 2026-03-14 18:30, 82.1',
  ],
  ['ounces beside pounds', 'Date,lbs,oz\n2026-03-14 18:30,180,15'],
  ['a comma in an unquoted date', 'March 14, 2026 at 06:30PM,82.1,kg'],
  [
    'units between stone and pounds',
    'Date,Weight,,,\n2026-03-14 18:30,12,st,13,lb',
  ],
])('%s is read', (_, text) => {
  expect(shown(text)).toEqual(['2026-03-14 18:30 82.1']);
});

test('a name that differs on every row is no person', () => {
  const rows = Array.from(
    {length: 12},
    (_, day) => `Day ${day},2026-03-${10 + day},80`,
  );

  expect(topics(csv('Name,Date,kg', ...rows))).toEqual([]);
});

test('ditto marks that would swallow a row are named', () => {
  const text = csv('Date,kg,Note', '2026-03-14,82.4,"', '2026-03-15,82.1,"');

  expect(() => open(text)).toThrow(/quotation mark on line 2/);
});

const UNTIMED = [
  '2026-03-14 00:00 82.4',
  '2026-03-15 00:00 82.1',
  '2026-03-17 00:00 81.6',
];

describe.each([
  ['unit-in-title.csv', {unit: 'kg'}, UNTIMED, []],
  ['typed-list.txt', {}, UNTIMED, []],
  ['tabs-and-spaces.txt', {unit: 'kg'}, UNTIMED, []],
  ['lose-it.csv', {unit: 'lb'}, [UNTIMED[0], UNTIMED[2]], ['3 deleted']],
  [
    'trale.txt',
    {},
    ['2026-03-14 07:05 82.4', '2026-03-15 19:30 82.1', '2026-03-17 06:50 81.6'],
    [],
  ],
  [
    'stone-dot-pounds.csv',
    {stoneStyle: 'pounds'},
    [
      '2026-03-07 00:00 83.0',
      '2026-03-14 00:00 82.1',
      '2026-03-21 00:00 81.2',
      '2026-04-04 00:00 79.8',
    ],
    ['5 badWeight'],
  ],
  [
    'date-slip.csv',
    {dateOrder: 'dmy'},
    [
      '2026-03-01 00:00 82.4',
      '2026-03-02 00:00 82.3',
      '2026-03-04 00:00 82.1',
      '2026-03-05 00:00 81.6',
    ],
    ['4 otherOrder'],
  ],
  [
    'no-year.csv',
    {year: 2026},
    ['2025-12-21 00:00 82.4', '2025-12-28 00:00 82.1', '2026-01-04 00:00 81.6'],
    [],
  ],
  [
    'twice-a-day.csv',
    {},
    [
      '2026-03-15 19:00 83.0',
      '2026-03-15 07:00 82.1',
      '2026-03-14 19:00 83.2',
      '2026-03-14 07:00 82.4',
    ],
    [],
  ],
])('%s', (name, answers, weighIns, leftOut) => {
  const text = sample(`hand-kept/${name}`);

  test('asks only what the file leaves open', () => {
    expect(topics(text)).toEqual(Object.keys(answers));
  });

  test('gives its weigh-ins', () => {
    expect(shown(text, answers)).toEqual(weighIns);
  });

  test('lists what it leaves out', () => {
    expect(faults(text, answers)).toEqual(leftOut);
  });
});
