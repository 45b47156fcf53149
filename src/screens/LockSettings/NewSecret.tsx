import {useState, type ReactNode} from 'react';
import Button from '../../components/forms/Button';
import {
  isValidSecret,
  SECRET_NAMES,
  SECRET_RULES,
  type SecretKind,
} from '../../rules/locks/secret';
import SecretEntry from '../Lock/SecretEntry';

type NewSecretProps = {
  header: ReactNode;
  /** If absent, the user picks. */
  fixedKind: SecretKind | undefined;
  /** Rejects if the keystore refuses. */
  onChosen: (kind: SecretKind, text: string) => Promise<void>;
};

/** Has a new secret typed twice. */
const NewSecret = ({header, fixedKind, onChosen}: NewSecretProps) => {
  const [kind, setKind] = useState(fixedKind ?? 'pin');
  const [first, setFirst] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const name = SECRET_NAMES[kind];
  const otherKind = kind === 'pin' ? 'password' : 'pin';

  const takeFirst = (text: string): void => {
    const isValid = isValidSecret(kind, text);
    setFirst(isValid ? text : null);
    setProblem(isValid ? null : 'That is too short');
  };

  const takeSecond = async (text: string): Promise<void> => {
    if (text !== first) {
      setFirst(null);
      setProblem('Those didn’t match. Start again.');
      return;
    }
    await onChosen(kind, text).catch(() =>
      setProblem(
        `Your phone’s keystore could not store the ${name}. Try again.`,
      ),
    );
  };

  return (
    <SecretEntry
      key={kind}
      kind={kind}
      pinLength={null}
      header={header}
      title={first === null ? `Choose a ${name}` : `Enter the ${name} again`}
      hint={
        first === null
          ? SECRET_RULES[kind]
          : 'If you forget it, it can’t be recovered'
      }
      problem={problem}
      onSubmit={first === null ? takeFirst : takeSecond}>
      {!fixedKind && first === null && (
        <Button
          look="link"
          label={`Use a ${SECRET_NAMES[otherKind]} instead`}
          onPress={() => setKind(otherKind)}
        />
      )}
    </SecretEntry>
  );
};

export default NewSecret;
