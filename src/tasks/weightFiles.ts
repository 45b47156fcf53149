import type {PickedDocument} from '../device/Documents';
import {FIRST_BYTES} from '../rules/backup/recognition';
import {checkKindAndSize} from '../rules/csv/checkFile';
import {exportText} from '../rules/csv/exportText';
import type {ParseOptions} from '../rules/csv/layout';
import {openTable} from '../rules/csv/openTable';
import {readInSlices, type RowsRead} from '../rules/csv/readRows';
import type {Table} from '../rules/csv/table/table';
import type {Task} from '../store/createAppStore';
import {exportCsv} from './exportCsv';
import type {Destination} from './exportFile';
import {throwIfAborted, type Job} from './Job';
import {readDocument} from './pickDocument';

const letScreenDraw = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/** A file of any size is opened, since only its first bytes can tell that it is a backup. */
const allowAnySize = (): void => undefined;

export const openWeightFile =
  (document: PickedDocument): Task<Promise<Table>> =>
  (_dispatch, _getState, {device: {files}}) =>
    readDocument(files, document, allowAnySize, async ({size, bytesAt}) => {
      const firstBytes = await bytesAt(0, FIRST_BYTES);
      checkKindAndSize(firstBytes, Math.max(size, document.size ?? 0));
      return openTable(await bytesAt(0, size));
    });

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
