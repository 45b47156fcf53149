import type {GoalReport} from '../goals/goalReport';
import type {WeighIn} from '../records/records';
import {dayOf, type Day, type Moment} from '../time/days';
import type {ParsedEntry} from '../weights/weightEntry';
import {shownChangeKg} from '../weights/weights';
import {differenceText, weightText, type Notation} from '../weights/weightText';
import {contradictedKg} from './nearbyWeights';
import {latestBetween} from './weighIns';

export type EntrySoFar = {
  /** Null while nothing is typed. */
  parsed: ParsedEntry | null;
  moment: Moment;
  isInFuture: boolean;
  editedId: string | undefined;
  notation: Notation;
};

type Hint = {text: string; tone: 'muted' | 'caution' | 'bad'};

const slipQuestion = (
  {parsed, moment, editedId, notation}: EntrySoFar,
  weighIns: WeighIn[],
  startKg: number | undefined,
): Hint | null => {
  const weightKg = parsed?.kg;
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
  const {parsed, isInFuture} = entry;
  if (isInFuture) {
    return {text: 'A weigh-in can’t be in the future', tone: 'bad'};
  }
  if (parsed?.kg === null) {
    const tone = parsed.mayBeUnfinished ? 'muted' : 'bad';
    return {text: parsed.problem, tone};
  }
  return (
    slipQuestion(entry, weighIns, reports.at(0)?.goal.startWeightKg) ??
    targetAndLast(entry, reports, weighIns, today)
  );
};
