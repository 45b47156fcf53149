import {aGoal, aWeighIn, reportOf, weighInsOf} from '../../support/builders';

const figuresOn = (today, kgByDay, goal = aGoal()) =>
  reportOf(goal, weighInsOf(kgByDay), today).figures;

test.each([
  [91, 0],
  [88.9, 11],
  [80, 100],
  [78, 100],
])('%d kg is %d%% of the way from 90 to 80', (kg, percent) => {
  expect(figuresOn(7, {7: kg}).percent).toBe(percent);
});

test('progress is never rounded up to 100', () => {
  expect(figuresOn(7, {7: 80.1}, aGoal({startWeightKg: 130})).percent).toBe(99);
});

test('for a gain of 78 to 80 kg, 76.4 is 0% with 3.6 to go', () => {
  expect(figuresOn(7, {7: 76.4}, aGoal({startWeightKg: 78}))).toMatchObject({
    percent: 0,
    toGoKg: 3.6,
  });
});

test('a finished goal isn’t undone by a later weight', () => {
  expect(figuresOn(300, {70: 80, 300: 88}).percent).toBe(100);
});

test('with no weigh-in in its dates, a goal stands at its start weight', () => {
  expect(figuresOn(3, {'-1': 85}).currentKg).toBe(90);
});

describe('pace', () => {
  test('reaches back 14 days, so a fortnightly weigher has one', () => {
    expect(figuresOn(28, {13: 99, 14: 88, 28: 86}).weeklyKg).toBeCloseTo(-1);
  });

  test('is a fit through every reading, not just the ends', () => {
    expect(figuresOn(3, {0: 90, 1: 90, 2: 89, 3: 90}).weeklyKg).toBeCloseTo(
      -0.7,
    );
  });

  test('needs readings on two days', () => {
    const weighIns = [
      aWeighIn({weightKg: 90}),
      aWeighIn({hour: 20, weightKg: 91}),
    ];

    expect(reportOf(aGoal(), weighIns).figures.weeklyKg).toBeNull();
  });
});

describe('required pace', () => {
  test('spreads what is left over the weeks left', () => {
    expect(figuresOn(35, {35: 88}).requiredWeeklyKg).toBeCloseTo(-1.6);
  });

  test('counts from the start date for a goal yet to start', () => {
    expect(figuresOn(-70, {}).requiredWeeklyKg).toBeCloseTo(-1);
  });

  test('is absent once the target is reached', () => {
    expect(figuresOn(49, {49: 80}).requiredWeeklyKg).toBeNull();
  });

  test('is absent when no days are left', () => {
    expect(figuresOn(70, {70: 82}).requiredWeeklyKg).toBeNull();
  });
});

test('a weigh-in dated after today is not the current weight', () => {
  expect(figuresOn(5, {5: 83, 35: 85}).currentKg).toBe(83);
});
