import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import IconLabel from '../../components/IconLabel';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useDevice} from '../../contexts/DeviceContext';
import {momentName} from '../../rules/dateText';
import {momentAt} from '../../rules/days';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, selectToday} from '../../store/selectors';
import {
  disconnectHealth,
  switchReading,
  switchWriting,
} from '../../tasks/health/connection';
import {syncHealth} from '../../tasks/health/sync';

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
          onChange={isOn => dispatch(switchReading(isOn))}
        />
        <SwitchRow
          icon="arrow-up-circle"
          label="Write weights"
          caption="Those you log while this is on"
          isOn={healthWrite}
          onChange={isOn => dispatch(switchWriting(isOn))}
        />
        {healthRead && (
          <IconLabel icon="time" label="Last sync" caption={lastSync} />
        )}
      </RowGroup>
      <Button
        icon="sync"
        label={isReading ? 'Syncing…' : 'Sync now'}
        disabled={isReading || !(healthRead || healthWrite)}
        onPress={() => dispatch(syncHealth('everything'))}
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
