import Notice from '../../components/feedback/Notice';
import Footnote from '../../components/Footnote';
import DateInput from '../../components/forms/DateInput';
import Field from '../../components/forms/Field';
import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ScrollBody from '../../components/layout/ScrollBody';
import {useDevice} from '../../contexts/DeviceContext';
import type {ScreenProps} from '../../routes';
import type {ReminderMode} from '../../rules/records/records';
import {timeOfDay} from '../../rules/time/dateText';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';
import {setReminderMode} from '../../tasks/reminders';
import {saveSettings} from '../../tasks/save';

const MODE_OPTIONS: Option<ReminderMode>[] = [
  {value: 'off', label: 'Off'},
  {value: 'checkpoints', label: 'On checkpoint days'},
  {value: 'daily', label: 'Every day'},
];

const Reminders = ({navigation}: ScreenProps<'Reminders'>) => {
  const dispatch = useAppDispatch();
  const {openSettings, region} = useDevice();
  const {reminderMode, reminderMinute} = useAppSelector(selectSettings);
  const isRefused = useAppSelector(state => state.reminders.isRefused);
  const hasNoneAhead = useAppSelector(
    state => state.reminders.outstanding?.length === 0,
  );

  return (
    <Page header={<PageHeader title="Reminders" onBack={navigation.goBack} />}>
      <ScrollBody>
        <OptionPills
          label="Remind me to weigh in"
          options={MODE_OPTIONS}
          chosen={reminderMode}
          onChoose={mode => dispatch(setReminderMode(mode))}
        />
        {isRefused && (
          <Notice
            icon="notifications-off-outline"
            tone="caution"
            title="Notifications are off for Weighstone"
            message="To get reminders, allow them in system settings, then come back."
            choices={[{label: 'Open settings', onPress: openSettings}]}
          />
        )}
        {reminderMode !== 'off' && !isRefused && (
          <Field label="Time">
            <DateInput
              mode="time"
              label="Time"
              value={reminderMinute}
              valueText={timeOfDay(reminderMinute, region.uses24Hours)}
              onChange={minute =>
                dispatch(saveSettings({reminderMinute: minute}))
              }
            />
          </Field>
        )}
        {reminderMode === 'checkpoints' && hasNoneAhead && !isRefused && (
          <Notice
            icon="flag"
            title="No checkpoints ahead"
            message="Reminders start when you have a goal under way."
          />
        )}
        <Footnote>
          You get one a day at most, and none once the day’s weight is in
          Weighstone. A scale’s reading arrives only when you open the app. A
          reminder names no weight and no goal.
        </Footnote>
      </ScrollBody>
    </Page>
  );
};

export default Reminders;
