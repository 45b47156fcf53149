import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {Navigation} from '../../routes';
import type {Task} from '../../store/createAppStore';
import {useAppDispatch} from '../../store/hooks';

type Saver = {
  saveNew: (create: (id: string) => Task<boolean>) => void;
  saveEdit: (task: Task<boolean>) => void;
};

/** Runs the editor's save, once, and leaves for the detail of what was saved. */
export const useSaveAndLeave = (hasChanges: boolean): Saver => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {random} = useDevice();
  const guard = useDiscardGuard(hasChanges);
  const {isTablet} = useBreakpoints();

  const saveOnce = (task: Task<boolean>, leave: () => void): void => {
    if (!guard.isSaved() && dispatch(task)) {
      // An Undo that is still on offer would take this edit back too.
      showToast(null);
      guard.markSaved();
      leave();
    }
  };

  return {
    saveNew: create => {
      const goalId = random.uuid();
      saveOnce(create(goalId), () =>
        isTablet
          ? navigation.popTo('Home', {goalId})
          : navigation.replace('GoalDetail', {goalId}),
      );
    },
    saveEdit: task => saveOnce(task, navigation.goBack),
  };
};
