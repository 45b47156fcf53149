import {Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {hapticTick} from '../../src/phone/hapticTick';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['ios', 'selection'],
  ['android', 'clockTick'],
])(
  "on %s the tick is the system's own %s, which obeys its settings",
  (os, effect) => {
    jest.replaceProperty(Platform, 'OS', os);

    hapticTick();

    expect(trigger).toHaveBeenLastCalledWith(effect, {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    });
  },
);
