import * as idb from 'idb-keyval';

import type { KeyValueStore } from '../../../src/device/keyValueStore';
import type { SecureStore } from '../../../src/device/secureStore';
import { throwIfDiskFull } from './diskSpace';

const rowStore = idb.createStore('preview-v1-rows', 'rows');
const keychainStore = idb.createStore('preview-v1-keychain', 'items');

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => idb.keys<string>(rowStore),
  async getMany(keys) {
    const values = await idb.getMany<string | undefined>(keys, rowStore);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  async setMany(entries) {
    throwIfDiskFull();
    await idb.setMany(Object.entries(entries), rowStore);
  },
  removeMany: keys => idb.delMany(keys, rowStore),
};

/** Not secure: a browser has no keychain. For test certificates only. */
export const secureStore: SecureStore = {
  get: async key => (await idb.get<string>(key, keychainStore)) ?? null,
  set: (key, value) => idb.set(key, value, keychainStore),
  remove: key => idb.del(key, keychainStore),
  clear: () => idb.clear(keychainStore),
};

export async function listRows(): Promise<Record<string, string>> {
  return Object.fromEntries(await idb.entries<string, string>(rowStore));
}

export async function listKeychainItems(): Promise<Record<string, string>> {
  return Object.fromEntries(await idb.entries<string, string>(keychainStore));
}
