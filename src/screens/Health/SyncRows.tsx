import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import SwitchRow from '../../components/forms/SwitchRow';
import IconLabel from '../../components/IconLabel';
import RowGroup from '../../components/layout/RowGroup';
import {useDevice} from '../../contexts/DeviceContext';
import {momentName} from '../../rules/time/dateText';
import {momentAt} from '../../rules/time/days';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectSettings} from '../../store/slices/settings';
import {
  disconnectHealth,
  setHealthRead,
  setHealthWrite,
} from '../../tasks/health/connection';
import {syncAllHealth} from '../../tasks/health/sync';

const SyncRows = () => {
  const dispatch = useAppDispatch();
  const {clock, health, region} = useDevice();
  const today = useAppSelector(selectToday);
  const isReading = useAppSelector(state => state.healthStatus.isReading);
  const {healthRead, healthWrite, lastHealthSyncAt} =
    useAppSelector(selectSettings);
  const lastSync =
    lastHealthSyncAt === null
      ? 'Not yet'
      : momentName(
          momentAt(lastHealthSyncAt, clock.zone),
          today,
          region.uses24Hours,
        );

  return (
    <>
      <RowGroup title={health.name}>
        <SwitchRow
          icon="arrow-down-circle"
          label="Read weights"
          caption="From your scale and other apps"
          isOn={healthRead}
          onChange={isOn => dispatch(setHealthRead(isOn))}
        />
        <SwitchRow
          icon="arrow-up-circle"
          label="Write weights"
          caption="Those you log while this is on"
          isOn={healthWrite}
          onChange={isOn => dispatch(setHealthWrite(isOn))}
        />
        {healthRead && (
          <IconLabel icon="time" label="Last sync" caption={lastSync} />
        )}
      </RowGroup>
      <Button
        icon="sync"
        label={isReading ? 'Syncing…' : 'Sync now'}
        disabled={isReading || !(healthRead || healthWrite)}
        onPress={() => dispatch(syncAllHealth())}
      />
      <Button
        look="secondary"
        label="Disconnect"
        onPress={() => dispatch(disconnectHealth())}
      />
      <Footnote>
        {`Disconnecting keeps the weigh-ins that are already here, and those in ${health.name}.`}
      </Footnote>
    </>
  );
};

export default SyncRows;
