import {fireEvent} from '@testing-library/react-native';
import {TEST_BACKUP_PASSWORD} from '../../dev/testSecrets';
import {button, fill, happen, launch, openTab, tap} from './app';

export const openSetting = async (phone, name) => {
  await launch(phone);
  await openTab('Settings');
  await tap(name);
  return phone;
};

export const choosePassword = (
  first = TEST_BACKUP_PASSWORD,
  second = first,
) => {
  fill('Password', first);
  fill('Repeat password', second);
};

export const enterPassword = (password = TEST_BACKUP_PASSWORD) => {
  fill('Password', password);
  return tap('Continue');
};

/** Both taps land before the screen is drawn again. */
export const doubleTap = name => {
  const target = button(name);
  return happen(() => {
    fireEvent.press(target);
    fireEvent.press(target);
  });
};
