import type {Checkpoint, Goal, WeighIn} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {checkpointsOfGoal} from './checkpoints';
import {goalFigures, type GoalFigures} from './goalFigures';
import {goalStateOf, type GoalState} from './goalState';
import {milestonesOf, type Milestone} from './milestones';
import {isQuickPace} from './pace';
import {standingOf, type Standing} from './standing';

/** A goal with everything that the screens say about it. */
export type GoalReport = GoalState & {
  checkpoints: Checkpoint[];
  figures: GoalFigures;
  milestones: Milestone[];
  standing: Standing;
};

export const goalReport = (
  goal: Goal,
  allCheckpoints: Checkpoint[],
  weighIns: WeighIn[],
  today: Day,
): GoalReport => {
  const state = goalStateOf(goal, weighIns, today);
  const checkpoints = checkpointsOfGoal(allCheckpoints, goal.id);
  const figures = goalFigures(state);
  return {
    ...state,
    checkpoints,
    figures,
    milestones: milestonesOf(state, figures.reachedOn),
    standing: standingOf(state, figures, checkpoints),
  };
};

/** In the last week of a goal that is on track, a day's swing alone would look quick. */
export const needsQuickPace = ({figures, standing}: GoalReport): boolean =>
  standing.kind !== 'reached' &&
  (standing.kind === 'behind' || figures.daysLeft >= WEEK_DAYS) &&
  isQuickPace(figures.requiredWeeklyKg ?? 0, figures.currentKg);
