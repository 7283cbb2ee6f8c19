export class CancelledError extends Error {
  override readonly name = 'CancelledError';

  constructor() {
    super('The operation was cancelled');
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

/** Stops waiting for `promise` when `signal` aborts; the work itself goes on. */
export function waitUnlessCancelled<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancelledError());
    if (signal?.aborted) {
      rejectAsCancelled();
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}
