import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../../reducers/rootReducer';

/** Selects once on mount; later changes do not render the component again. */
export function useInitialSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const store = useStore<RootState>();
  const [value] = useState(() => selectValue(store.getState()));
  return value;
}
