import type { Network } from '../../device/network';
import { SnapshotPublisher } from '../state/snapshotPublisher';

export interface ConnectivityState {
  isOffline: boolean;
}

/**
 * Offline starts when the system or a failed call says so, and ends only with
 * a backend response: a phone can be connected to a network that leads nowhere.
 */
export class Connectivity extends SnapshotPublisher<ConnectivityState> {
  constructor(network: Network) {
    super({ isOffline: !network.isConnected() });
    network.subscribe(isConnected => {
      if (!isConnected) {
        this.recordFailure();
      }
    });
  }

  recordResponse(): void {
    this.publish({ isOffline: false });
  }

  recordFailure(): void {
    this.publish({ isOffline: true });
  }
}
