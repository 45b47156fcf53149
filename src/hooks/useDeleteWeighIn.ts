import {useDevice} from '../contexts/DeviceContext';
import {useShowToast} from '../contexts/ToastContext';
import type {WeighIn} from '../rules/records/records';
import {weightText} from '../rules/weights/weightText';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {deleteWeighIn} from '../tasks/weighIns';
import {useNotation} from './useNotation';

/** Gives a function that deletes a weigh-in, offers Undo, and tells whether it worked. */
export const useDeleteWeighIn = (): ((weighIn: WeighIn) => boolean) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const notation = useNotation();
  const {health} = useDevice();
  const isWriting = useAppSelector(state => state.settings.healthWrite);

  return weighIn => {
    const {weightKg, source, healthSampleId} = weighIn;
    const staysInHealth =
      source === 'health' || (healthSampleId !== null && !isWriting);
    const {isSaved, undo} = dispatch(deleteWeighIn(weighIn));
    if (isSaved) {
      showToast({
        title: `Deleted ${weightText(weightKg, notation)}`,
        lines: staysInHealth ? [`It stays in ${health.name}.`] : [],
        onUndo: () => dispatch(undo),
      });
    }
    return isSaved;
  };
};
