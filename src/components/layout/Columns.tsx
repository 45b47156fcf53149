import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/sizes';

type ColumnsProps = PropsWithChildren<{stacked?: boolean}>;

/** Children side by side in equal columns, or one above another. */
const Columns = ({stacked, children}: ColumnsProps) => (
  <View style={[styles.spaced, !stacked && styles.sideBySide]}>
    {Children.map(children, child => (
      <View style={!stacked && styles.column}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  spaced: {gap: GAP},
  sideBySide: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
