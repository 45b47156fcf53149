import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/palettes';
import {CARD_PADDING, CORNER, SHADOW} from '../../theme/sizes';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';
import Tappable from './Tappable';

const LOOKS = {
  primary: {fill: 'primary', ink: 'onPrimary'},
  secondary: {fill: 'card', ink: 'primary'},
  tinted: {fill: 'tintedCard', ink: 'primary'},
  destructive: {fill: 'badChip', ink: 'bad'},
  link: {fill: null, ink: 'primary'},
} satisfies Record<string, {fill: ColorName | null; ink: ColorName}>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  look = 'primary',
  icon,
  style,
  ...props
}: ButtonProps) => {
  const palette = usePalette();
  const {fill, ink} = LOOKS[look];
  return (
    <Tappable
      purpose={label}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: palette[fill]}],
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText
        type="figure"
        color={ink}
        centered={fill !== null}
        style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CORNER,
    boxShadow: SHADOW,
  },
  label: {flexShrink: 1},
});

export default Button;
