import { setImmediate } from 'node:timers/promises';

/** Runs all work on the fakes that does not wait for a timer or a release. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}
