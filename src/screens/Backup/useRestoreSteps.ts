import {useCallback, useEffect, useState} from 'react';
import {useShowToast} from '../../contexts/ToastContext';
import type {JobRunner} from '../../hooks/useJob';
import type {Backup} from '../../rules/backup/restoring';
import {useAppDispatch} from '../../store/hooks';
import {discardStaged, readBackup} from '../../tasks/backup/readBackup';
import {restore} from '../../tasks/backup/restore';
import {pickDocument} from '../../tasks/pickDocument';

type Step =
  | {name: 'reading'}
  | {name: 'warning' | 'replacing' | 'restored'; backup: Backup};

type RestoreSteps = {
  step: Step;
  chooseFile: () => void;
  replaceWith: (backup: Backup) => void;
};

/** Opens the file picker at once, and clears away the photos of a backup that is given up. */
export const useRestoreSteps = (run: JobRunner['run']): RestoreSteps => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [step, setStep] = useState<Step>({name: 'reading'});

  const chooseFile = useCallback(() => {
    run(async job => {
      setStep({name: 'reading'});
      const document = await dispatch(pickDocument());
      if (document) {
        job.onProgress(0);
        const backup = await dispatch(readBackup(document, job));
        setStep({name: 'warning', backup});
      }
    });
  }, [dispatch, run]);
  useEffect(chooseFile, [chooseFile]);

  const staged = step.name === 'reading' ? null : step.backup;
  useEffect(
    () => () => {
      if (staged) {
        dispatch(discardStaged(staged));
      }
    },
    [dispatch, staged],
  );

  const replaceWith = (backup: Backup): Promise<void> =>
    run(async job => {
      // An Undo that is still on offer belongs to the data that is about to go.
      showToast(null);
      setStep({name: 'replacing', backup});
      job.onProgress(0);
      await dispatch(restore(backup, job));
      setStep({name: 'restored', backup});
    });

  return {step, chooseFile, replaceWith};
};
