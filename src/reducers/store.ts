import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { type Core, createCore } from '../core/createCore';
import type { Services } from '../device/services';
import { connectCore } from './connectCore';
import { rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Core, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const core = createCore(services);
  const store = configureStore({
    reducer: rootReducer,
    // Developer tools would receive decrypted mail.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: core },
        // Snapshots hold maps of many thousand rows.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  connectCore(core, store.dispatch);
  return store;
}
