import { useSyncExternalStore } from 'react';

import type { ObservableValue } from './observableValue';

export function useObservableValue<Value>(
  value: ObservableValue<Value>,
): Value {
  return useSyncExternalStore(value.subscribe, value.get);
}
