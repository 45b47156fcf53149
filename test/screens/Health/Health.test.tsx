import {screen} from '@testing-library/react-native';
import {
  launch,
  leaveFor,
  logWeight,
  openTab,
  restart,
  screenReaderAction,
  tap,
  weighInRows,
} from '../../support/app';
import {aMoment, aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth} from '../../support/health';
import {aPhone, storedOn} from '../../support/phone';

const showHealth = async phone => {
  await launch(phone);
  await openTab('Settings');
  await tap(/Health/);
  return phone;
};

const connectAfter = async setUp => {
  const phone = await showHealth(aPhone());
  setUp(phone.health);
  await tap('Connect');
  return phone;
};

test('nothing is asked of the store before Connect', async () => {
  const phone = await showHealth(aPhone());

  expect(phone.health.calls).toBe(0);
});

test('a refusal links to the system’s settings', async () => {
  const phone = await connectAfter(health => health.revoke());

  await tap('Open settings');

  expect(phone.health.settingsVisits).toBe(1);
});

test('the refusal’s notice goes once access is allowed in system settings', async () => {
  const phone = await connectAfter(health => health.revoke());

  Object.assign(phone.health.state, {refusesRead: false, refusesWrite: false});
  await leaveFor(phone, 5);

  expect(screen.queryByText(/Health access off/)).not.toBeOnTheScreen();
});

describe('a grant to read but not to write', () => {
  const refuseWrite = health => (health.state.refusesWrite = true);

  test('switches on reading alone', async () => {
    const phone = await connectAfter(refuseWrite);

    expect((await storedOn(phone)).settings).toMatchObject({
      healthRead: true,
      healthWrite: false,
    });
  });

  test.each([
    ['coming back', phone => leaveFor(phone, 5).then(() => tap('Back'))],
    ['a restart', restart],
  ])(
    'sends weights once writing is allowed in system settings, after %s',
    async (_, comeBack) => {
      const phone = await connectAfter(refuseWrite);
      phone.health.state.refusesWrite = false;
      await comeBack(phone);

      await openTab('Home');
      await logWeight('80');

      expect(kgsInHealth(phone)).toEqual([80]);
    },
  );

  test('switches nothing on by itself after Disconnect', async () => {
    const phone = await connectAfter(refuseWrite);
    await tap('Disconnect');

    phone.health.state.refusesWrite = false;
    await leaveFor(phone, 5);

    expect((await storedOn(phone)).settings.healthConnected).toBe(false);
  });

  test('says what is missing', async () => {
    await connectAfter(refuseWrite);

    expect(
      screen.getByText(/isn’t allowed to write weights/),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['missing', /doesn’t have Apple Health/],
  ['needs-update', /needs installing or updating/],
])('a store that is %s says so', async (reason, words) => {
  await connectAfter(health => (health.unavailable = reason));

  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('iOS’s silent refusal to read gets a hint', async () => {
  await connectAfter(health => {
    health.addScaleReading(80, aMoment().takenAt);
    health.hidesReadRefusal = true;
    health.state.refusesRead = true;
  });

  expect(
    screen.getByText('No weights found in Apple Health'),
  ).toBeOnTheScreen();
});

test('the time of the last sync is shown', async () => {
  await showHealth(aConnectedPhone());

  expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
});

test('"Sync now" finds a sample of any age', async () => {
  const phone = await showHealth(aConnectedPhone());
  phone.health.addScaleReading(91, aMoment(-900).takenAt);

  await tap('Sync now');

  expect((await storedOn(phone)).weighIns).toHaveLength(1);
});

test('a read that hangs doesn’t hold up the first screen', async () => {
  const phone = aConnectedPhone();
  phone.health.hangsReads = true;

  await launch(phone);

  expect(screen.getByText('Your goals')).toBeOnTheScreen();
  screen.unmount();
  phone.health.answerHungReads();
});

test('a failed write shows the quiet banner', async () => {
  const phone = await launch(aConnectedPhone());
  phone.health.state.failsWrites = true;

  await logWeight('80');

  expect(screen.getByText('Not yet in Apple Health')).toBeOnTheScreen();
});

test('deleting a health weigh-in says that it stays in Health', async () => {
  const phone = aConnectedPhone();
  phone.health.addScaleReading(80, aMoment().takenAt);
  await launch(phone);
  await openTab('History');

  await screenReaderAction(weighInRows()[0], 'delete');

  expect(screen.getByText('It stays in Apple Health.')).toBeOnTheScreen();
});

test('deleting a sent weight while writing is off says that it stays for now', async () => {
  await launch(aPhone({weighIns: [aWeighIn({healthSampleId: 'sent'})]}));
  await openTab('History');

  await screenReaderAction(weighInRows()[0], 'delete');

  expect(screen.getByText(/until writing is on again/)).toBeOnTheScreen();
});
