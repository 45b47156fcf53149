import type {Records} from './records/records';
import {dayAt, momentOn, type Day, type Zone} from './time/days';
import {latestOn} from './weighIns/weighIns';

/** iOS keeps 64 scheduled notifications at most. */
const MOST_REMINDERS = 60;

/** It shows on the lock screen, so it names no weight and no goal. */
export const REMINDER_TEXT = {
  title: 'Time to check in',
  body: 'It only takes a moment.',
};

const checkpointDays = ({goals, checkpoints}: Records, today: Day): Day[] => {
  const activeIds = new Set(
    goals.filter(({archived}) => !archived).map(({id}) => id),
  );
  const days = checkpoints
    .filter(({goalId, date}) => date >= today && activeIds.has(goalId))
    .map(({date}) => date);
  return [...new Set(days)].sort((a, b) => a - b);
};

/** With a few to spare, for days that turn out to be weighed or past. */
const everyDay = (today: Day): Day[] =>
  Array.from({length: MOST_REMINDERS + 2}, (_, days) => today + days);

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
    reminderMode === 'daily' ? everyDay(today) : checkpointDays(records, today);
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
