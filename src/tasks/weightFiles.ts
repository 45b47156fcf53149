import type {PickedDocument} from '../device/Documents';
import {exportText} from '../rules/csv/exportText';
import type {ParseOptions} from '../rules/csv/layout';
import {checkFileSize, openTable} from '../rules/csv/openTable';
import {
  readInSlices,
  type ParsedWeighIn,
  type RowsRead,
} from '../rules/csv/readRows';
import {splitRepeats} from '../rules/csv/repeats';
import type {Table} from '../rules/csv/table';
import type {Task} from '../store/createAppStore';
import {weighInsAdded, weighInsDeleted} from '../store/slices/weighIns';
import {exportCsv} from './exportCsv';
import type {Destination} from './exportFile';
import {throwIfAborted, type Job} from './Job';
import {readDocument} from './pickDocument';
import {save, type Undoable} from './save';
import {newWeighIn} from './weighIns';

const letScreenDraw = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export const openWeightFile =
  (document: PickedDocument): Task<Promise<Table>> =>
  async (_dispatch, _getState, {device: {files}}) => {
    const bytes = await readDocument(
      files,
      document,
      checkFileSize,
      ({size, bytesAt}) => bytesAt(0, size),
    );
    return openTable(bytes);
  };

export const readWeightRows =
  (parseOptions: ParseOptions, job: Job): Task<Promise<RowsRead>> =>
  async (_dispatch, _getState, {device: {clock}}) => {
    const slices = readInSlices(parseOptions, clock.zone, clock.now());
    let step = slices.next();
    while (!step.done) {
      throwIfAborted(job.signal);
      job.onProgress(step.value);
      await letScreenDraw();
      step = slices.next();
    }
    throwIfAborted(job.signal);
    job.onProgress(1);
    return step.value;
  };

/** Repeats are left out here too, so that a second tap on Import adds nothing. */
export const importWeighIns =
  (weighIns: ParsedWeighIn[]): Undoable =>
  (dispatch, getState, {device}) => {
    const {fresh} = splitRepeats(weighIns, getState().weighIns);
    const added = fresh.map(weighIn => newWeighIn(weighIn, 'import', device));
    return {
      isSaved: dispatch(save(weighInsAdded(added))),
      undo: save(weighInsDeleted(added.map(({id}) => id))),
    };
  };

export const exportWeights =
  (destination: Destination, job: Job): Task<Promise<boolean>> =>
  (dispatch, getState) => {
    const {weighIns, settings} = getState();
    return dispatch(
      exportCsv(
        'weights',
        exportText(weighIns, settings.defaultUnit),
        destination,
        job,
      ),
    );
  };
