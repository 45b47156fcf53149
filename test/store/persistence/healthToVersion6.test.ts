import {areTwins} from '../../../src/rules/weighIns/twins';
import {healthToVersion6} from '../../../src/store/persistence/healthToVersion6';
import {aMoment, aWeighIn} from '../../support/builders';

const weighIn = aWeighIn({
  weightKg: 88.5,
  source: 'health',
  healthSampleId: 'A',
  utcOffsetMinutes: -300,
});

const tombstonesFor = weightKg =>
  healthToVersion6({
    weighIns: [weighIn],
    overruledSamples: [{id: 'A', takenAt: weighIn.takenAt, weightKg}],
  }).tombstones;

test('a tombstone from a note or an undone deletion is dropped', () => {
  expect(tombstonesFor(88.5)).toEqual([]);
});

test('a tombstone from a correction names its weigh-in, and takes its offset', () => {
  expect(tombstonesFor(98.5)).toMatchObject([
    {
      id: weighIn.id,
      healthSampleId: 'A',
      weightKg: 98.5,
      utcOffsetMinutes: -300,
    },
  ]);
});

test('a deleted row with no time still keeps out that day’s reading', () => {
  const {tombstones} = healthToVersion6({
    overruledSamples: [
      {id: 'row', takenAt: aMoment(0, 0).takenAt, weightKg: 89.5},
    ],
    weighIns: [aWeighIn({day: 1})],
  });

  expect(
    areTwins(tombstones[0], aWeighIn({source: 'health', weightKg: 89.5})),
  ).toBe(true);
});
