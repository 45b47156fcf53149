import {
  csv,
  faults,
  kgs,
  read,
  sample,
  shown,
  topics,
} from '../../../support/csv';

test.each([
  '14/3/2026-82.1',
  '14/3/26: 82.1',
  '14.03.2026 82,10',
  '14.3. 82,10',
  '14.03 82,1',
  '2026-03-14 – 82.1 kg.',
  '- Sat 14 Mar 82.1',
  '14/3/2026 (Sat) = 82.1',
  'Saturday, March 14, 2026 - 82.1',
  '| 2026-03-14 | 82.1 |',
  '2026-03-14\t\t82.1',
])('%j is a weigh-in', line => {
  expect(shown(line, {unit: 'kg', year: 2026})).toEqual([
    '2026-03-14 00:00 82.1',
  ]);
});

test.each(['12st 13lb', '12 stone 13', '181 lbs', '180 lb 15 oz'])(
  'a typed %s is read whole',
  weight => {
    expect(kgs(`14 Mar 2026 ${weight} after a run`)).toEqual([82.1]);
  },
);

test.each(['19:00', '7pm', 'at 7:00 PM', '19.00', 'evening'])(
  'a typed %s is the time',
  time => {
    expect(shown(`14/3/2026 ${time} 82.1 kg`)).toEqual([
      '2026-03-14 19:00 82.1',
    ]);
  },
);

test('what follows the weight is its note', () => {
  const {weighIns} = read(sample('hand-kept/typed-list.txt'));

  expect(weighIns.map(({note}) => note)).toEqual(['', '', 'after a run']);
});

test.each(['15 Mar 26', '15 Mar 2026', '2026-03-15 07:05:45', 'On holiday'])(
  'the line %j holds no weight',
  line => {
    expect(read(csv('14 Mar 26 82.4 kg', line))).toMatchObject({
      weighIns: [{weightKg: 82.4}],
      unusable: [],
    });
  },
);

test.each(['15/3/2026 about 82', '15/3/2026 45 min run, 82 kg', 'today 82.1'])(
  'the line %j is listed',
  line => {
    expect(faults(csv('14/3/2026 82.4 kg', line))).toEqual(['2 unsplit']);
  },
);

test('with two figures on each line, it asks which is the weight', () => {
  const text = csv('2026-03-14 24.5 82.4', '2026-03-15 24.4 82.1');

  expect(topics(text)).toEqual(['weightColumn']);
});

test('a line with two weigh-ins is listed, not half read', () => {
  const text = csv('13/3/2026 82 kg', '14/3/2026 82 kg; 15/3/2026 81 kg');

  expect(faults(text)).toEqual(['2 unsplit']);
});

test('a second list over the same days is left out', () => {
  const text = csv(
    '14/3/26 82',
    '15/3/26 81',
    'Waist',
    '14/3/26 88',
    '15/3/26 87',
  );

  expect(faults(text, {unit: 'kg'})).toEqual(['3 otherTable']);
});

test('a month’s name between the lines carries the list on', () => {
  expect(kgs(csv('31/3/26 82 kg', 'April', '14/4/26 81 kg'))).toEqual([82, 81]);
});
