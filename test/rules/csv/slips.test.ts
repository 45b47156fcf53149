import {settleOwnWeights} from '../../../src/rules/csv/questions/people';
import {KG} from '../../support/builders';
import {csv, layout, open, read, shown} from '../../support/csv';

const daysOf = (text, choices) =>
  shown(text, choices).map(line => line.slice(0, 10));

test('a column of pounds lost doesn’t replace the pounds of a weight', () => {
  expect(shown(csv('Date,Weight,Lbs off', '28/3/2026,12st 12lb,2'))).toEqual([
    '2026-03-28 00:00 81.6',
  ]);
});

test('one slip in a first-of-the-month log doesn’t settle the order', () => {
  const rows = [1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12].map(
    month => `01/${month}/2025,85`,
  );
  rows.splice(4, 0, '05/14/2025,85');

  expect(layout(csv('Date,kg', ...rows)).parseOptions).toBeNull();
});

test.each([
  [
    'a line that names it',
    ['Date,kg', '2024', '3 Mar,90', '9 Mar,90', '2025', '2 Apr,85', '9 Apr,85'],
  ],
  [
    'the dated row above',
    ['3 Mar 2024 90kg', '9 Mar 90kg', '2 Apr 2025 85kg', '9 Apr 85kg'],
  ],
])('a date with no year takes it from %s', (_, lines) => {
  expect(daysOf(csv(...lines))).toEqual([
    '2024-03-03',
    '2024-03-09',
    '2025-04-02',
    '2025-04-09',
  ]);
});

test('months listed newest first stay in one year', () => {
  const text = csv('1 Mar 82kg', '29 Mar 82kg', '1 Feb 83kg', '22 Feb 83kg');

  expect(daysOf(text, {year: 2026}).map(day => day.slice(0, 4))).toEqual(
    Array(4).fill('2026'),
  );
});

test('a week with only its Monday dated doesn’t land on Monday', () => {
  const text = csv(
    'Date,kg',
    '2026-03-02,82.4',
    ',82.2',
    ',82',
    ',82.3',
    '2026-03-09,81.9',
    ',81.8',
  );

  expect(daysOf(text)).toEqual(['2026-03-02', '2026-03-09']);
});

test('a date can have a row of its own', () => {
  expect(shown(csv('Date,kg', '2026-03-14,', ',82.4', ',83'))).toHaveLength(2);
});

test.each([
  ['Week of,Mon weigh-in,Wed weigh-in'],
  ['Date,Weight (kg),\n,Mon,Wed'],
])('a grid under %j is refused', header => {
  expect(() => open(csv(header, '2026-03-02,82.4,82.2'))).toThrow(
    /a column for each weekday/,
  );
});

test('a remark in brackets doesn’t state the unit', () => {
  expect(
    layout(
      csv('My log (ten pounds by Easter)', 'Date,Weight', '2026-03-14,82.4'),
    ).parseOptions,
  ).toBeNull();
});

test('a list of waists below the weights isn’t read as weights', () => {
  expect(
    shown(csv('14/3/2026 82.4', '21/3/2026 82.1', 'Waist', '15/3/2026 88'), {
      unit: 'kg',
    }),
  ).toHaveLength(2);
});

test('one weight far from the rest raises a question', () => {
  const {weighIns} = read(
    csv('Date,kg', '2026-03-14,82.4', '2026-03-15,28.1', '2026-03-16,82'),
  );

  expect(settleOwnWeights(weighIns, {}, KG).question.prompt).toMatch(
    /far from the rest/,
  );
});

test('stone whose pounds are mistyped is listed, not read as whole stone', () => {
  const text = csv(
    '14/3/2026 12st 13Ib',
    '21/3/2026 12st 11lb',
    '28/3/2026 12st 9lb',
  );

  expect(read(text).unusable.map(({line}) => line)).toEqual([1]);
});

test('a row whose status is deleted is left out, however far down it is', () => {
  const active = Array(60).fill('2026-03-14,82,active');

  const text = csv('Date,kg,Status', ...active, '2026-03-15,28,deleted');

  expect(read(text).unusable).toMatchObject([{line: 62, problem: 'deleted'}]);
});
