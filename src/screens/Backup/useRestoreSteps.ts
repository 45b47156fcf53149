import {useCallback, useEffect, useState} from 'react';
import {useShowToast} from '../../contexts/ToastContext';
import type {JobRunner} from '../../hooks/useJob';
import {lockNews, type Backup} from '../../rules/backup/restoring';
import {useAppDispatch} from '../../store/hooks';
import {discardStaged, readBackup} from '../../tasks/backup/readBackup';
import {findPhoneLocks, restore} from '../../tasks/backup/restore';
import {pickDocument} from '../../tasks/pickDocument';
import type {PasswordPromptProps} from './PasswordPrompt';
import {usePasswordPrompt} from './usePasswordPrompt';

/** A checked backup, and what to say of any lock that restoring it turns on. */
export type RestorePlan = {backup: Backup; lockNews: string | null};

type Step =
  | {name: 'reading'}
  | {name: 'warning' | 'replacing' | 'restored'; plan: RestorePlan};

type RestoreSteps = {
  step: Step;
  /** Set while the reading waits for a password. */
  passwordPrompt: PasswordPromptProps | null;
  chooseFile: () => void;
  replaceWith: (plan: RestorePlan) => void;
};

/** Opens the file picker at once, and clears away the photos of a backup that is given up. */
export const useRestoreSteps = ({runIfIdle}: JobRunner): RestoreSteps => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [step, setStep] = useState<Step>({name: 'reading'});
  const {passwordPrompt, askerFor} = usePasswordPrompt();

  const chooseFile = useCallback(() => {
    runIfIdle(async job => {
      setStep({name: 'reading'});
      const document = await dispatch(pickDocument());
      if (document) {
        job.onProgress(0);
        const backup = await dispatch(readBackup(document, job, askerFor(job)));
        const news = lockNews(backup, dispatch(findPhoneLocks()));
        setStep({name: 'warning', plan: {backup, lockNews: news}});
      }
    });
  }, [askerFor, dispatch, runIfIdle]);
  useEffect(chooseFile, [chooseFile]);

  const staged = step.name === 'reading' ? null : step.plan.backup;
  useEffect(
    () => () => {
      if (staged) {
        dispatch(discardStaged(staged));
      }
    },
    [dispatch, staged],
  );

  const replaceWith = (plan: RestorePlan): Promise<void> =>
    runIfIdle(async job => {
      // An Undo that is still on offer belongs to the data that is about to go.
      showToast(null);
      setStep({name: 'replacing', plan});
      job.onProgress(0);
      await dispatch(restore(plan.backup, job)).catch(error => {
        // A toast, since it may be closing the screen that cancelled it.
        if (job.signal.aborted) {
          showToast({
            title: 'Nothing was restored',
            lines: ['Your data is as it was.'],
          });
        }
        throw error;
      });
      setStep({name: 'restored', plan});
    });

  return {step, passwordPrompt, chooseFile, replaceWith};
};
