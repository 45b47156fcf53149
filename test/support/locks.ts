import {TEST_PIN} from '../../dev/testSecrets';
import {hashSecret} from '../../src/rules/locks/secret';
import {pressKeys, tap} from './app';
import {aPhone} from './phone';

const HASHED_PIN = JSON.stringify(
  hashSecret('pin', TEST_PIN, Uint8Array.of(1)),
);

/** A phone with the test PIN, and by default the app lock on. */
export const aLockedPhone = ({
  settings = {lockMode: 'pin'},
  ...records
} = {}) => {
  const phone = aPhone({...records, settings});
  phone.keystore.entries.set('secret', HASHED_PIN);
  return phone;
};

export const enterPin = () => pressKeys(TEST_PIN);

export const enterWrongPins = async count => {
  for (let tries = 0; tries < count; tries++) {
    await pressKeys('0000');
  }
};

export const choosePin = async (first = TEST_PIN, second = first) => {
  for (const pin of [first, second]) {
    await pressKeys(pin);
    await tap('Continue');
  }
};
