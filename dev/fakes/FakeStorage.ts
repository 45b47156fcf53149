import type {KeyValueStore} from '../../src/device/KeyValueStore';
import type {FakeDisk} from './FakeDisk';

export class FakeStorage implements KeyValueStore {
  texts = new Map<string, string>();
  private readonly disk: FakeDisk;

  constructor(disk: FakeDisk) {
    this.disk = disk;
  }

  async open(): Promise<void> {}

  keys(): string[] {
    return [...this.texts.keys()];
  }

  read(key: string): string | undefined {
    this.disk.beforeRead();
    return this.texts.get(key);
  }

  write(key: string, text: string): void {
    this.disk.beforeWrite();
    this.texts.set(key, text);
  }

  remove(key: string): void {
    this.disk.beforeRemove();
    this.texts.delete(key);
  }

  compact(): void {}
}
