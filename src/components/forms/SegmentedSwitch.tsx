import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND} from '../../theme/sizes';
import Pill, {type ChooserProps} from './Pill';

const SegmentedSwitch = <Value,>({
  label,
  options,
  chosen,
  onChoose,
}: ChooserProps<Value>) => (
  <View
    role="radiogroup"
    aria-label={label}
    style={[styles.track, {backgroundColor: usePalette().track}]}>
    {options.map(option => (
      <Pill
        key={option.label}
        flat
        option={option}
        isChosen={option.value === chosen}
        onPress={() => onChoose(option.value)}
        style={styles.segment}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderRadius: ROUND},
  segment: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 4},
});

export default SegmentedSwitch;
