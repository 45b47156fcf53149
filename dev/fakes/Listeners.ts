import type {Unsubscribe} from '../../src/device/Unsubscribe';

export class Listeners<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  add = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  tell(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
