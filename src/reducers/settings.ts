import {
  DEFAULT_SETTINGS,
  type SettingsState,
} from '../core/settings/settings';
import type { ThemePreference } from '../models/settings';
import type { RootState } from './rootReducer';
import { createSnapshotSlice } from './snapshotSlice';
import { createCoreThunk } from './thunks';

export const settingsSlice = createSnapshotSlice<SettingsState>(
  'settings',
  DEFAULT_SETTINGS,
);

export function selectThemePreference(state: RootState): ThemePreference {
  return state.settings.themePreference;
}

export const setThemePreference = createCoreThunk(
  ({ settings }, preference: ThemePreference) =>
    settings.setThemePreference(preference),
);

export const getCacheSizeBytes = createCoreThunk(({ mailboxes }) =>
  mailboxes.getCacheSizeBytes(),
);

/** Covers every mailbox, and the decrypted copies of their attachments. */
export const clearCache = createCoreThunk(
  async ({ mailboxes, plainCopies }) => {
    await plainCopies.removeAll();
    await mailboxes.clearCaches();
  },
);
