import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

type FigureProps = {label: string; value: string; centered?: boolean};

const Figure = ({label, value, centered}: FigureProps) => (
  <View accessible style={styles.figure}>
    <AppText type="caption" color="muted" centered={centered}>
      {label}
    </AppText>
    <AppText type="figure" centered={centered}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  figure: {flexGrow: 1},
});

export default Figure;
