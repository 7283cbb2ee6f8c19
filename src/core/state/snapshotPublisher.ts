import type { Unsubscribe } from '../../device/subscription';

export interface SnapshotSource<Snapshot> {
  getSnapshot(): Snapshot;
  subscribe(listener: (snapshot: Snapshot) => void): Unsubscribe;
}

/** Base class of every core module whose state the screens show. */
export abstract class SnapshotPublisher<
  Snapshot extends object,
> implements SnapshotSource<Snapshot> {
  private readonly listeners = new Set<(snapshot: Snapshot) => void>();

  protected constructor(private snapshot: Snapshot) {}

  getSnapshot(): Snapshot {
    return this.snapshot;
  }

  subscribe(listener: (snapshot: Snapshot) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Notifies listeners only if a field of `changes` has a new identity. */
  protected publish(changes: Partial<Snapshot>): void {
    const fields = Object.keys(changes) as (keyof Snapshot)[];
    if (fields.every(field => changes[field] === this.snapshot[field])) {
      return;
    }
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach(listener => listener(this.snapshot));
  }
}
