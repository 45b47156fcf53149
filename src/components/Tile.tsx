import {StyleSheet, View} from 'react-native';
import {PINNED_GROWTH} from '../theme/typography';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Card from './layout/Card';

export type TileContent = {icon: IconName; value: string; caption: string};

type TileProps = TileContent & {
  /** The time that the value covers, shown beside the icon. */
  period?: string;
  /** For a screen that doesn't scroll: it takes an equal share of its parent, and its text grows less. */
  isPinned?: boolean;
};

const Tile = ({icon, value, caption, period, isPinned}: TileProps) => {
  const growth = isPinned && {maxFontSizeMultiplier: PINNED_GROWTH};
  return (
    <Card accessible style={[styles.tile, isPinned && styles.pinned]}>
      <View style={styles.top}>
        <Icon name={icon} size={20} />
        {period !== undefined && (
          <AppText type="caption" color="muted">
            {period}
          </AppText>
        )}
      </View>
      <AppText type="figure" centered {...growth}>
        {value}
      </AppText>
      <AppText type="caption" color="muted" centered {...growth}>
        {caption}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2},
  top: {flexDirection: 'row', alignItems: 'center', gap: 4},
  pinned: {flexBasis: 0, justifyContent: 'center'},
});

export default Tile;
