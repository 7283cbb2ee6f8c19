import type { Unsubscribe } from '../../src/device/subscription';

export interface ObservableValue<Value> {
  get: () => Value;
  /** Notifies the listeners if `value` differs from the current one. */
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: value => {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
