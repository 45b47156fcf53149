import fc from 'fast-check';
import {plannedKgOn} from '../../../src/rules/goals/legs';
import {meetsTarget, towardsGoal} from '../../../src/rules/goals/plan';
import {clamp, sum} from '../../../src/rules/numbers';
import {dayOf} from '../../../src/rules/time/days';
import {outlookOf} from '../../../src/rules/trend/outlook';
import {outlookSentence} from '../../../src/rules/trend/outlookText';
import {
  aGoal,
  aWeighIn,
  KG,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';

/** `weeks` lists how many weeks at what change a week. The noise is ±0.5 kg. */
const aLife = ({startKg = 90, weeks, gapDays = 1}, seed) => {
  const dailyKg = weeks.flatMap(([count, weeklyKg]) =>
    Array(count * 7).fill(weeklyKg / 7),
  );
  const noise = fc.sample(fc.noBias(fc.integer({min: -5, max: 5})), {
    seed,
    numRuns: dailyKg.length + 1,
  });
  return noise
    .map((tenths, day) =>
      aWeighIn({
        day,
        weightKg: startKg + sum(dailyKg.slice(0, day)) + tenths / 10,
      }),
    )
    .filter((_, day) => day % gapDays === 0);
};

const storyOn = (day, weighIns, goal) => {
  const report = reportOf(goal, weighIns, day);
  const outlook = outlookOf(report, weighIns);
  return {
    ...report,
    ...outlook,
    sentence: outlook && outlookSentence(outlook, report, KG),
  };
};

const SEEDS = Array.from({length: 12}, (_, seed) => seed + 1);

const lastStories = (life, goal) =>
  SEEDS.map(seed => aLife(life, seed)).map(weighIns =>
    storyOn(dayOf(weighIns.at(-1)) - START, weighIns, goal),
  );

const LONG = aGoal({days: 140});

test('four weeks down and then two up gives no date, and says why', () => {
  for (const {sentence} of lastStories(
    {
      weeks: [
        [4, -0.7],
        [2, 0.6],
      ],
    },
    LONG,
  )) {
    expect(sentence).toMatch(
      /^Your weight has gone up over the last two weeks/,
    );
  }
});

test('three weeks down and then six level is named as a plateau', () => {
  for (const {sentence} of lastStories(
    {
      weeks: [
        [3, -0.7],
        [6, 0],
      ],
    },
    LONG,
  )) {
    expect(sentence).toMatch(/level for the last three weeks/);
  }
});

test('on plan 20 weeks into 115 to 85 kg, the likely range holds the plan', () => {
  const goal = aGoal({startWeightKg: 115, targetWeightKg: 85, days: 420});

  for (const {likely, legs} of lastStories(
    {startKg: 115, weeks: [[20, -0.5]]},
    goal,
  )) {
    const plannedKg = plannedKgOn(legs[0], likely.day);
    expect(clamp(plannedKg, likely.lowKg, likely.highKg)).toBe(plannedKg);
  }
});

test('a weekly weigher who is up by a tenth isn’t told that they gained', () => {
  const weighIns = weighInsOf({
    0: 90,
    7: 89.4,
    14: 88.9,
    21: 88.5,
    28: 87.3,
    35: 87.4,
  });

  expect(storyOn(36, weighIns, LONG).sentence).toMatch(/up and down/);
});

test('an adaptive goal that has caught up its pace gets no late date', () => {
  const weighIns = Array.from({length: 43}, (_, day) =>
    aWeighIn({day, weightKg: 90 - Math.max(0, day - 28) / 9}),
  );

  expect(storyOn(42, weighIns, {...LONG, adaptive: true}).sentence).toMatch(
    /^You have sped up/,
  );
});

describe.each([
  ['steady', {weeks: [[16, -0.5]]}, LONG],
  [
    'plateau',
    {
      weeks: [
        [5, -0.8],
        [8, 0],
      ],
    },
    LONG,
  ],
  [
    'regain',
    {
      weeks: [
        [6, -0.8],
        [6, 0.5],
      ],
    },
    LONG,
  ],
  ['sparse', {weeks: [[16, -0.5]], gapDays: 7}, LONG],
  ['gain', {startKg: 74, weeks: [[16, 0.3]]}, {...LONG, startWeightKg: 74}],
  [
    'catching up',
    {
      weeks: [
        [8, 0],
        [8, -0.9],
      ],
    },
    {...LONG, adaptive: true},
  ],
])('all through a %s life', (_, life, goal) => {
  const dated = SEEDS.slice(0, 4)
    .map(seed => aLife(life, seed))
    .flatMap(weighIns =>
      weighIns.map(weighIn => storyOn(dayOf(weighIn) - START, weighIns, goal)),
    )
    .filter(({sentence}) => sentence?.includes('you reach'));

  test('a date never stands beside a pace that goes the wrong way', () => {
    expect(dated).not.toHaveLength(0);
    expect(
      dated.filter(({figures}) => towardsGoal(goal, figures.weeklyKg) < 0),
    ).toEqual([]);
  });

  test('a date in time is never ruled out by the likely range', () => {
    const ruledOut = dated.filter(
      ({arrival, likely}) =>
        arrival < goal.targetDate &&
        likely.day === goal.targetDate &&
        ![likely.lowKg, likely.highKg].some(kg =>
          meetsTarget(goal, kg, goal.targetWeightKg),
        ),
    );

    expect(ruledOut).toEqual([]);
  });

  test('On track never stands beside a date over three weeks late', () => {
    expect(
      dated.filter(
        ({standing, arrival}) =>
          standing.kind === 'on-track' && arrival > goal.targetDate + 21,
      ),
    ).toEqual([]);
  });

  test('a date that differs from the badge comes with the reason', () => {
    const unexplained = dated.filter(
      ({standing, arrival, sentence}) =>
        (standing.kind === 'behind'
          ? arrival <= goal.targetDate
          : arrival > goal.targetDate + 7) &&
        !/catching up|take a little more/.test(sentence),
    );

    expect(unexplained).toEqual([]);
  });
});
