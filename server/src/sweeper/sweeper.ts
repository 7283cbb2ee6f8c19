import type { FastifyBaseLogger } from 'fastify';

import { runInTransaction, type ServerContext } from '../context';
import { tryAcquireAdvisoryLock } from '../database/advisoryLocks';
import { MINUTE_MS } from '../durations';
import { SWEEP_STEPS, type SweepStep } from './sweepSteps';

const SWEEP_INTERVAL_MS = MINUTE_MS;

/** Does nothing while another process is sweeping. */
function runStep(context: ServerContext, step: SweepStep): Promise<boolean> {
  return runInTransaction(context, async transaction => {
    const hasLock = await tryAcquireAdvisoryLock(transaction.db, 'sweeper');
    return hasLock && step(transaction);
  });
}

/** Reclaims storage only: every read checks expiry by itself. */
export async function sweepDatabase(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  for (const step of SWEEP_STEPS) {
    let hasMore = true;
    while (hasMore && !signal?.aborted) {
      hasMore = await runStep(context, step);
    }
  }
}

/** Sweeps now and then periodically. Returns the function that stops it. */
export function startSweeper(
  context: ServerContext,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const controller = new AbortController();
  let lastSweep = Promise.resolve();

  function enqueueSweep(): void {
    lastSweep = lastSweep
      .then(() => sweepDatabase(context, controller.signal))
      .catch((error: unknown) => log.error({ err: error }, 'Sweep failed'));
  }

  enqueueSweep();
  const timer = setInterval(enqueueSweep, SWEEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    controller.abort();
    return lastSweep;
  };
}
