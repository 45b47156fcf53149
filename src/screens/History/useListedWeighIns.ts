import {useMemo} from 'react';
import type {WeighIn} from '../../rules/records/records';
import type {Day} from '../../rules/time/days';
import {weighInsBetween} from '../../rules/weighIns/weighIns';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';

/** The weigh-ins that History lists from `first` through `last`, newest first. */
export const useListedWeighIns = (first: Day, last: Day): WeighIn[] => {
  const weighIns = useAppSelector(selectWeighIns);
  return useMemo(
    () => weighInsBetween(weighIns, first, last).reverse(),
    [weighIns, first, last],
  );
};
