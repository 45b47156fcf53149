import {hasAnyLock} from '../locks/lockChoices';
import type {Records} from '../records/records';

/** A new password as it was typed, twice. */
export type TypedPassword = {password: string; repeat: string};

export type PasswordProblem = {field: keyof TypedPassword; message: string};

export const SHORTEST_BACKUP_PASSWORD = 8;

/** Otherwise photos, or data that is locked here, would leave the phone as an open file. */
export const isProtectedByDefault = ({photos, settings}: Records): boolean =>
  photos.length > 0 || hasAnyLock(settings);

export const passwordProblem = ({
  password,
  repeat,
}: TypedPassword): PasswordProblem | null => {
  if ([...password].length < SHORTEST_BACKUP_PASSWORD) {
    return {
      field: 'password',
      message: `Use ${SHORTEST_BACKUP_PASSWORD} characters or more`,
    };
  }
  return password === repeat
    ? null
    : {field: 'repeat', message: 'The passwords don’t match'};
};
