import {useCallback, useEffect, useMemo, useState} from 'react';
import type {JobRunner} from '../../hooks/useJob';
import type {Choices} from '../../rules/csv/choices';
import {layoutOf, type Layout} from '../../rules/csv/layout';
import type {ParsedWeighIn, RowsRead} from '../../rules/csv/readRows';
import {splitRepeats} from '../../rules/csv/repeats';
import type {Table} from '../../rules/csv/table';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';
import type {Job} from '../../tasks/Job';
import {pickDocument} from '../../tasks/pickDocument';
import {openWeightFile, readWeightRows} from '../../tasks/weightFiles';

/** A file on its way in. Its rows are read once every question is answered. */
export type ImportDraft = {
  table: Table;
  choices: Choices;
  layout: Layout;
  rows?: RowsRead;
};

type Importing = {
  draft: ImportDraft | undefined;
  /** The weighIns that aren't in the app already. */
  fresh: ParsedWeighIn[];
  chooseFile: () => void;
  answer: (choices: Choices) => void;
};

/** Opens the file picker at once, and reads the file again after each answer. */
export const useImportDraft = (run: JobRunner['run']): Importing => {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(selectWeighIns);
  const [draft, setDraft] = useState<ImportDraft>();

  const read = useCallback(
    async (table: Table, choices: Choices, job: Job) => {
      const layout = layoutOf(table, choices);
      setDraft({table, choices, layout});
      if (layout.parseOptions) {
        const rows = await dispatch(readWeightRows(layout.parseOptions, job));
        setDraft({table, choices, layout, rows});
      }
    },
    [dispatch],
  );

  const chooseFile = useCallback(() => {
    run(async job => {
      const document = await dispatch(pickDocument());
      if (document) {
        setDraft(undefined);
        job.onProgress(0);
        await read(await dispatch(openWeightFile(document)), {}, job);
      }
    });
  }, [dispatch, read, run]);
  useEffect(chooseFile, [chooseFile]);

  const weighIns = draft?.rows?.weighIns;
  return {
    draft,
    fresh: useMemo(
      () => (weighIns ? splitRepeats(weighIns, stored).fresh : []),
      [weighIns, stored],
    ),
    chooseFile,
    answer: choices => draft && run(job => read(draft.table, choices, job)),
  };
};
