import {useState} from 'react';
import {
  isProtectedByDefault,
  passwordProblem,
  type PasswordProblem,
  type TypedPassword,
} from '../../rules/backup/password';
import {useAppSelector} from '../../store/hooks';

export type Protection = {
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
  typed: TypedPassword;
  type: (changes: Partial<TypedPassword>) => void;
  /** Null until `validate` has been called, so that nobody is corrected while they type. */
  problem: PasswordProblem | null;
  /** Whether a backup can start. */
  validate: () => boolean;
};

/** The state of the password form. The password lives only here, while the screen is open. */
export const useProtection = (): Protection => {
  const [isOn, setIsOn] = useState(useAppSelector(isProtectedByDefault));
  const [typed, setTyped] = useState({password: '', repeat: ''});
  const [showsProblem, setShowsProblem] = useState(false);
  const problem = isOn ? passwordProblem(typed) : null;
  return {
    isOn,
    setIsOn,
    typed,
    type: changes => {
      // A password manager fills both fields in one go.
      setTyped(before => ({...before, ...changes}));
      setShowsProblem(false);
    },
    problem: showsProblem ? problem : null,
    validate: () => {
      setShowsProblem(problem !== null);
      return problem === null;
    },
  };
};
