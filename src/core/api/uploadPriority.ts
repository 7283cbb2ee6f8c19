import { waitUnlessCancelled } from '../state/cancellation';

/** Lets prefetching, in every mailbox, yield the bandwidth to a send. */
export class UploadPriority {
  private readonly activeUploads = new Set<Promise<unknown>>();

  async runUpload<Result>(upload: () => Promise<Result>): Promise<Result> {
    const result = upload();
    this.activeUploads.add(result);
    try {
      return await result;
    } finally {
      this.activeUploads.delete(result);
    }
  }

  /** Background work awaits this before each of its requests. */
  async waitForUploads(signal: AbortSignal): Promise<void> {
    while (this.activeUploads.size > 0) {
      await waitUnlessCancelled(Promise.allSettled(this.activeUploads), signal);
    }
  }
}
