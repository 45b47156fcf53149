import {clock} from '../../src/phone/clock';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'UTC'}));

beforeEach(() => jest.useFakeTimers({now: Date.UTC(2027, 2, 8, 7, 0, 45)}));
afterEach(() => jest.useRealTimers());

const recordTicks = () => {
  const ticks = [];
  clock.onMinute(() =>
    ticks.push(new Date(clock.now()).toISOString().slice(11, 19)),
  );
  return ticks;
};

test('the listener is called as each minute begins', () => {
  const ticks = recordTicks();

  jest.advanceTimersByTime(100_000);

  expect(ticks).toEqual(['07:01:00', '07:02:00']);
});

test('ticks find the minute again after the clock is changed', () => {
  const ticks = recordTicks();

  jest.setSystemTime(Date.UTC(2027, 2, 8, 9, 0, 5));
  jest.advanceTimersByTime(60_000);

  expect(ticks.at(-1)).toBe('09:01:00');
});

test('a listener can stop itself', () => {
  const listener = jest.fn(() => stop());
  const stop = clock.onMinute(listener);

  jest.advanceTimersByTime(300_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
