import {screen} from '@testing-library/react-native';
import {
  launch,
  leaveFor,
  logWeight,
  openTab,
  tap,
  weighInRows,
} from '../support/app';
import {kgsInHealth} from '../support/health';

let phone;

beforeEach(async () => {
  phone = await launch();
  await openTab('Settings');
  await tap(/Health/);
  await tap('Connect');
  await tap('Back');
});

test('7. A 75.0 kg sample becomes one weigh-in, however often the app comes back', async () => {
  await openTab('History');
  phone.health.addScaleReading(75, phone.clock.now());

  await leaveFor(phone, 1);
  expect(weighInRows()[0]).toHaveTextContent(/From Health75.0 kg/);

  await leaveFor(phone, 1);
  expect(weighInRows()).toHaveLength(1);
});

describe('8. Logging 74.5 kg', () => {
  beforeEach(() => openTab('Home'));

  test('puts the sample in the health store', async () => {
    await logWeight('74.5');

    expect(kgsInHealth(phone)).toEqual([74.5]);
  });

  test('with permission revoked still saves, and shows the banner', async () => {
    phone.health.revoke();

    await logWeight('74.5');

    expect(screen.getByText('Saved 74.5 kg')).toBeOnTheScreen();
    expect(
      screen.getByText('Health access off – enable in system settings'),
    ).toBeOnTheScreen();
  });
});
