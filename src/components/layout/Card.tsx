import {StyleSheet, View, type ViewProps} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import type {ColorName} from '../../theme/palettes';
import {CARD_PADDING, CORNER, GAP, SHADOW} from '../../theme/sizes';

type CardProps = ViewProps & {fill?: ColorName};

const Card = ({fill = 'card', style, ...props}: CardProps) => (
  <View
    style={[styles.card, {backgroundColor: usePalette()[fill]}, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: GAP,
    borderRadius: CORNER,
    boxShadow: SHADOW,
  },
});

export default Card;
