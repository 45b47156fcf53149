import {useId} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../theme/sizes';
import {acceptTap} from './doubleTap';

type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** When this changes, as from "Save" to "Cancel", it counts as another control. */
  purpose?: string;
};

/** Anything that can be tapped: big enough for a thumb, and dimmed under it. */
const Tappable = ({style, purpose = '', onPress, ...props}: TappableProps) => {
  const control = useId() + purpose;
  return (
    <Pressable
      role="button"
      onPress={event =>
        acceptTap(control, event?.nativeEvent) && onPress?.(event)
      }
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Tappable;
