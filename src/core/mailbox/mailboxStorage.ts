import type { Files } from '../../device/files';
import type { Services } from '../../device/services';
import { getVaultRowPrefix } from '../vault/vault';

export function getMailboxesDirectory(files: Files): string {
  return `${files.persistentDirectory}/mailbox`;
}

/** Holds every sealed file of the mailbox. */
export function getMailboxDirectory(files: Files, accountId: string): string {
  return `${getMailboxesDirectory(files)}/${accountId}`;
}

/** Needs no key, so it also cleans up after the secure store lost one. */
export async function deleteMailboxStorage(
  { files, keyValueStore }: Services,
  accountId: string,
): Promise<void> {
  const rowPrefix = getVaultRowPrefix(accountId);
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.removeMany(keys.filter(key => key.startsWith(rowPrefix)));
  await files.remove(getMailboxDirectory(files, accountId));
}
