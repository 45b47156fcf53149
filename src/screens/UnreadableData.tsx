import {useState} from 'react';
import EmptyState from '../components/feedback/EmptyState';
import Button from '../components/forms/Button';
import Page from '../components/layout/Page';
import ScrollBody from '../components/layout/ScrollBody';
import {useShowToast} from '../contexts/ToastContext';
import type {ScreenProps} from '../routes';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {readDataAgain} from '../tasks/recovery';
import ResetForm from './Lock/ResetForm';

const UnreadableData = ({navigation}: ScreenProps<'UnreadableData'>) => {
  const [wantsReset, setWantsReset] = useState(false);
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const why = useAppSelector(state => state.session.whyUnreadable);

  const tryAgain = async (): Promise<void> => {
    if (!(await dispatch(readDataAgain()))) {
      showToast({
        title: 'It still could not be read',
        lines: ['Restarting your phone may help.'],
        isProblem: true,
      });
    }
  };

  if (wantsReset) {
    return <ResetForm onClose={() => setWantsReset(false)} />;
  }
  return (
    <Page>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title="Your data could not be read"
          message={`${why} Nothing has been changed or erased.`.trim()}>
          <Button label="Try again" onPress={tryAgain} />
          <Button
            look="link"
            label="Restore a backup"
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            look="link"
            label="Reset Weighstone"
            onPress={() => setWantsReset(true)}
          />
        </EmptyState>
      </ScrollBody>
    </Page>
  );
};

export default UnreadableData;
