import {csv, kgs, layout, read, shown, topics} from '../../support/csv';

const OFFSETS = csv('time,kg,time_offset', '2026-03-14 06:05,82.4,UTC+0100');
const DOTTED = csv('Date,Weight (st)', '2026-03-14,12.10', '2026-03-15,12.9');
const many = row => Array(500).fill(row);

test.each([
  [
    'one weight has no unit',
    'unit',
    csv('Date,Weight', ...many('2026-03-14,82 kg'), '2026-03-15,181'),
  ],
  [
    'the title names two units',
    'unit',
    csv('kg or lb', 'Date,Weight', '2026-03-14,82.4'),
  ],
  [
    'no date proves the order',
    'dateOrder',
    csv('Date,kg', 'Fri 03.04.2026,82'),
  ],
  [
    'dates prove both orders',
    'dateOrder',
    csv('Date,kg', '14/3/26,82', '3/15/26,82'),
  ],
  [
    'a second person comes late',
    'person',
    csv('Date,User,kg', ...many('2026-03-14,A,82'), '2026-03-14,B,61'),
  ],
  [
    'two columns could be the weight',
    'weightColumn',
    csv('Date,Mum,Dad', '2026-03-14,61,82'),
  ],
  [
    'the only figures measure something else',
    'weightColumn',
    csv('Date,Waist', '2026-03-14,82'),
  ],
  [
    'one late date alone shows an order',
    'dateOrder',
    csv('Date,kg', ...many('3/4/26,82'), '3/14/26,82'),
  ],
  [
    'two slips agree with each other',
    'dateOrder',
    csv(
      'Date,kg',
      '1/3/26,82',
      '3/13/26,82',
      '4/3/26,82',
      '3/14/26,82',
      '6/3/26,82',
    ),
  ],
  [
    'one weight alone is decimal',
    'stoneStyle',
    csv(DOTTED, '2026-03-16,12.75'),
  ],
  [
    'a spreadsheet may have padded the pounds',
    'stoneStyle',
    csv('Date,st', '2026-03-14,12.90', '2026-03-15,12.80'),
  ],
  [
    'a title that a comma splits names a unit',
    'unit',
    csv('My diet, dropping the pounds', '2026-03-14,82.4'),
  ],
  [
    'only the goal has a unit',
    'unit',
    csv('Goal (lb),160', 'Date,Weight', '2026-03-14,82.4'),
  ],
  [
    'a heading has "1st" in it',
    'unit',
    csv('Date,1st weight', '2026-03-14,58'),
  ],
  ['no column holds dates', 'dateColumn', csv('Diet day,kg', '1,82')],
  ['pounds may follow the point', 'stoneStyle', DOTTED],
  ['offsets have their own column', 'clock', OFFSETS],
])('when %s, it asks for the %s', (_, topic, text) => {
  expect(topics(text)).toEqual([topic]);
  expect(layout(text).parseOptions).toBeNull();
});

test.each([
  [
    'the last date shows an order that the rest bear out',
    csv('Date,kg', '3/1/26,82', '3/8/26,82', '3/15/26,82'),
  ],
  ['day and month are equal', csv('Date,kg', '4/4/26,82')],
  [
    'there is one person and a total',
    csv('Date,Name,kg', '2026-03-14,A,82', 'Total,,82'),
  ],
  [
    'a name is spaced in two ways',
    csv('Date,Name,kg', '2026-03-14,User 1,82', '2026-03-15,User\u00A01,82'),
  ],
  ['stone are plainly decimal', csv(DOTTED, ...many('2026-03-16,12.75'))],
  [
    'a title states the unit',
    csv('Weight in kg', 'Date,Weight', '2026-03-14,82.4'),
  ],
])('when %s, it asks nothing', (_, text) => {
  expect(topics(text)).toEqual([]);
});

test('an answered question stays, with its answer', () => {
  const {questions} = layout(csv('Date,Weight', '2026-03-14,181.7'), {
    unit: 'lb',
  });

  expect(questions[0]).toMatchObject({topic: 'unit', answer: 'lb'});
});

test('what the file proves is given as the answer', () => {
  expect(layout(csv('Date,lb', '3/14/2026,181.7')).questions).toMatchObject([
    {topic: 'unit', answer: 'lb'},
    {topic: 'dateOrder', answer: 'mdy'},
  ]);
});

test.each([
  ['its heading', 'Date,kg\n2026-03-14,181.7'],
  ['its title', 'Units: kg\nDate,Weight\n2026-03-14,181.7'],
  ['its cells', 'Date,Weight\n2026-03-14,181.7 kg'],
  ['a column', 'Date,Weight,Unit\n2026-03-14,181.7,kg'],
])('a chosen unit wins over the one that a file gives in %s', (_, text) => {
  expect(kgs(text, {unit: 'lb'})).toEqual([82.4]);
});

test('a chosen date order wins over the proven one', () => {
  const text = csv('Date,kg', '14/3/26,82', '15/3/26,82', '1/4/26,81');

  expect(shown(text, {dateOrder: 'mdy'})).toEqual(['2026-01-04 00:00 81.0']);
});

test('a chosen stone style wins over the proven one', () => {
  const text = csv(DOTTED, ...many('2026-03-16,12.75'));

  expect(kgs(text, {stoneStyle: 'pounds'})).toEqual([80.7, 80.3]);
});

test('rows that are marked with different units keep them', () => {
  const text = csv('2026-03-14,82.4 kg', '2026-03-15,181 lb');

  expect(kgs(text, {unit: 'kg'})).toEqual([82.4, 82.1]);
});

test.each([
  ['pounds', 80.74],
  ['decimal', 76.84],
])('12.10 st read as %s is %d kg', (stoneStyle, kg) => {
  expect(read(DOTTED, {stoneStyle}).weighIns[0].weightKg).toBeCloseTo(kg);
});

test.each([
  ['utc', '2026-03-14T06:05Z'],
  ['local', '2026-03-14T05:05Z'],
])('a %s time keeps the offset beside it', (clock, instant) => {
  expect(read(OFFSETS, {clock}).weighIns).toMatchObject([
    {takenAt: Date.parse(instant), utcOffsetMinutes: 60},
  ]);
});

test('two-digit years that may come first are asked about', () => {
  const text = csv('Date,kg', '26/03/14,82.4', '26/03/15,82.1');

  expect(layout(text).parseOptions).toBeNull();
  expect(shown(text, {dateOrder: 'ymd'})[0]).toBe('2026-03-14 00:00 82.4');
});
