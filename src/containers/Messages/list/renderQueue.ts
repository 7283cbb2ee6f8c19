import { sortBy } from 'es-toolkit';
import { startTransition } from 'react';

/** React commits a batch in one task, which input cannot interrupt. */
export const ROWS_PER_BATCH = 4;

interface RenderRequest {
  rowIndex: number;
  renderRow: () => void;
}

/** Renders waiting rows in the background, a batch at a time, from the top. */
export class RenderQueue {
  private readonly requests = new Set<RenderRequest>();
  private batch: RenderRequest[] = [];

  /** Call the result when the row is committed, or no longer needed. */
  addRequest(request: RenderRequest): () => void {
    this.requests.add(request);
    this.scheduleBatch();
    return () => {
      this.requests.delete(request);
      this.scheduleBatch();
    };
  }

  /** The microtask runs after the effects of all rows of one commit. */
  private scheduleBatch(): void {
    queueMicrotask(() => {
      if (!this.batch.some(request => this.requests.has(request))) {
        const requests = sortBy([...this.requests], ['rowIndex']);
        this.batch = requests.slice(0, ROWS_PER_BATCH);
        this.batch.forEach(({ renderRow }) => startTransition(renderRow));
      }
    });
  }
}
