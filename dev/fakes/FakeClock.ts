import type {Clock} from '../../src/device/Clock';
import type {Zone} from '../../src/rules/time/days';
import {Listeners} from './Listeners';

/** Another clock, running or stopped, that can be set forward and back. */
export class FakeClock implements Clock {
  state = {aheadMs: 0};
  zone: Zone;
  private readonly baseTime: () => number;
  private readonly minutes = new Listeners();

  constructor(baseTime: () => number, zone: Zone) {
    this.baseTime = baseTime;
    this.zone = zone;
  }

  now = (): number => this.baseTime() + this.state.aheadMs;

  onMinute = this.minutes.add;

  advance(milliseconds: number): void {
    this.state.aheadMs += milliseconds;
    this.minutes.tell();
  }
}
