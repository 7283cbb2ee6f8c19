import type { Services } from '../../device/services';
import { getMailboxesDirectory } from '../mailbox/mailboxStorage';
import { PlainRecord } from '../settings/plainRecord';

/**
 * Stored data counts only while the install marker exists. iOS keeps keychain
 * items through an uninstall, and the full reset commits by removing the marker.
 */
export class Installation {
  private readonly marker: PlainRecord<true>;

  constructor(private readonly services: Services) {
    this.marker = new PlainRecord(services.keyValueStore, 'installation/v1');
  }

  /** A failed read of the marker rejects, and so deletes nothing. */
  async wipeUnlessMarked(): Promise<void> {
    if (await this.marker.read()) {
      return;
    }
    const { files, keyValueStore, secureStore } = this.services;
    await secureStore.clear();
    await keyValueStore.removeMany(await keyValueStore.getAllKeys());
    await files.remove(getMailboxesDirectory(files));
    await this.marker.write(true);
  }

  removeMarker(): Promise<void> {
    return this.marker.remove();
  }
}
