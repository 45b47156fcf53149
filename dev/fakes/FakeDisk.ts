import {StorageError} from '../../src/rules/errors';

/** The ways in which a disk lets an app down, shared by its storage and its files. */
export class FakeDisk {
  isFull = false;
  isUnreadable = false;
  /** After this many changes nothing more is written, as if the app had been killed. */
  changesUntilKill = Infinity;

  get wasKilled(): boolean {
    return this.changesUntilKill < 0;
  }

  beforeRead(): void {
    if (this.isUnreadable) {
      throw new Error('Input/output error');
    }
  }

  beforeRemove(): void {
    this.changesUntilKill -= 1;
    if (this.wasKilled) {
      throw new StorageError('The app was killed');
    }
  }

  beforeWrite(): void {
    this.beforeRemove();
    if (this.isFull) {
      throw new StorageError('No space left on device');
    }
  }
}
