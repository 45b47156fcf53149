import {aGoal, reportOf, weighInsOf} from '../../support/builders';

test('weigh-ins before the start date have no part in the pace', () => {
  const weighIns = weighInsOf({'-3': 95, 0: 90, 7: 89});

  expect(reportOf(aGoal(), weighIns, 7).figures.weeklyKg).toBeCloseTo(-1);
});
