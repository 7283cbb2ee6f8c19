import { noop } from 'es-toolkit';

type AsyncFunction<Args extends unknown[], Result> = (
  ...args: Args
) => Promise<Result>;

/**
 * One run of the app. After `kill`, its calls have no effect and never settle,
 * and its listeners and timers never fire.
 */
export class FakeProcess {
  private isAlive = true;
  private resolveExit: () => void = noop;

  /** Race a call that may crash against this promise. */
  readonly exited = new Promise<void>(resolve => {
    this.resolveExit = resolve;
  });

  hasExited(): boolean {
    return !this.isAlive;
  }

  kill(): void {
    this.isAlive = false;
    this.resolveExit();
  }

  bindCallback<Args extends unknown[]>(
    callback: (...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      if (this.isAlive) {
        callback(...args);
      }
    };
  }

  bindFunction<Args extends unknown[], Result>(
    call: AsyncFunction<Args, Result>,
  ): AsyncFunction<Args, Result> {
    return (...args) =>
      new Promise((resolve, reject) => {
        if (this.isAlive) {
          call(...args).then(
            this.bindCallback(resolve),
            this.bindCallback(reject),
          );
        }
      });
  }

  /** Binds on access, so that a later `jest.spyOn(service, …)` takes effect. */
  bindAsyncMethods<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        return typeof member === 'function'
          ? this.bindFunction(member.bind(target))
          : member;
      },
    });
  }
}
