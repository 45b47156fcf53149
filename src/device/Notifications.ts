import type {Unsubscribe} from './Unsubscribe';

export type PlannedNotification = {at: number; title: string; body: string};

/** Notifications that the phone itself shows, with no push service. */
export type Notifications = {
  /** Prompts if the system still allows it, and tells whether they are allowed. */
  askPermission: () => Promise<boolean>;
  /** Never prompts. */
  isAllowed: () => Promise<boolean>;
  /**
   * Replaces everything that is scheduled, but for any that were due at the
   * `late` instants and have yet to show. Calls must not overlap.
   */
  schedule: (ahead: PlannedNotification[], late: number[]) => Promise<void>;
  /** Clears those on show, and leaves the schedule alone. */
  dismissShown: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onTap: (listener: () => void) => Unsubscribe;
};
