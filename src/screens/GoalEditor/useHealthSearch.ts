import {useEffect, useRef, useState} from 'react';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import type {WeighIn} from '../../rules/records/records';
import {entryOf, type WeightEntry} from '../../rules/weights/weightEntry';
import {useAppDispatch} from '../../store/hooks';
import {nearestInHealth} from '../../tasks/health/history';

type Search = 'not-started' | 'looking' | 'nothing-found' | WeighIn;

/** Looks for the draft's start weight. A slow answer never replaces what was typed meanwhile. */
export const useHealthSearch = (
  draft: GoalDraft,
  onFound: (startWeight: WeightEntry) => void,
): [Search, () => Promise<void>] => {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState<Search>('not-started');
  const isOvertaken = useRef(false);
  useEffect(() => {
    isOvertaken.current = true;
  }, [draft.startWeight, draft.startDate, draft.unit]);

  const find = async (): Promise<void> => {
    isOvertaken.current = false;
    setSearch('looking');
    const found = await dispatch(nearestInHealth(draft.startDate));
    setSearch(found ?? 'nothing-found');
    if (found && !isOvertaken.current) {
      onFound(entryOf(found.weightKg, draft));
    }
  };

  return [search, find];
};
