import {csv, layout, read, shown, topics} from '../../support/csv';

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
    'the weights were lifted',
    'weightColumn',
    csv('Date,Weight (kg),Reps', '2026-03-14,80,5'),
  ],
  ['no column holds dates', 'dateColumn', csv('Diet day,kg', '1,82')],
  ['pounds may follow the point', 'stoneStyle', DOTTED],
  ['offsets have their own column', 'clock', OFFSETS],
])('when %s, it asks for the %s', (_, topic, text) => {
  expect(layout(text)).toMatchObject({
    questions: [{topic, answered: false}],
    parseOptions: null,
  });
});

test.each([
  [
    'the last date proves the order',
    csv('Date,kg', ...many('3/4/26,82'), '3/14/26,82'),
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
  ['stone are plainly decimal', csv(DOTTED, '2026-03-16,12.75')],
])('when %s, it asks nothing', (_, text) => {
  expect(topics(text)).toEqual([]);
});

test('an answered question stays, with its option chosen', () => {
  const text = csv('Date,Weight', '2026-03-14,181.7');
  const {choices} = layout(text).questions[0].options[1];

  expect(layout(text, choices).questions).toMatchObject([
    {
      answered: true,
      options: [{chosen: false}, {label: 'lb', chosen: true}, {chosen: false}],
    },
  ]);
});

test('an answer does not overrule what the file says', () => {
  const text = csv('Date,kg', '14/03/2026,82.4');

  expect(shown(text, {unit: 'lb', dateOrder: 'mdy'})).toEqual([
    '2026-03-14 00:00 82.4',
  ]);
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
