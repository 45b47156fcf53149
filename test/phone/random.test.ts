import {random} from '../../src/phone/random';

jest.mock('react-native-get-random-values', () => ({}));

test('ids are version 4 UUIDs that differ', () => {
  expect(random.uuid()).toMatch(/^\w{8}-\w{4}-4\w{3}-\w{4}-\w{12}$/);
  expect(random.uuid()).not.toBe(random.uuid());
});

test('bytes come from the secure generator', () => {
  jest
    .spyOn(global.crypto, 'getRandomValues')
    .mockImplementationOnce(bytes => bytes.fill(7));

  expect([...random.bytes(3)]).toEqual([7, 7, 7]);
});
