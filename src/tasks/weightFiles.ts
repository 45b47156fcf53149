import type {PickedDocument} from '../device/Documents';
import {exportText} from '../rules/csv/exportText';
import type {Recipe} from '../rules/csv/layout';
import {openTable, refusalOfSize} from '../rules/csv/openTable';
import {
  readInSlices,
  type FileReading,
  type RowsRead,
} from '../rules/csv/readRows';
import {splitRepeats} from '../rules/csv/repeats';
import type {Table} from '../rules/csv/table';
import {isoDate} from '../rules/dateText';
import {Refusal} from '../rules/Refusal';
import {bytesOfText} from '../rules/utf8';
import type {Task} from '../store/createAppStore';
import {selectToday} from '../store/selectors';
import {weighInsAdded, weighInsDeleted} from '../store/weighIns';
import {handOver, type Destination} from './handOver';
import {carryOn, type Job} from './Job';
import {readDocument} from './pickDocument';
import {save, type Undoable} from './save';
import {newWeighIn} from './weighIns';

const letScreenDraw = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

const checkSize = (size: number): void => {
  const refusal = refusalOfSize(size);
  if (refusal) {
    throw new Refusal(refusal);
  }
};

export const openWeightFile =
  (document: PickedDocument): Task<Promise<Table>> =>
  async (_dispatch, _getState, {device: {files}}) => {
    const bytes = await readDocument(
      files,
      document,
      checkSize,
      ({size, bytesAt}) => bytesAt(0, size),
    );
    const opened = openTable(bytes);
    if ('refusal' in opened) {
      throw new Refusal(opened.refusal);
    }
    return opened.table;
  };

export const readWeightRows =
  (recipe: Recipe, job: Job): Task<Promise<RowsRead>> =>
  async (_dispatch, _getState, {device: {clock}}) => {
    const slices = readInSlices(recipe, clock.zone, clock.now());
    let step = slices.next();
    while (!step.done) {
      carryOn(job, step.value);
      await letScreenDraw();
      step = slices.next();
    }
    carryOn(job, 1);
    return step.value;
  };

/** Repeats are left out here too, so that a second tap on Import adds nothing. */
export const importReadings =
  (readings: FileReading[]): Undoable =>
  (dispatch, getState, {device}) => {
    const {fresh} = splitRepeats(readings, getState().weighIns);
    const added = fresh.map(reading => newWeighIn(reading, 'import', device));
    return added.length > 0 && dispatch(save(weighInsAdded(added)))
      ? save(weighInsDeleted(added.map(({id}) => id)))
      : null;
  };

export const exportWeights =
  (destination: Destination, job: Job): Task<Promise<boolean>> =>
  (dispatch, getState) => {
    const state = getState();
    const bytes = bytesOfText(
      exportText(state.weighIns, state.settings.defaultUnit),
    );
    const name = `weighstone-weights-${isoDate(selectToday(state))}.csv`;
    return dispatch(
      handOver(
        {name, mimeType: 'text/csv', write: append => append(bytes)},
        destination,
        job,
      ),
    );
  };
