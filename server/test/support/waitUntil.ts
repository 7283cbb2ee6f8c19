import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isDone())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
