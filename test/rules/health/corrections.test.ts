import {followCorrections} from '../../../src/rules/health/corrections';
import {aMoment, aWeighIn} from '../../support/builders';

const aSample = (healthSampleId, weightKg, hour = 7) =>
  aWeighIn({source: 'health', healthSampleId, weightKg, hour});

test('another app’s copy of a weight doesn’t arrive once that weight is corrected', () => {
  const known = {
    weighIns: [aSample('first', 89.537)],
    heldWeighIns: [],
    tombstones: [],
  };
  const samples = [aSample('first', 88.5), aSample('copy', 89.5, 7.01)];

  const {unmatched} = followCorrections(
    samples,
    {deletedIds: [], completeFrom: 0},
    known,
    aMoment(1).takenAt,
  );

  expect(unmatched).toEqual([]);
});
