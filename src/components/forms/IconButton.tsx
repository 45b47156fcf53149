import {StyleSheet} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {ROUND, SHADOW} from '../../theme/sizes';
import Icon, {type IconName} from '../Icon';
import Tappable from './Tappable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  raised?: boolean;
  disabled?: boolean;
};

const IconButton = ({icon, label, raised, ...props}: IconButtonProps) => {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.button,
        raised && [styles.disc, {backgroundColor: palette.card}],
      ]}
      {...props}>
      <Icon name={icon} size={24} color={raised ? 'primary' : 'text'} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disc: {width: 48, height: 48, borderRadius: ROUND, boxShadow: SHADOW},
});

export default IconButton;
