import {useAppSelector} from '../../store/hooks';
import {selectHasHealthPrompt} from '../../store/slices/healthStatus';
import HealthPrompt from '../Health/HealthPrompt';
import ReminderOffer from '../Reminders/ReminderOffer';
import {useIsBesideList} from './useIsBesideList';

type GeneralPromptProps = {reminderOffer: string};

/** For a goal with no prompt of its own. Beside the list, Home already shows the one about Health. */
const GeneralPrompt = ({reminderOffer}: GeneralPromptProps) => {
  const isBeside = useIsBesideList();
  return useAppSelector(selectHasHealthPrompt) ? (
    !isBeside && <HealthPrompt />
  ) : (
    <ReminderOffer title={reminderOffer} />
  );
};

export default GeneralPrompt;
