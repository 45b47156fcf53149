import {useRef, useState} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {WAIT_SECONDS} from '../../rules/locks/tries';
import {useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/slices/locks';
import PasswordEntry from './PasswordEntry';
import PinEntry from './PinEntry';
import type {SecretEntryProps} from './secretEntryProps';

/** Takes a PIN or a password, and forgets it as soon as it is submitted. */
const SecretEntry = (props: SecretEntryProps) => {
  const {kind, title, problem, disabled} = props;
  const [text, setText] = useState('');
  // A typed secret isn't left for whoever brings the app back.
  if (useAppSelector(selectIsAway) && text !== '') {
    setText('');
  }
  useAnnouncement(
    disabled
      ? `Too many tries. Wait ${WAIT_SECONDS} seconds.`
      : `${problem ?? ''} ${title}`,
  );

  const isSubmitting = useRef(false);
  const submit = async (typed: string): Promise<void> => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      await props.onSubmit(typed);
    } finally {
      isSubmitting.current = false;
      setText('');
    }
  };

  const Entry = kind === 'pin' ? PinEntry : PasswordEntry;
  return <Entry {...props} text={text} onChange={setText} onSubmit={submit} />;
};

export default SecretEntry;
