import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {DatePickerProps} from '../../device/nativeViews';
import {TOUCH_TARGET} from '../../theme/sizes';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';

type DateInputProps = Omit<DatePickerProps, 'palette' | 'children'> & {
  icon?: IconName;
};

/** A date or a time, which opens the phone's picker when tapped. */
const DateInput = ({icon, ...props}: DateInputProps) => {
  const {DatePicker} = useDevice();
  return (
    <DatePicker palette={usePalette()} {...props}>
      <View style={styles.face}>
        {icon && <Icon name={icon} size={20} />}
        <AppText type="input" style={styles.value}>
          {props.valueText}
        </AppText>
      </View>
    </DatePicker>
  );
};

const styles = StyleSheet.create({
  face: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  value: {flexShrink: 1},
});

export default DateInput;
