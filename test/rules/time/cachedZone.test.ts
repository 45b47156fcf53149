import {cachedZone} from '../../../src/rules/time/cachedZone';
import {systemZone} from '../../../src/rules/time/days';

const HOURS_OF_2026 = Array.from({length: 8760}, (_, hour) =>
  Date.UTC(2026, 0, 1, hour),
);

test('it agrees with the zone at every hour of a year with clock changes', () => {
  expect(HOURS_OF_2026.map(cachedZone(systemZone))).toEqual(
    HOURS_OF_2026.map(systemZone),
  );
});

test('it asks a steady zone about once a week', () => {
  const zone = jest.fn(() => 540);

  HOURS_OF_2026.forEach(cachedZone(zone));

  expect(zone.mock.calls.length).toBeLessThan(56);
});
