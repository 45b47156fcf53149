import {useAppSelector} from '../../../store/hooks';
import {selectHasHealthPrompt} from '../../../store/slices/healthStatus';
import {selectIsBackupOverdue} from '../../../store/slices/settings';
import HealthPrompt from '../../Health/HealthPrompt';
import ReminderOffer from '../../Reminders/ReminderOffer';
import {useIsBesideList} from '../useIsBesideList';

type GeneralPromptProps = {reminderOffer: string};

/** For a goal with no prompt of its own. Beside the list, it yields to Home's. */
const GeneralPrompt = ({reminderOffer}: GeneralPromptProps) => {
  const hasHealthPrompt = useAppSelector(selectHasHealthPrompt);
  const isBackupOverdue = useAppSelector(selectIsBackupOverdue);
  if (useIsBesideList() && (hasHealthPrompt || isBackupOverdue)) {
    return null;
  }
  return hasHealthPrompt ? (
    <HealthPrompt />
  ) : (
    <ReminderOffer title={reminderOffer} />
  );
};

export default GeneralPrompt;
