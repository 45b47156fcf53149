import type {IconName} from '../../components/Icon';
import type {BiometricMethod} from '../../device/Biometrics';

export const biometricIcon = (method: BiometricMethod): IconName =>
  method === 'Face ID' ? 'scan' : 'finger-print';
