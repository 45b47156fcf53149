import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Navigation, Routes} from '../../routes';
import {contentsText} from '../../rules/backup/restoring';
import {hasAnyLock, secretKindFor} from '../../rules/locks/lockChoices';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import type {RestorePlan} from './useRestoreSteps';

const LOCK_OFFER = 'They had a lock, and this phone has none yet.';
const HEALTH_REMINDER =
  'To get your scale’s readings again, connect Health in Settings.';

const Restored = ({backup: {records}, lockNews}: RestorePlan) => {
  const navigation = useNavigation<Navigation>();
  const settings = useAppSelector(selectSettings);
  const offersLock = !hasAnyLock(settings) && hasAnyLock(records.settings);
  const lacksHealth =
    !settings.healthConnected && records.settings.healthConnected;
  const message = [
    `${contentsText(records)}.`,
    lockNews,
    offersLock && LOCK_OFFER,
    lacksHealth && HEALTH_REMINDER,
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`Restored ${message}`);

  const setSameLocks = (): void => {
    const {lockMode, photoLock} = records.settings;
    const params: Routes['ChangeLock'] = {
      changes: {lockMode, photoLock},
      newKind: secretKindFor(lockMode),
    };
    navigation.reset({routes: [{name: 'Home'}, {name: 'ChangeLock', params}]});
  };

  return (
    <Page>
      <ScrollBody>
        <EmptyState icon="checkmark-circle" title="Restored" message={message}>
          {offersLock && <Button label="Set a lock" onPress={setSameLocks} />}
          <Button
            look={offersLock ? 'link' : 'primary'}
            label="Done"
            onPress={() => navigation.reset({routes: [{name: 'Home'}]})}
          />
        </EmptyState>
      </ScrollBody>
    </Page>
  );
};

export default Restored;
