import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useNotation} from '../../contexts/useNotation';
import type {Navigation} from '../../routes';
import type {WeighIn} from '../../rules/records';
import {weightText} from '../../rules/weightText';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteWeighIn} from '../../tasks/weighIns';

export const useWeighInActions = (
  weighIn: WeighIn,
): {edit: () => void; remove: () => void} => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const notation = useNotation();
  const {health} = useDevice();
  const isWriting = useAppSelector(state => state.settings.healthWrite);
  const staysInHealth =
    weighIn.source === 'health' ||
    (weighIn.healthSampleId !== null && !isWriting);

  return {
    edit: () => navigation.navigate('LogWeight', {weighInId: weighIn.id}),
    remove: () => {
      const undo = dispatch(deleteWeighIn(weighIn.id));
      if (undo) {
        showToast({
          title: `Deleted ${weightText(weighIn.weightKg, notation)}`,
          lines: staysInHealth ? [`It stays in ${health.name}.`] : [],
          onUndo: () => dispatch(undo),
        });
      }
    },
  };
};
