import type {
  Notifications,
  PlannedNotification,
} from '../../src/device/Notifications';
import type {Unsubscribe} from '../../src/device/Unsubscribe';
import {Listeners} from './Listeners';

export class FakeNotifications implements Notifications {
  scheduled: PlannedNotification[] = [];
  isDenied = false;
  isShowing = false;
  prompts = 0;
  private readonly taps = new Listeners();
  private launchedByTap = false;

  async askPermission(): Promise<boolean> {
    this.prompts += 1;
    return this.isAllowed();
  }

  async isAllowed(): Promise<boolean> {
    return !this.isDenied;
  }

  async schedule(ahead: PlannedNotification[], late: number[]): Promise<void> {
    this.scheduled = this.scheduled
      .filter(({at}) => late.includes(at))
      .concat(ahead);
  }

  async dismissShown(): Promise<void> {
    this.isShowing = false;
  }

  onTap(listener: () => void): Unsubscribe {
    if (this.launchedByTap) {
      this.launchedByTap = false;
      listener();
    }
    return this.taps.add(listener);
  }

  tap(): void {
    this.launchedByTap = this.taps.isEmpty;
    this.taps.tell();
  }
}
