import {redactedTrace} from '../../src/rules/errors';

test('a logged error leaves out its message, which may quote the user', () => {
  const error = new SyntaxError('Bad note "82.4 kg\n    at the gym"');

  expect(redactedTrace(error)).not.toMatch(/82\.4 kg|gym/);
});

test('a thrown value is logged by its type alone', () => {
  expect(redactedTrace('82.4 kg')).toBe('A thrown string');
});
