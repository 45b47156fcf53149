import type {Keystore} from '../../src/device/Keystore';

export class FakeKeystore implements Keystore {
  entries = new Map<string, string>();
  isBroken = false;

  async read(): Promise<string | null> {
    this.failIfBroken();
    return this.entries.get('secret') ?? null;
  }

  async write(text: string): Promise<void> {
    this.failIfBroken();
    this.entries.set('secret', text);
  }

  async clear(): Promise<void> {
    this.failIfBroken();
    this.entries.delete('secret');
  }

  private failIfBroken(): void {
    if (this.isBroken) {
      throw new Error('The keystore is unavailable');
    }
  }
}
