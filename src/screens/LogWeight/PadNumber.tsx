import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {Unit} from '../../rules/weights/weights';

type PadNumberProps = {text: string; unit: Unit; isOneOfTwo?: boolean};

const PadNumber = ({text, unit, isOneOfTwo}: PadNumberProps) => (
  <View style={styles.number}>
    <AppText
      type={useBreakpoints().isShort || isOneOfTwo ? 'smallPad' : 'pad'}
      color={text ? 'text' : 'muted'}
      maxFontSizeMultiplier={1}>
      {text || '0'}
    </AppText>
    <AppText type="key" color="muted" maxFontSizeMultiplier={1}>
      {unit}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  number: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
  },
});

export default PadNumber;
