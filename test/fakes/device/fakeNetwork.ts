import type { Network } from '../../../src/device/network';
import { FakeEventSource } from './fakeEventSource';

export class FakeNetwork extends FakeEventSource<boolean> implements Network {
  private hasConnection = true;

  isConnected(): boolean {
    return this.hasConnection;
  }

  /** False is airplane mode: the system reports it, and every request fails. */
  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.emitEvent(isConnected);
  }
}
