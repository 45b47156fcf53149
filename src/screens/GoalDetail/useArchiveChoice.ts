import type {Choice} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {Goal, KeptWeight} from '../../rules/records/records';
import {useAppDispatch} from '../../store/hooks';
import {setArchived} from '../../tasks/goals';
import {setKeptWeightArchived} from '../../tasks/keptWeights';

/** "Archive" or "Unarchive", whichever applies. */
export const useArchiveChoice = (row: Goal | KeptWeight): Choice => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const task =
    'targetDate' in row
      ? setArchived(row, !row.archived)
      : setKeptWeightArchived(row, !row.archived);
  return {
    label: row.archived ? 'Unarchive' : 'Archive',
    onPress: () => {
      if (dispatch(task)) {
        showToast({title: `Moved to ${row.archived ? 'Active' : 'Archived'}`});
      }
    },
  };
};
