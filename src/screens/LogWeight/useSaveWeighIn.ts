import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useShowToast} from '../../contexts/ToastContext';
import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import type {WeighIn} from '../../rules/records/records';
import {weightText, type Notation} from '../../rules/weights/weightText';
import {useAppDispatch} from '../../store/hooks';
import {weighInNews} from '../../store/progressSelectors';
import type {RootState} from '../../store/rootReducer';
import type {Undoable} from '../../tasks/save';
import {
  editWeighIn,
  logWeighIn,
  replaceWeighIn,
  type WeighInDetails,
} from '../../tasks/weighIns';

type Form = {
  edited: WeighIn | undefined;
  notation: Notation;
  guard: DiscardGuard;
};

/** `replaced` is a weigh-in that the new one takes the place of. */
export type SaveWeighIn = (details: WeighInDetails, replaced?: WeighIn) => void;

/** Saves the weigh-in, says what it meant for each goal, and closes the screen. */
export const useSaveWeighIn = ({
  edited,
  notation,
  guard,
}: Form): SaveWeighIn => {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const taskFor = (details: WeighInDetails, replaced?: WeighIn): Undoable => {
    if (edited) {
      return editWeighIn(edited, details);
    }
    return replaced ? replaceWeighIn(replaced, details) : logWeighIn(details);
  };

  return (details, replaced) => {
    if (guard.isSaved()) {
      return;
    }
    const before = store.getState();
    const {isSaved, undo} = dispatch(taskFor(details, replaced));
    if (isSaved) {
      showToast({
        title: `Saved ${weightText(details.weightKg, notation)}`,
        ...weighInNews(before, store.getState(), details, notation),
        onUndo: () => dispatch(undo),
      });
      guard.markSaved();
      navigation.goBack();
    }
  };
};
