import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  Notifications,
  PlannedNotification,
} from '../../device/Notifications';
import {PALETTES} from '../../theme/palettes';
import {onTap} from './notificationTaps';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

/** On Android the user can turn off the channel and leave the app allowed. */
const allows = async (settings: NotificationSettings): Promise<boolean> =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL.id));

const idOf = (at: number): string => `reminder-${at}`;

const scheduleOne = ({at, title, body}: PlannedNotification): Promise<string> =>
  notifee.createTriggerNotification(
    {
      id: idOf(at),
      title,
      body,
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: PALETTES.light.primary,
        pressAction: {id: 'default', launchActivity: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Needs no permission and fires in Doze. It can be late, but never early.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );

const cancelAllBut = async (instants: number[]): Promise<void> => {
  const keptIds = instants.map(idOf);
  const ids = await notifee.getTriggerNotificationIds();
  const unwanted = ids.filter(id => !keptIds.includes(id));
  if (unwanted.length > 0) {
    await notifee.cancelTriggerNotifications(unwanted);
  }
};

const schedule = async (
  ahead: PlannedNotification[],
  late: number[],
): Promise<void> => {
  await cancelAllBut(late);
  if (ahead.length > 0) {
    await notifee.createChannel(CHANNEL);
  }
  for (const notification of ahead) {
    // The library throws on a time that has passed, which would lose the rest.
    if (notification.at > Date.now()) {
      await scheduleOne(notification);
    }
  }
};

export const notifications: Notifications = {
  askPermission: async () =>
    allows(await notifee.requestPermission({badge: false, carPlay: false})),
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  schedule,
  dismissShown: () => notifee.cancelDisplayedNotifications(),
  onTap,
};
