import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND} from '../../theme/sizes';
import AppText from '../AppText';

export type Tone = 'good' | 'bad' | 'caution' | 'muted';

type ChipProps = {label: string; tone: Tone};

const Chip = ({label, tone}: ChipProps) => (
  <View style={[styles.chip, {backgroundColor: usePalette()[`${tone}Chip`]}]}>
    <AppText type="tag" color={tone}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 10, paddingVertical: 5, borderRadius: ROUND},
});

export default Chip;
