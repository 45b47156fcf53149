import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Card from './layout/Card';

type TileProps = {icon: IconName; value: string; caption: string};

const Tile = ({icon, value, caption}: TileProps) => (
  <Card accessible style={styles.tile}>
    <Icon name={icon} size={20} />
    <AppText type="figure" centered>
      {value}
    </AppText>
    <AppText type="caption" color="muted" centered>
      {caption}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2},
});

export default Tile;
