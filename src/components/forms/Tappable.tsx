import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../theme/sizes';

type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: big enough for a thumb, and dimmed under it. */
const Tappable = ({style, ...props}: TappableProps) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Tappable;
