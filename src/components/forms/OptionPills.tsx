import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import Pill, {type ChooserProps} from './Pill';

/** With `compact`, short labels share one row where they can. */
type OptionPillsProps<Value> = ChooserProps<Value> & {compact?: boolean};

const OptionPills = <Value,>({
  label,
  options,
  chosen,
  onChoose,
  compact,
}: OptionPillsProps<Value>) => (
  <View style={styles.group}>
    <AppText type="option">{label}</AppText>
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.pills, compact && styles.compactPills]}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          option={option}
          isChosen={option.value === chosen}
          onPress={() => onChoose(option.value)}
          style={[styles.pill, compact && styles.compactPill]}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  compactPills: {columnGap: 4},
  pill: {flexGrow: 1},
  compactPill: {maxWidth: '25%', paddingHorizontal: 4},
});

export default OptionPills;
