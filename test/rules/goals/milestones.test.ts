import {milestoneName} from '../../../src/rules/goals/progressText';
import {
  aGoal,
  KG,
  lb,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';

const namesOf = fields => {
  const {goal, milestones} = reportOf(aGoal(fields));
  return milestones
    .map(milestone => milestoneName(milestone, goal, {...KG, unit: goal.unit}))
    .join(', ');
};

test.each([
  [{}, '2 kg lost, 4 kg lost, 6 kg lost, 8 kg lost, 10 kg lost'],
  [{targetWeightKg: 92.5}, '1 kg gained, 2 kg gained, 2.5 kg gained'],
  [{targetWeightKg: 89.5}, '0.5 kg lost'],
  [
    {unit: 'lb', startWeightKg: lb(200), targetWeightKg: lb(185)},
    '5 lb lost, 10 lb lost, 15 lb lost',
  ],
  [
    {unit: 'st', startWeightKg: lb(200), targetWeightKg: lb(179)},
    '7 lb lost, 1 st lost, 1 st 7 lb lost',
  ],
])('%j has the milestones %s', (fields, names) => {
  expect(namesOf(fields)).toBe(names);
});

test('a milestone keeps the day on which it was first earned', () => {
  const {milestones} = reportOf(
    aGoal(),
    weighInsOf({9: 88, 20: 85.9, 30: 89}),
    30,
  );

  expect(milestones.map(({earnedOn}) => earnedOn)).toEqual([
    START + 9,
    START + 20,
    null,
    null,
    null,
  ]);
});
