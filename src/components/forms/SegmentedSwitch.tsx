import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {TOUCH_TARGET} from '../../theme/sizes';
import Pill, {type ChooserProps} from './Pill';

const TRACK_PADDING = 2;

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
  // Large text takes a second row, or it would break inside a word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: TOUCH_TARGET / 2 + TRACK_PADDING,
  },
  segment: {flexGrow: 1, paddingHorizontal: 4},
});

export default SegmentedSwitch;
