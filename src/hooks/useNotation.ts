import {useMemo} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import type {Unit} from '../rules/weights/weights';
import type {Notation} from '../rules/weights/weightText';
import {useAppSelector} from '../store/hooks';

/** How to write weights: in a goal's unit if given, or else the default one. */
export const useNotation = (goalUnit?: Unit): Notation => {
  const unit = useAppSelector(state => goalUnit ?? state.settings.defaultUnit);
  const {decimalMark} = useDevice().region;
  return useMemo(() => ({unit, decimalMark}), [unit, decimalMark]);
};
