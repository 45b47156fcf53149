import type {Choice} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {Goal} from '../../rules/records/records';
import {useAppDispatch} from '../../store/hooks';
import {setArchived} from '../../tasks/goals';

/** "Archive" or "Unarchive", whichever applies to the goal. */
export const useArchiveChoice = (goal: Goal): Choice => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return {
    label: goal.archived ? 'Unarchive' : 'Archive',
    onPress: () => {
      if (dispatch(setArchived(goal, !goal.archived))) {
        showToast({title: `Moved to ${goal.archived ? 'Active' : 'Archived'}`});
      }
    },
  };
};
