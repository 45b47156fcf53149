import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {notifications} from '../../../src/phone/notifications/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const inHours = hours => ({
  at: Date.now() + hours * 3_600_000,
  title: `In ${hours}`,
  body: 'Time to weigh in',
});

let scheduled;
const titles = () => scheduled.map(({notification}) => notification.title);

beforeEach(() => {
  jest.clearAllMocks();
  scheduled = [];
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.cancelTriggerNotifications.mockImplementation(async ids => {
    scheduled = scheduled.filter(
      ({notification}) => !ids.includes(notification.id),
    );
  });
  notifee.getTriggerNotificationIds.mockImplementation(async () =>
    scheduled.map(({notification}) => notification.id),
  );
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) => scheduled.push({notification, trigger}),
  );
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('whether %s allows reminders is %s', async (status, isAllowed) => {
  const settings = {authorizationStatus: AuthorizationStatus[status]};
  notifee.requestPermission.mockResolvedValueOnce(settings);
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);

  expect(await notifications.askPermission()).toBe(isAllowed);
  expect(await notifications.isAllowed()).toBe(isAllowed);
});

test('a blocked channel allows no reminders', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await notifications.isAllowed()).toBe(false);
});

test('nothing but askPermission prompts', async () => {
  await notifications.isAllowed();
  await notifications.schedule([inHours(1)], []);
  await notifications.dismissShown();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('a reminder is an inexact alarm that fires in Doze', async () => {
  const reminder = inHours(1);

  await notifications.schedule([reminder], []);

  expect(scheduled[0].trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a reminder has its words, the small icon and a channel that exists', async () => {
  await notifications.schedule([inHours(1)], []);

  expect(scheduled[0].notification).toMatchObject({
    title: 'In 1',
    body: 'Time to weigh in',
    android: {
      smallIcon: 'ic_notification',
      channelId: notifee.createChannel.mock.lastCall[0].id,
    },
  });
});

test('an empty schedule makes no channel', async () => {
  await notifications.schedule([], []);

  expect(notifee.createChannel).not.toHaveBeenCalled();
});

test('a time that has just passed is skipped', async () => {
  await notifications.schedule([inHours(0), inHours(24)], []);

  expect(titles()).toEqual(['In 24']);
});

test('a new schedule cancels all but one that is running late', async () => {
  const late = inHours(1);
  await notifications.schedule([late, inHours(2)], []);

  await notifications.schedule([inHours(24)], [late.at]);

  expect(titles()).toEqual(['In 1', 'In 24']);
});

test('dismissing what is shown leaves the schedule alone', async () => {
  await notifications.schedule([inHours(1)], []);

  await notifications.dismissShown();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  expect(titles()).toEqual(['In 1']);
});
