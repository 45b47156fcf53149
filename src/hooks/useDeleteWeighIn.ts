import {useDevice} from '../contexts/DeviceContext';
import type {WeighIn} from '../rules/records/records';
import {weightText} from '../rules/weights/weightText';
import {useAppSelector} from '../store/hooks';
import {deleteWeighIn} from '../tasks/weighIns';
import {useNotation} from './useNotation';
import {useUndoable} from './useUndoable';

/** Gives a function that deletes a weigh-in, offers Undo, and tells whether it worked. */
export const useDeleteWeighIn = (): ((weighIn: WeighIn) => boolean) => {
  const run = useUndoable();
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

  return weighIn =>
    run(deleteWeighIn(weighIn), {
      title: `Deleted ${weightText(weighIn.weightKg, notation)}`,
      lines: healthLines(weighIn),
    });
};
