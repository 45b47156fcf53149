import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {uses24HourClock} from 'react-native-localize';
import {pickerDatesOf, valueOfPicked, type Choice} from './pickerDates';

type AndroidDialogProps = Choice & {
  /** Null if the user chose nothing. */
  onClose: (chosen: number | null) => void;
};

/** Shows the system's dialog for as long as it is mounted. */
const AndroidDialog = ({
  mode,
  value,
  latest,
  onClose,
}: AndroidDialogProps): null => {
  // A value of "now" moves on each minute, which must not reset the dialog.
  const openingDates = useEffectEvent(() =>
    pickerDatesOf({mode, value, latest}),
  );
  const close = useEffectEvent(onClose);

  useEffect(() => {
    let isShowing = true;
    const answer = (chosen: number | null): void => {
      if (isShowing) {
        isShowing = false;
        close(chosen);
      }
    };
    DateTimePickerAndroid.open({
      ...openingDates(),
      mode,
      is24Hour: uses24HourClock(),
      onValueChange: (_, picked) => answer(valueOfPicked(mode, picked)),
      onDismiss: () => answer(null),
      onError: () => answer(null),
    });
    return () => {
      if (isShowing) {
        isShowing = false;
        // This rejects if the activity has gone, and the dialog with it.
        DateTimePickerAndroid.dismiss(mode).catch(() => {});
      }
    };
  }, [mode]);

  return null;
};

export default AndroidDialog;
