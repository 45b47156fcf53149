import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {CORNER, SHADOW} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import Icon, {type IconName} from '../Icon';
import Tappable from './Tappable';

type Key = {
  face: string;
  spokenLabel?: string;
  icon?: IconName;
  onPress: () => void;
};

type KeyPadProps = {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** The key to the left of zero. */
  cornerKey?: Key;
  disabled?: boolean;
};

const KeyPad = ({onDigit, onBackspace, cornerKey, disabled}: KeyPadProps) => {
  const {hapticTick} = useDevice();
  const palette = usePalette();
  const {isShort} = useBreakpoints();
  const gap = isShort ? 6 : 10;

  const digit = (face: string): Key => ({face, onPress: () => onDigit(face)});
  const backspace: Key = {
    face: 'Backspace',
    icon: 'backspace-outline',
    onPress: onBackspace,
  };
  const rows = [
    ...['123', '456', '789'].map(digits => [...digits].map(digit)),
    [cornerKey, digit('0'), backspace],
  ];

  const keyButton = ({face, spokenLabel = face, icon, onPress}: Key) => (
    <Tappable
      key={face}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => {
        hapticTick();
        onPress();
      }}
      style={[
        styles.slot,
        styles.key,
        !isShort && styles.tall,
        {backgroundColor: palette.card},
      ]}>
      {icon ? (
        <Icon name={icon} size={26} color="text" />
      ) : (
        <AppText type="key" maxFontSizeMultiplier={PINNED_GROWTH}>
          {face}
        </AppText>
      )}
    </Tappable>
  );

  return (
    <View style={{gap}}>
      {rows.map((keys, index) => (
        <View key={index} style={[styles.row, {gap}]}>
          {keys.map(key =>
            key ? keyButton(key) : <View key="gap" style={styles.slot} />,
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  slot: {flex: 1},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
    boxShadow: SHADOW,
  },
  tall: {minHeight: 58},
});

export default KeyPad;
