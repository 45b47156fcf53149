import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {usePalette} from '../contexts/ThemeContext';
import type {ColorName} from '../theme/palettes';

export type IconName = IoniconsIconName;

type IconProps = {name: IconName; size?: number; color?: ColorName};

const Icon = ({name, size = 22, color = 'primary'}: IconProps) => (
  <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />
);

export default Icon;
