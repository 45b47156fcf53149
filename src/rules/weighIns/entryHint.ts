import type {GoalReport} from '../goals/goalReport';
import type {WeighIn} from '../records/records';
import {dayOf, type Day, type Moment} from '../time/days';
import type {ParsedEntry} from '../weights/weightEntry';
import {shownChangeKg} from '../weights/weights';
import {differenceText, weightText, type Notation} from '../weights/weightText';
import {contradictedKg} from './typos';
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
    contradictedKg({...moment, id: editedId, weightKg}, weighIns, startKg);
  if (!knownKg) {
    return null;
  }
  const jumpKg = shownChangeKg(knownKg, weightKg, notation.unit);
  const jump = differenceText(jumpKg, notation);
  const known = weightText(knownKg, notation);
  return {text: `That is ${jump} from ${known}. Is it right?`, tone: 'caution'};
};

/** "Today’s target 89.0 kg". With several goals, each target has its goal's name. */
const targetTexts = (
  reports: GoalReport[],
  day: Day,
  today: Day,
  notation: Notation,
): string[] =>
  reports.flatMap(({goal, checkpoints}) => {
    const checkpoint = checkpoints.find(({date}) => date === day);
    const soleName = day === today ? 'Today’s target' : 'That day’s target';
    const name = reports.length > 1 ? `${goal.name}:` : soleName;
    return checkpoint
      ? [`${name} ${weightText(checkpoint.targetKg, notation)}`]
      : [];
  });

const targetAndLast = (
  {moment, editedId, notation}: EntrySoFar,
  reports: GoalReport[],
  weighIns: WeighIn[],
  today: Day,
): Hint => {
  const day = dayOf(moment);
  const last = latestBetween(weighIns, -Infinity, editedId ? day - 1 : day);
  const facts = [
    ...targetTexts(reports, day, today, notation),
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
