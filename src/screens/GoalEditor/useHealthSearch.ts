import {useEffect, useState} from 'react';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {canRead} from '../../rules/health/access';
import type {WeighIn} from '../../rules/records/records';
import {dayOf} from '../../rules/time/days';
import {nearestTo} from '../../rules/weighIns/weighIns';
import {entryOf, type WeightEntry} from '../../rules/weights/weightEntry';
import type {Task} from '../../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';

/** A weigh-in further than this from the start date is offered, not taken. */
const NEAR_DAYS = 14;

type Search =
  | {step: 'idle'}
  | {step: 'looking' | 'open'; asked: GoalDraft}
  | {step: 'done'; used: WeighIn};

type HealthSearch = {
  /** While it is "open", nothing near has come yet, and a late answer is still used. */
  search: Search;
  /** The weigh-in nearest the start date, once the store has answered. */
  nearest: WeighIn | undefined;
  /** Starts looking, with a task that reads the store. */
  start: (read: Task<Promise<void>>) => Promise<void>;
  take: (weighIn: WeighIn) => void;
};

const selectHasAnswered = ({healthStatus, settings}: RootState): boolean =>
  settings.healthRead &&
  canRead(healthStatus.access ?? 'denied') &&
  healthStatus.lastRead !== 'unanswered';

const isOvertaken = (search: Search, draft: GoalDraft): boolean =>
  'asked' in search &&
  (search.asked.startWeight !== draft.startWeight ||
    search.asked.startDate !== draft.startDate);

/** Looks for the draft's start weight. A slow answer never replaces what was typed meanwhile. */
export const useHealthSearch = (
  draft: GoalDraft,
  onFound: (startWeight: WeightEntry) => void,
): HealthSearch => {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState<Search>({step: 'idle'});
  if (isOvertaken(search, draft)) {
    setSearch({step: 'idle'});
  }
  const nearest = useAppSelector(state =>
    selectHasAnswered(state)
      ? nearestTo(state.weighIns, draft.startDate)
      : undefined,
  );

  const start = async (read: Task<Promise<void>>): Promise<void> => {
    setSearch({step: 'looking', asked: draft});
    await dispatch(read);
    setSearch(now => (now.step === 'looking' ? {...now, step: 'open'} : now));
  };

  const take = (used: WeighIn): void => {
    setSearch({step: 'done', used});
    onFound(entryOf(used.weightKg, draft));
  };

  useEffect(() => {
    const isNear =
      nearest && Math.abs(dayOf(nearest) - draft.startDate) <= NEAR_DAYS;
    if (search.step === 'open' && isNear) {
      take(nearest);
    }
  });

  return {search, nearest, start, take};
};
