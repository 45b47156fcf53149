import {getTimeZone} from 'react-native-localize';
import {phoneZone} from '../../src/phone/phoneZone';
import {systemZone} from '../../src/rules/time/days';

jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(() => 'Europe/Berlin'),
}));

const INSTANT = Date.UTC(2027, 0, 4);

test('the zone is the engine’s own while the phone stays in it', () => {
  expect(phoneZone(INSTANT)).toBe(systemZone(INSTANT));
});

test('the zone follows the phone after a flight, with no restart', () => {
  getTimeZone.mockReturnValueOnce('Asia/Kathmandu');

  expect(phoneZone(INSTANT)).toBe(345);
});
