import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';

/**
 * On Android, 'selection' drives the motor directly. 'clockTick' goes through
 * the system's touch feedback, which the user can turn off.
 */
export const hapticTick = (): void =>
  trigger(Platform.OS === 'android' ? 'clockTick' : 'selection', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
