import type {
  AppLifecycle,
  LifecycleState,
} from '../../../src/device/appLifecycle';
import { createObservableValue } from '../observableValue';

const lifecycleState = createObservableValue<LifecycleState>('active');

document.addEventListener('visibilitychange', () =>
  lifecycleState.set(document.hidden ? 'background' : 'active'),
);

/** Keeps the app in `state` until `task` settles, as a system screen does. */
export async function runInLifecycleState<Result>(
  state: LifecycleState,
  task: () => Promise<Result>,
): Promise<Result> {
  lifecycleState.set(state);
  try {
    return await task();
  } finally {
    lifecycleState.set('active');
  }
}

export const appLifecycle: AppLifecycle = {
  getState: lifecycleState.get,
  subscribe: lifecycleState.subscribe,
};
