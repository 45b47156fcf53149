import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {useShowToast} from '../../contexts/ToastContext';
import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import type {WeighIn} from '../../rules/records/records';
import {dayOf} from '../../rules/time/days';
import {weightText, type Notation} from '../../rules/weights/weightText';
import {useAppDispatch} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {selectResultLines} from '../../store/slices/goals';
import {
  editWeighIn,
  logWeighIn,
  type WeighInDetails,
} from '../../tasks/weighIns';

type Form = {
  edited: WeighIn | undefined;
  notation: Notation;
  guard: DiscardGuard;
};

/** Saves the weigh-in, says what it meant for each goal, and closes the screen. */
export const useSaveWeighIn = ({
  edited,
  notation,
  guard,
}: Form): ((details: WeighInDetails) => void) => {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return details => {
    if (guard.isSaved()) {
      return;
    }
    const {isSaved, undo} = dispatch(
      edited ? editWeighIn(edited, details) : logWeighIn(details),
    );
    if (!isSaved) {
      return;
    }
    showToast({
      title: `Saved ${weightText(details.weightKg, notation)}`,
      lines: selectResultLines(
        store.getState(),
        dayOf(details),
        notation.decimalMark,
      ),
      onUndo: () => dispatch(undo),
    });
    guard.markSaved();
    navigation.goBack();
  };
};
