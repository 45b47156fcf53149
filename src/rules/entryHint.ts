import {dayOf, type Day, type Moment} from './days';
import type {GoalReport} from './goalReport';
import {contradictedKg} from './nearbyWeights';
import type {WeighIn} from './records';
import {latestBetween} from './weighIns';
import type {EntryReading} from './weightEntry';
import {shownChangeKg} from './weights';
import {differenceText, weightText, type Notation} from './weightText';

export type EntrySoFar = {
  /** Null while nothing is typed. */
  reading: EntryReading | null;
  moment: Moment;
  isInFuture: boolean;
  editedId: string | undefined;
  notation: Notation;
};

type Hint = {text: string; tone: 'muted' | 'caution' | 'bad'};

const slipQuestion = (
  {reading, moment, editedId, notation}: EntrySoFar,
  weighIns: WeighIn[],
  startKg: number | undefined,
): Hint | null => {
  const weightKg = reading?.kg;
  const knownKg =
    weightKg &&
    contradictedKg(weighIns, startKg, {...moment, id: editedId, weightKg});
  if (!knownKg) {
    return null;
  }
  const jumpKg = shownChangeKg(knownKg, weightKg, notation.unit);
  const jump = differenceText(jumpKg, notation);
  const known = weightText(knownKg, notation);
  return {text: `That is ${jump} from ${known}. Is it right?`, tone: 'caution'};
};

const targetAndLast = (
  {moment, editedId, notation}: EntrySoFar,
  reports: GoalReport[],
  weighIns: WeighIn[],
  today: Day,
): Hint => {
  const day = dayOf(moment);
  const last = latestBetween(weighIns, -Infinity, editedId ? day - 1 : day);
  const checkpoint = reports
    .flatMap(({checkpoints}) => checkpoints)
    .find(({date}) => date === day);
  const whose = day === today ? 'Today’s' : 'That day’s';
  const facts = [
    checkpoint &&
      `${whose} target ${weightText(checkpoint.targetKg, notation)}`,
    last && `Last ${weightText(last.weightKg, notation)}`,
  ];
  return {
    text: facts.filter(Boolean).join(' · ') || 'Type your weight',
    tone: 'muted',
  };
};

/** The line under the number pad's display. */
export const entryHint = (
  entry: EntrySoFar,
  reports: GoalReport[],
  weighIns: WeighIn[],
  today: Day,
): Hint => {
  const {reading, isInFuture} = entry;
  if (isInFuture) {
    return {text: 'A weigh-in can’t be in the future', tone: 'bad'};
  }
  if (reading?.kg === null) {
    const tone = reading.mayBeUnfinished ? 'muted' : 'bad';
    return {text: reading.problem, tone};
  }
  return (
    slipQuestion(entry, weighIns, reports.at(0)?.goal.startWeightKg) ??
    targetAndLast(entry, reports, weighIns, today)
  );
};
