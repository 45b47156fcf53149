import Sensor from 'react-native-biometrics';
import {biometrics} from '../../src/phone/biometrics';

jest.mock('react-native-biometrics');

const {isSensorAvailable, simplePrompt} = Sensor.prototype;

test("the phone's passcode never stands in", () => {
  expect(Sensor).toHaveBeenCalledWith({allowDeviceCredentials: false});
});

test.each([
  ['FaceID', 'Face ID'],
  ['TouchID', 'Touch ID'],
  ['Biometrics', 'Fingerprint or face'],
])('a %s sensor is called %s', async (biometryType, name) => {
  isSensorAvailable.mockResolvedValue({available: true, biometryType});

  expect(await biometrics.method()).toBe(name);
});

test('a phone with nothing set up has no method', async () => {
  isSensorAvailable.mockResolvedValue({available: false, error: 'None'});

  expect(await biometrics.method()).toBeNull();
});

test('a sensor that fails has no method', async () => {
  isSensorAvailable.mockRejectedValue(new Error('Broken'));

  expect(await biometrics.method()).toBeNull();
});

test('a recognised user is shown the reason and let in', async () => {
  simplePrompt.mockResolvedValue({success: true});

  expect(await biometrics.recognise('Unlock')).toBe(true);
  expect(simplePrompt).toHaveBeenCalledWith({promptMessage: 'Unlock'});
});

test('a cancelled prompt recognises nobody', async () => {
  simplePrompt.mockResolvedValue({success: false, error: 'User cancellation'});

  expect(await biometrics.recognise('Unlock')).toBe(false);
});

test('a sensor that has locked out recognises nobody', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.recognise('Unlock')).toBe(false);
});
