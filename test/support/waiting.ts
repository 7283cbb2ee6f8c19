import { setImmediate, setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
const MAX_POLL_COUNT = 5_000;

/** Runs all work on the fakes that does not wait for a timer or a release. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

export async function waitUntil(condition: () => boolean): Promise<void> {
  for (let pollCount = 0; !condition(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`waitUntil timed out: condition=${String(condition)}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
