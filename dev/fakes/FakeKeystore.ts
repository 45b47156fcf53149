import type {Keystore, KeystoreEntry} from '../../src/device/Keystore';

export class FakeKeystore implements Keystore {
  entries = new Map<string, string>();
  isBroken = false;

  async read(entry: KeystoreEntry): Promise<string | null> {
    this.failIfBroken();
    return this.entries.get(entry) ?? null;
  }

  async write(entry: KeystoreEntry, text: string): Promise<void> {
    this.failIfBroken();
    this.entries.set(entry, text);
  }

  async clear(entry: KeystoreEntry): Promise<void> {
    this.failIfBroken();
    this.entries.delete(entry);
  }

  private failIfBroken(): void {
    if (this.isBroken) {
      throw new Error('The keystore is unavailable');
    }
  }
}
