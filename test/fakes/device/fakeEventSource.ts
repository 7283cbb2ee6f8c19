import type { Unsubscribe } from '../../../src/device/subscription';

export class FakeEventSource<Event> {
  protected readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }

  protected emitEvent(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
