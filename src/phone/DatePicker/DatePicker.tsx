import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet} from 'react-native';
import type {DatePickerProps} from '../../device/nativeViews';
import {lifecycle} from '../lifecycle';
import AndroidDialog from './AndroidDialog';
import IosCard from './IosCard';

const DatePicker = ({
  onChange,
  valueText,
  children,
  ...picker
}: DatePickerProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const SystemPicker = Platform.OS === 'android' ? AndroidDialog : IosCard;

  // Left open in the background, it would come back above the app lock.
  useEffect(
    () =>
      lifecycle.onChange(phase => {
        if (phase === 'background') {
          setIsOpen(false);
        }
      }),
    [],
  );

  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const close = (chosen: number | null): void => {
    setIsOpen(false);
    if (chosen !== null) {
      onChange(chosen);
    }
  };

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={picker.label}
        accessibilityValue={{text: valueText}}
        onPress={open}
        style={({pressed}) => [styles.control, pressed && styles.pressed]}>
        {children}
      </Pressable>
      {isOpen && <SystemPicker {...picker} onClose={close} />}
    </>
  );
};

const styles = StyleSheet.create({
  control: {flexGrow: 1},
  pressed: {opacity: 0.6},
});

export default DatePicker;
