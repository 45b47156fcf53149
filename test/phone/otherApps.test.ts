import {Linking} from 'react-native';
import {openOtherApp} from '../../src/phone/otherApps';

test("a link that no app takes opens this app's settings", async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  Linking.openSettings.mockResolvedValue();

  openOtherApp('market://details');
  await new Promise(setImmediate);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
