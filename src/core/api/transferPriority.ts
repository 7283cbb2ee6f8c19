import { waitUnlessCancelled } from '../state/cancellation';

/** Lets prefetching, in every mailbox, yield to transfers that the user awaits. */
export class TransferPriority {
  private readonly foregroundTransfers = new Set<Promise<unknown>>();

  async runForegroundTransfer<Result>(
    transfer: () => Promise<Result>,
  ): Promise<Result> {
    const result = transfer();
    this.foregroundTransfers.add(result);
    try {
      return await result;
    } finally {
      this.foregroundTransfers.delete(result);
    }
  }

  /** Background work awaits this before each of its requests. */
  async waitForForegroundTransfers(signal: AbortSignal): Promise<void> {
    while (this.foregroundTransfers.size > 0) {
      await waitUnlessCancelled(
        Promise.allSettled(this.foregroundTransfers),
        signal,
      );
    }
  }
}
