import {
  createCheckpoints,
  judgeCheckpoints,
} from '../../src/rules/goals/checkpoints';
import {goalReport} from '../../src/rules/goals/goalReport';
import {emptyRecords} from '../../src/rules/records/collections';
import {calendarDay, momentOn, weekdayOf} from '../../src/rules/time/days';
import {kgOf} from '../../src/rules/weights/weights';

/** Monday 4 January 2027. Builders count their days from here. */
export const START = calendarDay(2027, 1, 4);

export const UTC = () => 0;
export const KG = {unit: 'kg', decimalMark: '.'};
export const LB = {unit: 'lb', decimalMark: '.'};
export const ST = {unit: 'st', decimalMark: '.'};

export const lb = pounds => kgOf(pounds, 'lb');

let lastId = 0;
const anId = () => `id-${++lastId}`;

export const aMoment = (day = 0, hour = 7) =>
  momentOn(START + day, hour * 60, UTC);

/** By default, 90 to 80 kg over 70 days, weekly. */
export const aGoal = ({day = 0, days = 70, ...fields} = {}) => ({
  id: anId(),
  name: 'Spring target',
  startWeightKg: 90,
  startDate: START + day,
  targetWeightKg: 80,
  targetDate: START + day + days,
  frequency: 'weekly',
  unit: 'kg',
  adaptive: false,
  weighInDay: weekdayOf(fields.startDate ?? START + day),
  countsNearbyDays: false,
  changes: [],
  nearbyDaysOffered: false,
  archived: false,
  archivedOn: fields.archived ? START + day : null,
  createdAt: aMoment(day).takenAt,
  updatedAt: aMoment(day).takenAt,
  ...fields,
});

export const aWeighIn = ({day = 0, hour = 7, ...fields} = {}) => ({
  id: anId(),
  weightKg: 85,
  ...aMoment(day, hour),
  source: 'manual',
  healthSampleId: null,
  note: '',
  writtenToHealth: false,
  enteredAt: aMoment(day, hour).takenAt,
  ...fields,
});

/** One weigh-in for each `day: kg`, oldest first. */
export const weighInsOf = kgByDay =>
  Object.entries(kgByDay)
    .map(([day, weightKg]) => aWeighIn({day: Number(day), weightKg}))
    .sort((a, b) => a.takenAt - b.takenAt);

export const aPhoto = ({day = 0, id = anId(), ...fields} = {}) => ({
  id,
  filePath: `${id}.jpg`,
  ...aMoment(day),
  weighInId: null,
  width: 600,
  height: 900,
  enteredAt: aMoment(day).takenAt,
  ...fields,
});

/** JPEG's first bytes, a label, then every byte value. */
export const jpegBytes = (label = '') =>
  `\xff\xd8\xff${label}${String.fromCharCode(...Array(256).keys())}`;

export const checkpointsOf = (goal, weighIns = [], today = 0) =>
  judgeCheckpoints(
    createCheckpoints(goal, anId),
    [goal],
    weighIns,
    START + today,
  );

export const reportOf = (goal, weighIns = [], today = 0) =>
  goalReport(
    goal,
    checkpointsOf(goal, weighIns, today),
    weighIns,
    START + today,
  );

export const someRecords = ({
  goals = [],
  settings = {},
  ...collections
} = {}) => ({
  ...emptyRecords('kg'),
  goals,
  checkpoints: goals.flatMap(goal => createCheckpoints(goal, anId)),
  settings: {...emptyRecords('kg').settings, ...settings},
  ...collections,
});

/** A weigh-in a day, from 90 kg on day 0 through `lastDay`. */
export const steadyLog = (lastDay, weeklyKg) =>
  Array.from({length: lastDay + 1}, (_, day) =>
    aWeighIn({day, weightKg: 90 + (weeklyKg * day) / 7}),
  );
