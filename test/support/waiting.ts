import { setImmediate, setTimeout } from 'node:timers/promises';

const retryTimers = new Set<Promise<unknown>>();

/**
 * axios-retry repeats a failed read on a real timer without delay. This one is
 * started after it, and so also fires after it.
 */
export function registerRetryTimer(): void {
  const timer: Promise<unknown> = setImmediate()
    .then(() => setTimeout(0))
    .then(() => retryTimers.delete(timer));
  retryTimers.add(timer);
}

/** Runs all work on the fakes that waits for neither the clock nor a release. */
export async function flushPromises(): Promise<void> {
  do {
    await Promise.all(retryTimers);
    await setImmediate();
  } while (retryTimers.size > 0);
}
