import type {Plan} from '../records/records';
import {dayOf, WEEK_DAYS} from '../time/days';
import {
  differenceText,
  roundWeightText,
  weightPairText,
  type Notation,
} from '../weights/weightText';
import {counted} from '../words';
import type {GoalReport} from './goalReport';
import {countEarned, type Milestone} from './milestones';
import {isLoss, towardsGoal} from './plan';

const doneWord = (plan: Plan): string => (isLoss(plan) ? 'lost' : 'gained');

/** "4.8 kg lost" */
export const progressText = (
  {goal, figures: {changeKg, latest}}: GoalReport,
  notation: Notation,
): string => {
  if (changeKg === 0) {
    return latest ? 'At the start' : 'Start weight';
  }
  const wrongWay = changeKg > 0 ? 'above the start' : 'below the start';
  return `${differenceText(changeKg, notation)} ${towardsGoal(goal, changeKg) > 0 ? doneWord(goal) : wrongWay}`;
};

/** "You lost 8.7 kg". A goal that went the other way gets no verdict. */
export const achievementText = (
  {goal, figures}: GoalReport,
  notation: Notation,
): string =>
  towardsGoal(goal, figures.changeKg) > 0
    ? `You ${doneWord(goal)} ${differenceText(figures.changeKg, notation)}`
    : 'This goal has ended';

/** "90.0 to 81.3 kg in 20 weeks" */
export const journeyText = (
  {goal, figures: {latest}}: GoalReport,
  notation: Notation,
): string => {
  if (!latest) {
    return 'It had no weigh-ins';
  }
  const days = Math.max(1, dayOf(latest) - goal.startDate);
  const time =
    days < 2 * WEEK_DAYS
      ? counted(days, 'day')
      : counted(Math.round(days / WEEK_DAYS), 'week');
  return `${weightPairText(goal.startWeightKg, 'to', latest.weightKg, notation)} in ${time}`;
};

/** "6 kg lost" */
export const milestoneName = (
  {amountKg}: Milestone,
  plan: Plan,
  notation: Notation,
): string => `${roundWeightText(amountKg, notation)} ${doneWord(plan)}`;

/** "2 of 5 milestones" */
export const milestoneTally = (milestones: Milestone[]): string =>
  `${countEarned(milestones)} of ${counted(milestones.length, 'milestone')}`;

/** "1.2 kg" */
export const distanceTo = (
  {amountKg}: Milestone,
  {goal, figures}: GoalReport,
  notation: Notation,
): string =>
  differenceText(amountKg - towardsGoal(goal, figures.changeKg), notation);
