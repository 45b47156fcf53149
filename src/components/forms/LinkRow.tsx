import {StyleSheet} from 'react-native';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import AppText from '../AppText';
import Icon from '../Icon';
import IconLabel, {type IconLabelProps} from '../IconLabel';
import Tappable from './Tappable';

type LinkRowProps = IconLabelProps & {value?: string; onPress: () => void};

const LinkRow = ({icon, label, caption, value, onPress}: LinkRowProps) => {
  const {isCramped} = useBreakpoints();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <IconLabel
        icon={icon}
        label={label}
        caption={isCramped ? (caption ?? value) : caption}
      />
      {!isCramped && value !== undefined && (
        <AppText type="caption" color="muted">
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color="text" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
});

export default LinkRow;
