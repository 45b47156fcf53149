import type {Toast} from '../contexts/ToastContext';
import type {Goal} from '../rules/records/records';
import {changeGoal} from '../tasks/goals';
import {useUndoable} from './useUndoable';

/** Gives a function that saves a change to the goal, says so with an Undo, and tells whether it worked. */
export const useUpdateGoal = (
  goal: Goal,
): ((changed: Goal, toast: Toast) => boolean) => {
  const run = useUndoable();
  return (changed, toast) => run(changeGoal(goal, changed), toast);
};
