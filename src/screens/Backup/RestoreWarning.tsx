import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import Notice from '../../components/feedback/Notice';
import IconLabel from '../../components/IconLabel';
import RowGroup from '../../components/layout/RowGroup';
import {useDevice} from '../../contexts/DeviceContext';
import {lossSentences} from '../../rules/backup/losses';
import {contentsText} from '../../rules/backup/restoring';
import {pickRecords} from '../../rules/records/collections';
import {fullDate} from '../../rules/time/dateText';
import {dayAt} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import type {RestorePlan} from './useRestoreSteps';

const UNKNOWN_LOSSES =
  'You will lose any photos and weigh-ins on this phone that aren’t in this backup.';

const RestoreWarning = ({backup, lockNews}: RestorePlan) => {
  const made = fullDate(dayAt(backup.exportedAt, useDevice().clock.zone));
  const isUnreadable = useAppSelector(
    ({session}) => session.data === 'unreadable',
  );
  const phone = useAppSelector(pickRecords, shallowEqual);
  const losses = useMemo(
    () => (isUnreadable ? [UNKNOWN_LOSSES] : lossSentences(backup, phone)),
    [backup, isUnreadable, phone],
  );
  return (
    <>
      <Notice
        icon="warning"
        tone="caution"
        title="This replaces all your current data"
        message={[...losses, 'It can’t be undone.'].join(' ')}
      />
      <RowGroup>
        <IconLabel
          icon="document"
          label={`Backup of ${made}`}
          caption={contentsText(backup.records)}
        />
        <IconLabel
          icon="lock-closed"
          label="Your locks"
          caption={lockNews ?? 'They stay as they are on this phone.'}
        />
        <IconLabel
          icon="heart"
          label="Your Health connection"
          caption="It stays as it is on this phone."
        />
      </RowGroup>
    </>
  );
};

export default RestoreWarning;
