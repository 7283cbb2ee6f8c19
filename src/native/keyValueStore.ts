import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';

import type { KeyValueStore } from '../device/keyValueStore';
import { runStorageOperation } from './nativeErrors';

/** Before Android 12, SQLite binds at most 999 values in a statement. */
const MAX_KEYS_PER_STATEMENT = 900;

const storage = createAsyncStorage('siegelpost');

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => runStorageOperation(() => storage.getAllKeys()),

  async getMany(keys) {
    const rows: Record<string, string | null> = {};
    for (const batch of chunk(keys, MAX_KEYS_PER_STATEMENT)) {
      Object.assign(
        rows,
        await runStorageOperation(() => storage.getMany(batch)),
      );
    }
    return rows;
  },

  setMany: entries => runStorageOperation(() => storage.setMany(entries)),

  async removeMany(keys) {
    for (const batch of chunk(keys, MAX_KEYS_PER_STATEMENT)) {
      await runStorageOperation(() => storage.removeMany(batch));
    }
  },
};
