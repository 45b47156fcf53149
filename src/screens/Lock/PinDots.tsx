import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {SHORTEST_PIN} from '../../rules/locks/secret';
import {counted} from '../../rules/words';
import {GAP, ROUND} from '../../theme/sizes';

type PinDotsProps = {typed: number; pinLength: number | null};

const PinDots = ({typed, pinLength}: PinDotsProps) => {
  const {primary} = usePalette();
  const length = pinLength ?? Math.max(typed, SHORTEST_PIN);
  return (
    <View
      accessible
      role="img"
      aria-label={`${counted(typed, 'digit')} entered`}
      style={styles.dots}>
      {Array.from({length}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            {borderColor: primary},
            index < typed && {backgroundColor: primary},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: GAP,
    marginTop: 8,
  },
  dot: {width: 14, height: 14, borderWidth: 1.5, borderRadius: ROUND},
});

export default PinDots;
