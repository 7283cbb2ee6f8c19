import { combineReducers } from '@reduxjs/toolkit';

import { accountsSlice } from './accounts';
import { attachmentsSlice } from './attachments';
import { connectivitySlice, sessionSlice } from './connection';
import { directorySlice } from './directory';
import { incomingFilesSlice } from './incomingFiles';
import { lockSlice } from './lock';
import { mailSlice } from './mail';
import { outboxSlice } from './outbox';
import { selectionSlice } from './selection';
import { settingsSlice } from './settings';

export const rootReducer = combineReducers({
  accounts: accountsSlice.reducer,
  attachments: attachmentsSlice.reducer,
  connectivity: connectivitySlice.reducer,
  directory: directorySlice.reducer,
  incomingFiles: incomingFilesSlice.reducer,
  lock: lockSlice.reducer,
  mail: mailSlice.reducer,
  outbox: outboxSlice.reducer,
  selection: selectionSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
