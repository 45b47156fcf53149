import {EventType} from 'react-native-notify-kit';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const tapOn = id => ({notification: {id}, pressAction: {id: 'default'}});

let notifee, onTap, listener;

const send = (route, id, type = EventType.PRESS) =>
  notifee[route].mock.lastCall[0]({type, detail: tapOn(id)});

const listen = async () => {
  const stop = onTap(listener);
  await new Promise(setImmediate);
  return stop;
};

beforeEach(() => {
  jest.resetModules();
  notifee = require('react-native-notify-kit').default;
  notifee.onForegroundEvent.mockReturnValue(() => {});
  notifee.getInitialNotification.mockResolvedValue(null);
  ({onTap} = require('../../../src/phone/notifications/notificationTaps'));
  listener = jest.fn();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'each tap that comes through %s is reported',
  async route => {
    await listen();

    await send(route, 'monday');
    await send(route, 'tuesday');

    expect(listener).toHaveBeenCalledTimes(2);
  },
);

test.each(['DELIVERED', 'DISMISSED'])('%s is not a tap', async type => {
  await listen();

  await send('onBackgroundEvent', 'monday', EventType[type]);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap that comes before the listener waits for it', async () => {
  await send('onBackgroundEvent', 'monday');

  await listen();

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the tap that launched the app', () => {
  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue(tapOn('monday'));
  });

  test('is reported though no event comes', async () => {
    await listen();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is reported once though its event comes too', async () => {
    await listen();
    await send('onBackgroundEvent', 'monday');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not reported again to a later listener', async () => {
    (await listen())();
    await listen();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test("an old tap replayed from Android's recent apps is ignored", async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: {id: 'old'}});

  await listen();

  expect(listener).not.toHaveBeenCalled();
});

test('a stopped listener hears nothing', async () => {
  (await listen())();

  await send('onBackgroundEvent', 'monday');

  expect(listener).not.toHaveBeenCalled();
});
