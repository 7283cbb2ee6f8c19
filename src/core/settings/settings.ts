import type { KeyValueStore } from '../../device/keyValueStore';
import type { ThemePreference } from '../../models/settings';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import { PlainRecord } from './plainRecord';

export interface SettingsState {
  themePreference: ThemePreference;
}

export const DEFAULT_SETTINGS: SettingsState = { themePreference: 'system' };

export class Settings extends SnapshotPublisher<SettingsState> {
  private readonly record: PlainRecord<SettingsState>;

  constructor(keyValueStore: KeyValueStore) {
    super(DEFAULT_SETTINGS);
    this.record = new PlainRecord(keyValueStore, 'settings/v1');
  }

  async load(): Promise<void> {
    this.publish({ ...DEFAULT_SETTINGS, ...(await this.record.read()) });
  }

  async setThemePreference(themePreference: ThemePreference): Promise<void> {
    await this.record.write({ ...this.getSnapshot(), themePreference });
    this.publish({ themePreference });
  }
}
