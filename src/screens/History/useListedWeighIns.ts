import {useMemo} from 'react';
import type {HeldWeighIn, WeighIn} from '../../rules/records/records';
import type {Day} from '../../rules/time/days';
import {weighInsBetween} from '../../rules/weighIns/weighIns';
import {useAppSelector} from '../../store/hooks';
import {selectListedWeighIns} from '../../store/slices/weighIns';

/** The weigh-ins that History lists from `first` through `last`, held ones too, newest first. */
export const useListedWeighIns = (
  first: Day,
  last: Day,
): (WeighIn | HeldWeighIn)[] => {
  const weighIns = useAppSelector(selectListedWeighIns);
  return useMemo(
    () => weighInsBetween(weighIns, first, last).reverse(),
    [weighIns, first, last],
  );
};
