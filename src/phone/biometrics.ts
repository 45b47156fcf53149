import ReactNativeBiometrics, {
  type BiometryType,
} from 'react-native-biometrics';
import type {BiometricMethod, Biometrics} from '../device/Biometrics';

const METHODS: Record<BiometryType, BiometricMethod> = {
  FaceID: 'Face ID',
  TouchID: 'Touch ID',
  Biometrics: 'Fingerprint or face',
};

const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

const method = async (): Promise<BiometricMethod | null> => {
  try {
    const {available, biometryType} = await sensor.isSensorAvailable();
    return available && biometryType ? METHODS[biometryType] : null;
  } catch {
    return null;
  }
};

const recognise = async (reason: string): Promise<boolean> => {
  try {
    return (await sensor.simplePrompt({promptMessage: reason})).success;
  } catch {
    // A cancelled prompt resolves, but a sensor that has locked out rejects.
    return false;
  }
};

export const biometrics: Biometrics = {method, recognise};
