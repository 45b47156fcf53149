import {summaryOf} from '../../../src/rules/csv/summary';
import {aWeighIn} from '../../support/builders';
import {csv, read} from '../../support/csv';

const summarise = (rows, stored, own = rows.weighIns) =>
  summaryOf(rows, own, {weighIns: stored, heldWeighIns: [], tombstones: []});

test.each(['2026-03-14T22:00Z', '2026-03-14 22:00', '2026-03-14'])(
  'importing %s again after a flight adds nothing',
  date => {
    const readIn = offset =>
      read(csv('Date,kg', `${date},82.4`), {zone: () => offset});
    const stored = aWeighIn({...readIn(540).weighIns[0], source: 'import'});

    expect(summarise(readIn(-300), [stored])).toEqual({
      fresh: [],
      remarks: ['Leaving out 1 weigh-in that you already have.'],
    });
  },
);

test('someone else’s rows and cut notes are told of', () => {
  const rows = read(
    csv('Date,kg,Note', `2026-03-14,82,${'a'.repeat(201)}`, '2026-03-14,58,'),
  );

  expect(summarise(rows, [], [rows.weighIns[0]]).remarks).toEqual([
    'Leaving out 1 weigh-in far from your weight.',
    '1 note will be cut to 200 characters, starting on line 2.',
  ]);
});
