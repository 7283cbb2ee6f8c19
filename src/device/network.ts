import type { Unsubscribe } from './subscription';

export interface Network {
  /** False only if the system reports no connection; unknown counts as true. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
