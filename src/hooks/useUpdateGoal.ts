import {useShowToast, type Toast} from '../contexts/ToastContext';
import type {Goal} from '../rules/records/records';
import {useAppDispatch} from '../store/hooks';
import {updateGoal} from '../tasks/goals';

/** Gives a function that saves a change to the goal, says so with an Undo, and tells whether it worked. */
export const useUpdateGoal = (
  goal: Goal,
): ((changed: Goal, toast: Toast) => boolean) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return (changed, toast) => {
    const isSaved = dispatch(updateGoal(changed));
    if (isSaved) {
      showToast({...toast, onUndo: () => dispatch(updateGoal(goal))});
    }
    return isSaved;
  };
};
