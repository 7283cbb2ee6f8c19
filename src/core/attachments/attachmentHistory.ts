import { union } from 'es-toolkit';

import type { FileExport } from '../../models/attachments';
import { SerialQueue } from '../state/serialQueue';
import type { Vault } from '../vault/vault';

const OPENED_KEY_PREFIX = 'attachments/opened/';
const LAST_EXPORT_KEY = 'attachments/lastExport';

/** What the user did with attachments. It is not cache, so "Clear cache" keeps it. */
export class AttachmentHistory {
  private readonly queue = new SerialQueue();

  constructor(private readonly vault: Vault) {}

  readOpenedIds(messageId: string): Promise<string[]> {
    return this.queue.run(() => this.readOpenedRecord(messageId));
  }

  /** Resolves with all opened ids of the message. */
  addOpenedIds(messageId: string, attachmentIds: string[]): Promise<string[]> {
    return this.queue.run(async () => {
      const storedIds = await this.readOpenedRecord(messageId);
      const openedIds = union(storedIds, attachmentIds);
      if (openedIds.length > storedIds.length) {
        await this.vault.write({ [OPENED_KEY_PREFIX + messageId]: openedIds });
      }
      return openedIds;
    });
  }

  readLastExport(): Promise<FileExport | null> {
    return this.vault.read<FileExport>(LAST_EXPORT_KEY).catch(() => null);
  }

  saveLastExport(fileExport: FileExport): Promise<void> {
    return this.vault.write({ [LAST_EXPORT_KEY]: fileExport });
  }

  async retainMessages(
    hasMessage: (messageId: string) => boolean,
  ): Promise<void> {
    const keys = await this.vault.listKeys(OPENED_KEY_PREFIX);
    const obsoleteKeys = keys.filter(
      key => !hasMessage(key.slice(OPENED_KEY_PREFIX.length)),
    );
    await this.vault.write(
      Object.fromEntries(obsoleteKeys.map(key => [key, null])),
    );
  }

  private async readOpenedRecord(messageId: string): Promise<string[]> {
    const key = OPENED_KEY_PREFIX + messageId;
    return (await this.vault.read<string[]>(key).catch(() => null)) ?? [];
  }
}
