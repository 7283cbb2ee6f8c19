import type { Unsubscribe } from './subscription';

/** `inactive` covers the app switcher and system prompts such as Face ID. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
