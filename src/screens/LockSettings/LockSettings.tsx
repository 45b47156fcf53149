import Footnote from '../../components/Footnote';
import LinkRow from '../../components/forms/LinkRow';
import type {Option} from '../../components/forms/Pill';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import SwitchRow from '../../components/forms/SwitchRow';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import RowGroup from '../../components/layout/RowGroup';
import ScrollBody from '../../components/layout/ScrollBody';
import type {Routes, ScreenProps} from '../../routes';
import {
  hasAnyLock,
  LOCK_MODE_NAMES,
  secretKindFor,
} from '../../rules/locks/lockChoices';
import {SECRET_NAMES} from '../../rules/locks/secret';
import {LOCK_MODES, type LockMode} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectSecretShape} from '../../store/slices/locks';
import {selectSettings} from '../../store/slices/settings';
import {biometricIcon} from '../Lock/biometricIcon';

const MODE_OPTIONS: Option<LockMode>[] = LOCK_MODES.map(value => ({
  value,
  label: LOCK_MODE_NAMES[value],
}));

const LockSettings = ({navigation}: ScreenProps<'LockSettings'>) => {
  const settings = useAppSelector(selectSettings);
  const method = useAppSelector(state => state.locks.biometricMethod);
  const {lockMode} = settings;
  const secret = useAppSelector(selectSecretShape);
  const change = (params: Routes['ChangeLock']): void =>
    navigation.navigate('ChangeLock', params);

  /** The photo lock's secret is kept if it is of the kind chosen. */
  const chooseMode = (mode: LockMode): void => {
    const keepsSecret = hasAnyLock(settings) && secret?.kind === mode;
    change({
      changes: {lockMode: mode},
      newKind: keepsSecret ? undefined : secretKindFor(mode),
    });
  };

  return (
    <Page header={<PageHeader title="App lock" onBack={navigation.goBack} />}>
      <ScrollBody>
        <SegmentedSwitch
          label="Lock with"
          options={MODE_OPTIONS}
          chosen={lockMode}
          onChoose={mode => mode !== lockMode && chooseMode(mode)}
        />
        <Footnote>
          The lock shows when Weighstone opens, and after a minute in the
          background. It shares its PIN or password with the photo lock.
        </Footnote>
        {method && hasAnyLock(settings) && (
          <RowGroup>
            <SwitchRow
              icon={biometricIcon(method)}
              label={method}
              caption="Opens the app lock and the photo lock"
              isOn={settings.biometricEnabled}
              onChange={biometricEnabled =>
                change({changes: {biometricEnabled}})
              }
            />
          </RowGroup>
        )}
        {secret && hasAnyLock(settings) && (
          <RowGroup>
            <LinkRow
              icon="key"
              label={`Change ${SECRET_NAMES[secret.kind]}`}
              onPress={() => change({changes: {}, newKind: secret.kind})}
            />
          </RowGroup>
        )}
      </ScrollBody>
    </Page>
  );
};

export default LockSettings;
