import type {ReactNode} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import {useAppDispatch} from '../../store/hooks';
import {inspectLocks} from '../../tasks/locks/secret';

type KeystoreTroubleProps = {header: ReactNode; onReset: () => void};

const KeystoreTrouble = ({header, onReset}: KeystoreTroubleProps) => {
  const dispatch = useAppDispatch();
  return (
    <Page header={header}>
      <ScrollBody>
        <EmptyState
          icon="lock-closed"
          title="The lock can’t be checked"
          message="Your phone’s secure keystore could not be read, so Weighstone stays locked. Restarting the phone often helps.">
          <Button label="Try again" onPress={() => dispatch(inspectLocks())} />
          <Button look="link" label="Reset Weighstone" onPress={onReset} />
        </EmptyState>
      </ScrollBody>
    </Page>
  );
};

export default KeystoreTrouble;
