import {StyleSheet, View, type ViewProps} from 'react-native';
import {GAP} from '../../theme/sizes';

/** With `spread`, children go to both ends and wrap when there is no room. */
type RowProps = ViewProps & {spread?: boolean};

const Row = ({spread, style, ...props}: RowProps) => (
  <View style={[styles.row, spread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: GAP},
  spread: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4},
});

export default Row;
