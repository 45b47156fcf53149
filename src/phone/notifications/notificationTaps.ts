import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {Unsubscribe} from '../../device/Unsubscribe';

const listeners = new Set<() => void>();

/** One tap can come both as an event and as the initial notification. */
const tappedIds = new Set<string | undefined>();

let isTapWaiting = false;

const reportTap = (): void => {
  isTapWaiting = listeners.size === 0;
  [...listeners].forEach(listener => listener());
};

const noteTap = (notification?: Notification): void => {
  if (!tappedIds.has(notification?.id)) {
    tappedIds.add(notification?.id);
    reportTap();
  }
};

const noteEvent = ({type, detail}: Event): void => {
  if (type === EventType.PRESS) {
    noteTap(detail.notification);
  }
};

const noteLaunchingTap = async (): Promise<void> => {
  const initial = await notifee.getInitialNotification().catch(() => null);
  // Reopened from Android's recent apps, it replays an old tap with no action.
  if (initial?.pressAction) {
    noteTap(initial.notification);
  }
};

// At import, since Android runs this handler with no app mounted.
notifee.onBackgroundEvent(async event => noteEvent(event));

export const onTap = (listener: () => void): Unsubscribe => {
  listeners.add(listener);
  const stopEvents = notifee.onForegroundEvent(noteEvent);
  noteLaunchingTap();
  if (isTapWaiting) {
    reportTap();
  }
  return () => {
    listeners.delete(listener);
    stopEvents();
  };
};
