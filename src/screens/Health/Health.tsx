import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ScrollBody from '../../components/layout/ScrollBody';
import {useDevice} from '../../contexts/DeviceContext';
import type {ScreenProps} from '../../routes';
import {accessAdvice, readAdvice, syncAdvice} from '../../rules/health/advice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectHasHealthQuestion} from '../../store/slices/healthStatus';
import {selectSettings} from '../../store/slices/settings';
import {connectHealth} from '../../tasks/health/connection';
import AdviceNotice from './AdviceNotice';
import HealthQuestion from './HealthQuestion';
import SyncRows from './SyncRows';

const Health = ({navigation}: ScreenProps<'Health'>) => {
  const dispatch = useAppDispatch();
  const {name} = useDevice().health;
  const status = useAppSelector(state => state.healthStatus);
  const settings = useAppSelector(selectSettings);
  const hasQuestion = useAppSelector(selectHasHealthQuestion);
  const advice =
    syncAdvice(status, settings, name) ??
    (settings.healthRead ? readAdvice(status, name) : null) ??
    (status.access && accessAdvice(status.access, name));

  return (
    <Page header={<PageHeader title="Health" onBack={navigation.goBack} />}>
      <ScrollBody>
        {hasQuestion ? <HealthQuestion /> : <AdviceNotice advice={advice} />}
        {settings.healthConnected ? (
          <SyncRows />
        ) : (
          <EmptyState
            icon="heart"
            title={`Sync with ${name}`}
            message="Readings from your smart scale arrive by themselves, and the weights you log go out. Only weight is shared, and only once you connect.">
            <Button label="Connect" onPress={() => dispatch(connectHealth())} />
          </EmptyState>
        )}
      </ScrollBody>
    </Page>
  );
};

export default Health;
