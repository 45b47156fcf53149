import {useState} from 'react';
import Button from '../components/Button';
import Page from '../components/Page';
import Prompt from '../components/Prompt';
import ScrollBody from '../components/ScrollBody';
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
        <Prompt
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
        </Prompt>
      </ScrollBody>
    </Page>
  );
};

export default UnreadableData;
