import type {ComponentType} from 'react';
import type {CryptoPrimitives} from '../rules/backup/age/CryptoPrimitives';
import type {Biometrics} from './Biometrics';
import type {Camera} from './Camera';
import type {Clock} from './Clock';
import type {Documents} from './Documents';
import type {Files} from './Files';
import type {HealthStore} from './HealthStore';
import type {Keystore} from './Keystore';
import type {KeyValueStore} from './KeyValueStore';
import type {Lifecycle} from './Lifecycle';
import type {DatePickerProps, GradientProps} from './nativeViews';
import type {Notifications} from './Notifications';
import type {Random} from './Random';
import type {Region} from './Region';

/** Everything that the app needs from the phone it runs on. */
export type Device = {
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  crypto: CryptoPrimitives;
  documents: Documents;
  files: Files;
  health: HealthStore;
  keystore: Keystore;
  lifecycle: Lifecycle;
  notifications: Notifications;
  random: Random;
  region: Region;
  storage: KeyValueStore;
  hapticTick: () => void;
  /** Writes to the phone's own log, which must never get the user's data. */
  log: (text: string) => void;
  /** Opens this app's page in the system's settings. */
  openSettings: () => void;
  /** Makes the keyboard, pickers and other system views light or dark, or leaves them to the phone. */
  matchSystemViewsTo: (scheme: 'light' | 'dark' | 'system') => void;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
};
