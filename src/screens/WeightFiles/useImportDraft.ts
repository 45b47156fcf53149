import {useCallback, useEffect, useState} from 'react';
import type {JobRunner} from '../../hooks/useJob';
import {BackupFileError} from '../../rules/csv/checkFile';
import {layoutOf, type Layout} from '../../rules/csv/layout';
import type {Choices} from '../../rules/csv/questions/choices';
import type {RowsRead} from '../../rules/csv/readRows';
import type {Table} from '../../rules/csv/table/table';
import {useAppDispatch} from '../../store/hooks';
import type {Job} from '../../tasks/Job';
import {pickDocument} from '../../tasks/pickDocument';
import {openWeightFile, readWeightRows} from '../../tasks/weightFiles';

type OpenFile = {name: string; table: Table};

/** A file on its way in. Its rows are read once every question is answered. */
export type ImportDraft = {
  file: OpenFile;
  choices: Choices;
  layout: Layout;
  rows?: RowsRead;
};

type Importing = {
  draft: ImportDraft | undefined;
  /** Whether the file that was picked is one of our backups. */
  isBackup: boolean;
  chooseFile: () => void;
  /** Adds to the choices made so far. */
  choose: (change: Choices) => void;
};

/** Opens the file picker at once, and reads the file again after each choice. */
export const useImportDraft = (run: JobRunner['run']): Importing => {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<ImportDraft>();
  const [isBackup, setIsBackup] = useState(false);

  const read = useCallback(
    async (file: OpenFile, choices: Choices, job: Job) => {
      const layout = layoutOf(file.table, choices);
      setDraft({file, choices, layout});
      if (layout.parseOptions) {
        const rows = await dispatch(readWeightRows(layout.parseOptions, job));
        setDraft({file, choices, layout, rows});
      }
    },
    [dispatch],
  );

  const chooseFile = useCallback(() => {
    run(async job => {
      const document = await dispatch(pickDocument());
      if (!document) {
        return;
      }
      setDraft(undefined);
      setIsBackup(false);
      job.onProgress(0);
      try {
        const table = await dispatch(openWeightFile(document));
        await read({name: document.name, table}, {}, job);
      } catch (error) {
        if (!(error instanceof BackupFileError)) {
          throw error;
        }
        setIsBackup(true);
      }
    });
  }, [dispatch, read, run]);
  useEffect(chooseFile, [chooseFile]);

  const choose = (change: Choices): void => {
    // Any other choice can change the weights, so whose they are is asked afresh.
    const choices = {...draft?.choices, near: undefined, ...change};
    if (draft) {
      run(job => read(draft.file, choices, job));
    }
  };

  return {draft, isBackup, chooseFile, choose};
};
