import { promisifyRequest } from 'idb-keyval';

/** Other projects may use this origin too, so only these names are deleted. */
const STORAGE_NAME = /^preview[-/]v\d/;

/** Resolves only once the app's frame is gone and its databases are closed. */
export async function eraseDevice(): Promise<void> {
  for (const { name = '' } of await indexedDB.databases()) {
    if (STORAGE_NAME.test(name)) {
      await promisifyRequest(indexedDB.deleteDatabase(name));
    }
  }
  for (const key of Object.keys(localStorage)) {
    if (STORAGE_NAME.test(key)) {
      localStorage.removeItem(key);
    }
  }
}
