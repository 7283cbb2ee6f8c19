import { SECOND_MS } from '../../constants/time';
import type { Clock } from '../../device/clock';
import { isOfflineError } from '../api/errors';
import { CHUNK_BYTES } from './sealedFile';

/** Native modules receive a part as base64, in which this size is 1 MiB. */
const MAX_PART_BYTES = 3 * CHUNK_BYTES;
const FAST_PART_MS = 2 * SECOND_MS;
const SLOW_PART_MS = 8 * SECOND_MS;

/** Keeps the parts of one transfer well within the request timeout. */
export class PartSizer {
  private partBytes = CHUNK_BYTES;

  constructor(private readonly clock: Clock) {}

  /** Repeats a larger part that timed out once, with the smallest size. */
  async transferPart<Result>(
    sendRequest: (maxPartBytes: number) => Promise<Result>,
  ): Promise<Result> {
    const startedAt = this.clock.getMonotonicTime();
    try {
      const result = await sendRequest(this.partBytes);
      this.recordDuration(this.clock.getMonotonicTime() - startedAt);
      return result;
    } catch (error) {
      const isTimeout = isOfflineError(error) && error.kind === 'timeout';
      if (!isTimeout || this.partBytes === CHUNK_BYTES) {
        throw error;
      }
      this.partBytes = CHUNK_BYTES;
      return sendRequest(this.partBytes);
    }
  }

  private recordDuration(durationMs: number): void {
    if (durationMs < FAST_PART_MS) {
      this.partBytes = Math.min(this.partBytes * 2, MAX_PART_BYTES);
    } else if (durationMs > SLOW_PART_MS) {
      this.partBytes = CHUNK_BYTES;
    }
  }
}
