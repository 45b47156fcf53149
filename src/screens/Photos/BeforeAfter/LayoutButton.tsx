import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/forms/Tappable';
import {usePalette} from '../../../contexts/ThemeContext';

type LayoutButtonProps = {isStacked: boolean; onPress: () => void};

/** Lies in a sheet header's free corner. It draws the layout that it leads to, which the icon font lacks. */
const LayoutButton = ({isStacked, onPress}: LayoutButtonProps) => {
  const half = [styles.half, {borderColor: usePalette().text}];
  return (
    <Tappable
      aria-label={isStacked ? 'Show side by side' : 'Show one above the other'}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.icon, isStacked && styles.row]}>
        <View style={half} />
        <View style={half} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 6,
    right: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {width: 20, height: 20, gap: 2},
  row: {flexDirection: 'row'},
  half: {flex: 1, borderWidth: 2, borderRadius: 3},
});

export default LayoutButton;
