import type {Checkpoint, Goal, WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {checkpointsOfGoal} from './checkpoints';
import {goalFigures, type GoalFigures} from './goalFigures';
import {standingOf, type Standing} from './standing';

/** A goal with everything that the screens say about it. */
export type GoalReport = {
  goal: Goal;
  checkpoints: Checkpoint[];
  figures: GoalFigures;
  standing: Standing;
};

export const goalReport = (
  goal: Goal,
  allCheckpoints: Checkpoint[],
  weighIns: WeighIn[],
  today: Day,
): GoalReport => {
  const figures = goalFigures(goal, weighIns, today);
  return {
    goal,
    checkpoints: checkpointsOfGoal(allCheckpoints, goal.id),
    figures,
    standing: standingOf(goal, figures, weighIns, today),
  };
};
