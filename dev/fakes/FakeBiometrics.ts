import type {BiometricMethod, Biometrics} from '../../src/device/Biometrics';

export class FakeBiometrics implements Biometrics {
  enrolled: BiometricMethod | null = 'Face ID';
  recognises = false;
  prompts = 0;

  async method(): Promise<BiometricMethod | null> {
    return this.enrolled;
  }

  async recognise(): Promise<boolean> {
    this.prompts += 1;
    return this.recognises;
  }
}
