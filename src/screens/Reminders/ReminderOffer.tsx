import {useNavigation} from '@react-navigation/native';
import Notice from '../../components/feedback/Notice';
import type {Navigation} from '../../routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setReminderMode} from '../../tasks/reminders';
import {saveSettings} from '../../tasks/save';

type ReminderOfferProps = {title: string};

/** Shows until it is answered, either way. */
const ReminderOffer = ({title}: ReminderOfferProps) => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const isAnswered = useAppSelector(state => state.settings.remindersOffered);

  const dismiss = (): boolean =>
    dispatch(saveSettings({remindersOffered: true}));
  const accept = (): void => {
    dismiss();
    dispatch(setReminderMode('checkpoints'));
    navigation.navigate('Reminders');
  };

  return (
    !isAnswered && (
      <Notice
        icon="notifications-outline"
        title={title}
        choices={[{label: 'Turn on reminders', onPress: accept}]}
        onDismiss={dismiss}
      />
    )
  );
};

export default ReminderOffer;
