import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import type {LastImport, WeighIn} from '../../rules/records/records';
import {changedByUser} from '../../rules/weighIns/tombstones';
import type {RootState} from '../rootReducer';
import {selectTombstones} from './tombstones';
import {selectWeighIns} from './weighIns';

export const lastImportChanged = createAction<LastImport | null>(
  'lastImport/changed',
);

export const lastImportReducer: Reducer<LastImport | null> = (
  lastImport = null,
  action,
) => (lastImportChanged.match(action) ? action.payload : lastImport);

/**
 * The last import, with the weigh-ins that taking it back would remove, or null
 * if none are left. One that the user has corrected since is theirs, and stays.
 */
export const selectLastImport = createSelector(
  [(state: RootState) => state.lastImport, selectWeighIns, selectTombstones],
  (
    lastImport,
    all,
    tombstones,
  ): (LastImport & {weighIns: WeighIn[]}) | null => {
    if (!lastImport) {
      return null;
    }
    const isChanged = changedByUser(tombstones);
    const weighIns = all.filter(
      ({id, source, enteredAt}) =>
        source === 'import' &&
        enteredAt === lastImport.enteredAt &&
        !isChanged(id),
    );
    return weighIns.length > 0 ? {...lastImport, weighIns} : null;
  },
);
