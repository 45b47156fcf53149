import Notice from '../../components/feedback/Notice';
import IconLabel from '../../components/IconLabel';
import RowGroup from '../../components/layout/RowGroup';
import {useDevice} from '../../contexts/DeviceContext';
import {contentsText, losses, type Backup} from '../../rules/backup/restoring';
import {fullDate} from '../../rules/time/dateText';
import {dayAt} from '../../rules/time/days';
import {listed} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';

type RestoreWarningProps = {backup: Backup};

const UNKNOWN_LOSSES =
  'any photos and weigh-ins on this phone that aren’t in this backup';

const RestoreWarning = ({backup}: RestoreWarningProps) => {
  const made = fullDate(dayAt(backup.exportedAt, useDevice().clock.zone));
  const lost = useAppSelector(state =>
    state.session.data === 'unreadable'
      ? UNKNOWN_LOSSES
      : listed(losses(backup, state)),
  );
  return (
    <>
      <Notice
        icon="warning"
        tone="caution"
        title="This replaces all your current data"
        message={`${lost && `You will lose ${lost}. `}It can’t be undone.`}
      />
      <RowGroup>
        <IconLabel
          icon="document"
          label={`Backup of ${made}`}
          caption={contentsText(backup.records)}
        />
        <IconLabel
          icon="lock-closed"
          label="Your locks and Health"
          caption="These stay as they are on this phone."
        />
      </RowGroup>
    </>
  );
};

export default RestoreWarning;
