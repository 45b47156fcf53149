import type {Lifecycle, Phase} from '../../src/device/Lifecycle';
import {Listeners} from './Listeners';

export class FakeLifecycle implements Lifecycle {
  private readonly changes = new Listeners<Phase>();

  onChange = this.changes.add;

  moveTo(phase: Phase): void {
    this.changes.tell(phase);
  }
}
