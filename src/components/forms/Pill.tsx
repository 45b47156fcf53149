import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND, SHADOW} from '../../theme/sizes';
import AppText from '../AppText';
import Tappable from './Tappable';

export type Option<Value> = {value: Value; label: string; spokenLabel?: string};

/** The props of a control that picks one of a few options. */
export type ChooserProps<Value> = {
  label: string;
  options: Option<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
};

type PillProps = {
  option: Option<unknown>;
  isChosen: boolean;
  onPress: () => void;
  /** Has no fill of its own until chosen. */
  flat?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Pill = ({option, isChosen, onPress, flat, style}: PillProps) => {
  const palette = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={option.spokenLabel}
      onPress={onPress}
      style={[
        styles.pill,
        !flat && [styles.raised, {backgroundColor: palette.card}],
        isChosen && {backgroundColor: palette.primary},
        style,
      ]}>
      <AppText type="option" color={isChosen ? 'onPrimary' : 'text'} centered>
        {option.label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: ROUND,
  },
  raised: {boxShadow: SHADOW},
});

export default Pill;
