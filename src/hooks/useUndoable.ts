import {useShowToast, type Toast} from '../contexts/ToastContext';
import {useAppDispatch} from '../store/hooks';
import type {Undoable} from '../tasks/save';

/** Gives a function that runs a task, shows a toast with its Undo, and tells whether it saved. */
export const useUndoable = (): ((task: Undoable, toast: Toast) => boolean) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return (task, toast) => {
    const {isSaved, undo} = dispatch(task);
    if (isSaved) {
      showToast({...toast, onUndo: () => dispatch(undo)});
    }
    return isSaved;
  };
};
