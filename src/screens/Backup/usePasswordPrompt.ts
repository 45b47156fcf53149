import {useCallback, useState} from 'react';
import type {AskPassword} from '../../tasks/backup/encryption';
import type {Job} from '../../tasks/Job';
import type {PasswordPromptProps} from './PasswordPrompt';

type PasswordPrompting = {
  /** Null unless a job is waiting for a password. */
  passwordPrompt: PasswordPromptProps | null;
  askerFor: (job: Job) => AskPassword;
};

/** Lets a job wait for a password from the screen, until the job is cancelled. */
export const usePasswordPrompt = (): PasswordPrompting => {
  const [passwordPrompt, setPrompt] = useState<PasswordPromptProps | null>(
    null,
  );

  const askerFor = useCallback(({signal}: Job): AskPassword => {
    let lastTry = '';
    return async wasWrong => {
      lastTry = await new Promise<string>((onSubmit, giveUp) => {
        signal.addEventListener('abort', giveUp);
        setPrompt({wrongPassword: wasWrong ? lastTry : null, onSubmit});
      }).finally(() => setPrompt(null));
      return lastTry;
    };
  }, []);

  return {passwordPrompt, askerFor};
};
