import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import Pill, {type ChooserProps} from './Pill';

const OptionPills = <Value,>({
  label,
  options,
  chosen,
  onChoose,
}: ChooserProps<Value>) => (
  <View style={styles.group}>
    <AppText type="option">{label}</AppText>
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          option={option}
          isChosen={option.value === chosen}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

export default OptionPills;
