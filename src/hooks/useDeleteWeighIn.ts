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

  const healthLines = ({source, healthSampleId}: WeighIn): string[] => {
    if (healthSampleId === null) {
      return [];
    }
    if (source === 'health') {
      return [`It stays in ${health.name}.`];
    }
    return isWriting
      ? []
      : [`It stays in ${health.name} until writing is on again.`];
  };

  return weighIn => {
    const {isSaved, undo} = dispatch(deleteWeighIn(weighIn));
    if (isSaved) {
      showToast({
        title: `Deleted ${weightText(weighIn.weightKg, notation)}`,
        lines: healthLines(weighIn),
        onUndo: () => dispatch(undo),
      });
    }
    return isSaved;
  };
};
