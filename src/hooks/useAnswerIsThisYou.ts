import {useStore} from 'react-redux';
import {useShowToast} from '../contexts/ToastContext';
import type {ScaleAnswer} from '../rules/health/answers';
import {counted} from '../rules/words';
import {useAppDispatch} from '../store/hooks';
import type {RootState} from '../store/rootReducer';
import {answerIsThisYou} from '../tasks/health/answers';

const countNotMe = ({heldWeighIns}: RootState): number =>
  heldWeighIns.filter(({status}) => status === 'not-me').length;

const summary = (before: RootState, after: RootState): string => {
  const added = after.weighIns.length - before.weighIns.length;
  return added > 0
    ? `Counted ${counted(added, 'reading')} as yours`
    : `Left out ${counted(countNotMe(after) - countNotMe(before), 'reading')}`;
};

/** Gives a function that answers "Is this you?" or reverses an answer, says how many it covered, offers Undo, and tells whether it saved. */
export const useAnswerIsThisYou = (): ((
  ...answers: ScaleAnswer[]
) => boolean) => {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return (...answers) => {
    const before = store.getState();
    const {isSaved, undo} = dispatch(answerIsThisYou(...answers));
    if (isSaved) {
      showToast({
        title: summary(before, store.getState()),
        lines: ['You can change this in History.'],
        onUndo: () => dispatch(undo),
      });
    }
    return isSaved;
  };
};
