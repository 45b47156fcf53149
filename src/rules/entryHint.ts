import {dayOf, type Day, type Moment} from './days';
import type {GoalReport} from './goalReport';
import {contradictedBy} from './nearbyWeights';
import type {WeighIn} from './records';
import type {EntryReading} from './weightEntry';
import {shownChangeKg} from './weights';
import {differenceText, weightText, type Notation} from './weightText';

export type EntrySoFar = {
  /** Null while nothing is typed. */
  reading: EntryReading | null;
  moment: Moment;
  editedId: string | undefined;
  notation: Notation;
};

type Hint = {text: string; tone: 'muted' | 'caution' | 'bad'};

const doubt = (
  {reading, moment, editedId, notation}: EntrySoFar,
  weighIns: WeighIn[],
): Hint | null => {
  const weightKg = reading?.kg;
  const previous =
    weightKg && contradictedBy(weighIns, {...moment, id: editedId, weightKg});
  if (!previous) {
    return null;
  }
  const jumpKg = shownChangeKg(previous.weightKg, weightKg, notation.unit);
  const jump = differenceText(jumpKg, notation);
  const last = weightText(previous.weightKg, notation);
  return {text: `That is ${jump} from ${last}. Is it right?`, tone: 'caution'};
};

const context = (
  {moment, notation}: EntrySoFar,
  reports: GoalReport[],
  last: WeighIn | undefined,
  today: Day,
): Hint => {
  const day = dayOf(moment);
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
  const {reading} = entry;
  if (reading?.kg === null) {
    const tone = reading.mayBeUnfinished ? 'muted' : 'bad';
    return {text: reading.problem, tone};
  }
  return (
    doubt(entry, weighIns) ?? context(entry, reports, weighIns.at(-1), today)
  );
};
