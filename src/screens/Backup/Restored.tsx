import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Prompt from '../../components/Prompt';
import ScrollBody from '../../components/ScrollBody';
import {useAnnouncement} from '../../components/useAnnouncement';
import type {Navigation, Routes} from '../../routes';
import {contentsText, type Backup} from '../../rules/backup/restoring';
import {hasAnyLock, secretKindFor} from '../../rules/locks/lockChoices';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';

type RestoredProps = {backup: Backup};

const LOCK_OFFER = ' They had a lock, and this phone has none yet.';

const Restored = ({backup: {records}}: RestoredProps) => {
  const navigation = useNavigation<Navigation>();
  const offersLock =
    !hasAnyLock(useAppSelector(selectSettings)) && hasAnyLock(records.settings);
  const contents = contentsText(records);
  useAnnouncement(`Restored ${contents}`);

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
        <Prompt
          icon="checkmark-circle"
          title="Restored"
          message={`${contents}.${offersLock ? LOCK_OFFER : ''}`}>
          {offersLock && <Button label="Set a lock" onPress={setSameLocks} />}
          <Button
            look={offersLock ? 'link' : 'primary'}
            label="Done"
            onPress={() => navigation.reset({routes: [{name: 'Home'}]})}
          />
        </Prompt>
      </ScrollBody>
    </Page>
  );
};

export default Restored;
