import {isObject, type Unchecked} from '../../rules/records/checks';
import {dayAt, systemZone, weekdayOf} from '../../rules/time/days';

const mapRows = (
  rows: unknown,
  migrate: (row: Unchecked) => Unchecked,
): unknown =>
  Array.isArray(rows) &&
  rows.map((row: unknown) => isObject(row) && migrate(row));

/** Version 5 knew one change of plan: turning adaptive on part way. */
const migrateGoal = ({adaptiveSince, ...goal}: Unchecked): Unchecked => {
  const {targetWeightKg, targetDate, frequency, unit, updatedAt} = goal;
  const newTerms = {
    weighInDay: weekdayOf(Number(goal.startDate)),
    countsNearbyDays: false,
  };
  const turnedAdaptive = {
    kind: 'switch',
    day: adaptiveSince,
    before: {
      targetWeightKg,
      targetDate,
      frequency,
      unit,
      adaptive: false,
      ...newTerms,
    },
    resumeDay: adaptiveSince,
    madeAt: updatedAt,
  };
  return {
    ...goal,
    ...newTerms,
    changes: adaptiveSince === null ? [] : [turnedAdaptive],
    nearbyDaysOffered: false,
    archivedOn: goal.archived ? dayAt(Number(updatedAt), systemZone) : null,
  };
};

const migrateCheckpoint = (checkpoint: Unchecked): Unchecked => ({
  ...checkpoint,
  weighedOn: checkpoint.actualKg === null ? null : checkpoint.date,
});

export const goalsToVersion6 = (data: Unchecked): Unchecked => ({
  goals: mapRows(data.goals, migrateGoal),
  checkpoints: mapRows(data.checkpoints, migrateCheckpoint),
});
