import {idsOf} from '../rules/lists';
import type {WeighIn} from '../rules/records/records';
import {splitNewRows} from '../rules/weighIns/twins';
import type {Task} from '../store/createAppStore';
import {lastImportChanged, selectLastImport} from '../store/slices/lastImport';
import {weighInsAdded, weighInsDeleted} from '../store/slices/weighIns';
import {rereadDaysOf, saveAndSync} from './health/sync';
import {save, type Undoable} from './save';
import {newWeighIn, type WeighInDetails} from './weighIns';

/** An import is known by its entry time, so no two may share one, whatever the clock says. */
const unusedEntryTime = (weighIns: WeighIn[], now: number): number => {
  const used = new Set(
    weighIns
      .filter(({source}) => source === 'import')
      .map(({enteredAt}) => enteredAt),
  );
  let enteredAt = now;
  while (used.has(enteredAt)) {
    enteredAt += 1;
  }
  return enteredAt;
};

/** It leaves no tombstone, so the file can be imported again. */
export const takeBackLastImport = (): Task<boolean> => (dispatch, getState) => {
  const weighIns = selectLastImport(getState())?.weighIns ?? [];
  return dispatch(
    saveAndSync(
      weighInsDeleted(idsOf(weighIns)),
      lastImportChanged(null),
      rereadDaysOf(weighIns),
    ),
  );
};

/** Twins are left out here too, so that a second tap on Import adds nothing. */
export const importWeighIns =
  (rows: WeighInDetails[], fileName: string): Undoable =>
  (dispatch, getState, {device}) => {
    const {fresh} = splitNewRows(rows, getState());
    if (fresh.length === 0) {
      return {isSaved: true, undo: () => true};
    }
    const enteredAt = unusedEntryTime(getState().weighIns, device.clock.now());
    const added = fresh.map(row => ({
      ...newWeighIn(row, 'import', device),
      enteredAt,
    }));
    return {
      isSaved: dispatch(
        save(weighInsAdded(added), lastImportChanged({fileName, enteredAt})),
      ),
      undo: takeBackLastImport(),
    };
  };
