import { CancelledError, throwIfCancelled } from '../state/cancellation';

interface Task<Label> {
  label: Label;
  controller: AbortController;
  result: Promise<unknown>;
}

/** Running tasks that can be found, awaited and cancelled by their label. */
export class TaskGroup<Label> {
  private readonly tasks = new Set<Task<Label>>();
  private isClosed = false;

  /** The task's signal aborts with `signal`, or when the task is cancelled. */
  async runTask<Result>(
    label: Label,
    signal: AbortSignal | undefined,
    run: (taskSignal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) {
      throw new CancelledError();
    }
    throwIfCancelled(signal);
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    signal?.addEventListener('abort', abortTask);
    const result = run(controller.signal);
    const task = { label, controller, result };
    this.tasks.add(task);
    try {
      return await result;
    } finally {
      this.tasks.delete(task);
      signal?.removeEventListener('abort', abortTask);
    }
  }

  /** Resolves when the matching tasks that are running now have settled. */
  async waitForTasks(matches: (label: Label) => boolean): Promise<void> {
    await Promise.allSettled(this.findTasks(matches).map(task => task.result));
  }

  cancelTasks(matches: (label: Label) => boolean): Promise<void> {
    this.findTasks(matches).forEach(task => task.controller.abort());
    return this.waitForTasks(matches);
  }

  /** Cancels all tasks and refuses later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.cancelTasks(() => true);
  }

  private findTasks(matches: (label: Label) => boolean): Task<Label>[] {
    return [...this.tasks].filter(task => matches(task.label));
  }
}
