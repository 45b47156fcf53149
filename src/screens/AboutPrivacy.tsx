import {Platform} from 'react-native';
import {version} from '../../app.json';
import Notice from '../components/feedback/Notice';
import Footnote from '../components/Footnote';
import Page from '../components/layout/Page';
import PageHeader from '../components/layout/PageHeader';
import ScrollBody from '../components/layout/ScrollBody';
import {useDevice} from '../contexts/DeviceContext';
import type {ScreenProps} from '../routes';

const SCREEN_PRIVACY = Platform.select({
  android:
    'The app switcher shows no weights or photos, and screenshots are blocked.',
  default: 'The app switcher shows no weights or photos.',
});

const AboutPrivacy = ({navigation}: ScreenProps<'AboutPrivacy'>) => (
  <Page
    header={<PageHeader title="About privacy" onBack={navigation.goBack} />}>
    <ScrollBody>
      <Notice
        icon="cloud-offline"
        title="No account, adverts or tracking"
        message="Weighstone never uses the internet. Nobody else, its makers included, can see your data."
      />
      <Notice
        icon="phone-portrait"
        title="Everything stays on this device"
        message="Your goals, weigh-ins, measurements, notes, photos and settings are in the app’s private storage. They are kept out of the camera roll and out of the system’s own backups."
      />
      <Notice
        icon="exit"
        title="It leaves only when you send it"
        message={`There are three ways: weights written to ${useDevice().health.name}, a backup file, and an export of your weights or measurements. Exports aren’t encrypted.`}
      />
      <Notice
        icon="key"
        title="Backups can have a password"
        message="A backup with a password is encrypted, and that is the default once you have photos or a lock. The password is never stored, and can’t be recovered. Without one, anyone with the file can open it."
      />
      <Notice
        icon="lock-closed"
        title="Locks"
        message={`Your PIN or password is never stored, only a salted hash of it in the secure keystore. ${SCREEN_PRIVACY}`}
      />
      <Footnote>{`Weighstone ${version}`}</Footnote>
      <Footnote>
        Roboto is © 2011 The Roboto Project Authors, under the SIL Open Font
        License 1.1. Ionicons is © Ionic, under the MIT License. OpenSSL is ©
        The OpenSSL Project Authors, under the Apache License 2.0.
      </Footnote>
    </ScrollBody>
  </Page>
);

export default AboutPrivacy;
