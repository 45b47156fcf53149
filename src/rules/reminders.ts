import {hasEnded} from './goals/plan';
import {breakOn} from './goals/planChanges';
import {weekStartOf} from './keeping/range';
import {idsOf} from './lists';
import type {Archivable, Records} from './records/records';
import {dayAt, momentOn, WEEK_DAYS, type Day, type Zone} from './time/days';
import {latestOn} from './weighIns/weighIns';

/** iOS keeps 64 scheduled notifications at most. */
const MOST_REMINDERS = 60;

/** It shows on the lock screen, so it names no weight and no goal. */
export const REMINDER_TEXT = {
  title: 'Time to check in',
  body: 'It only takes a moment.',
};

/** With a few to spare, for days that turn out to be weighed or past. */
const daysFrom = (first: Day, step: number): Day[] =>
  Array.from({length: MOST_REMINDERS + 2}, (_, index) => first + index * step);

const isActive = ({archived}: Archivable): boolean => !archived;

/** A kept weight has no checkpoints, so it gets a day a week. */
const checkpointDays = (
  {goals, checkpoints, keptWeights}: Records,
  today: Day,
): Day[] => {
  const activeIds = new Set(idsOf(goals.filter(isActive)));
  const days = checkpoints
    .filter(({goalId, date}) => date >= today && activeIds.has(goalId))
    .map(({date}) => date);
  const weekly = keptWeights
    .filter(isActive)
    .flatMap(kept => daysFrom(weekStartOf(kept, today), WEEK_DAYS));
  return [...new Set(days.concat(weekly))].sort((a, b) => a - b);
};

/** Today, unless every goal that is under way is on a break. Then it is the day after the first return. */
const firstDailyReminder = ({goals, keptWeights}: Records, today: Day): Day => {
  const firstDays = goals
    .filter(
      goal =>
        isActive(goal) && goal.startDate <= today && !hasEnded(goal, today),
    )
    .map(goal => breakOn(goal, today) ?? breakOn(goal, today - 1))
    .map(pause => (pause ? pause.resumeDay + 1 : today));
  return firstDays.length === 0 || keptWeights.some(isActive)
    ? today
    : Math.min(...firstDays);
};

/** The instants of the next reminders, soonest first. */
export const nextReminders = (
  records: Records,
  now: number,
  zone: Zone,
): number[] => {
  const {reminderMode, reminderMinute} = records.settings;
  if (reminderMode === 'off') {
    return [];
  }
  const today = dayAt(now, zone);
  const days =
    reminderMode === 'daily'
      ? daysFrom(firstDailyReminder(records, today), 1)
      : checkpointDays(records, today);
  const instants: number[] = [];
  for (const day of days) {
    const instant = momentOn(day, reminderMinute, zone).takenAt;
    if (instant > now && !latestOn(records.weighIns, day)) {
      instants.push(instant);
    }
    if (instants.length === MOST_REMINDERS) {
      break;
    }
  }
  return instants;
};
