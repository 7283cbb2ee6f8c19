import { isEqual, pick, uniq } from 'es-toolkit';

import type { DraftAttachment } from '../../models/attachments';
import type { OutboxRecord } from '../../models/outbox';
import {
  CorruptRecordError,
  type Vault,
  type VaultRecords,
} from '../vault/vault';

const ITEM_PREFIX = 'outbox/item/';
/** Apart from the item, so that a keystroke does not rewrite the list. */
const ATTACHMENTS_PREFIX = 'outbox/attachments/';
/** By message id: the SHA-256 of each file that this device attached. */
const SENT_HASHES_PREFIX = 'outbox/sentHashes/';

const RECORD_FIELDS = [
  'id',
  'state',
  'error',
  'draft',
  'origin',
  'updatedAt',
] as const;

export interface StoredItem extends OutboxRecord {
  draftId: string;
  attachments: readonly DraftAttachment[];
}

interface StoredOutbox {
  items: StoredItem[];
  corruptDraftIds: string[];
}

function getRecord(item: StoredItem): OutboxRecord {
  return pick(item, RECORD_FIELDS);
}

export async function readOutbox(vault: Vault): Promise<StoredOutbox> {
  const corruptDraftIds: string[] = [];
  const readRecord = <Value extends object>(
    prefix: string,
    draftId: string,
  ): Promise<Value | null> =>
    vault.read<Value>(prefix + draftId).catch((error: unknown) => {
      if (!(error instanceof CorruptRecordError)) {
        throw error;
      }
      corruptDraftIds.push(draftId);
      return null;
    });

  const items: StoredItem[] = [];
  for (const key of await vault.listKeys(ITEM_PREFIX)) {
    const draftId = key.slice(ITEM_PREFIX.length);
    const record = await readRecord<OutboxRecord>(ITEM_PREFIX, draftId);
    const attachments = await readRecord<DraftAttachment[]>(
      ATTACHMENTS_PREFIX,
      draftId,
    );
    if (record) {
      items.push({ ...record, draftId, attachments: attachments ?? [] });
    }
  }
  return { items, corruptDraftIds: uniq(corruptDraftIds) };
}

export function getHashes(files: readonly { sha256: string }[]): string[] {
  return files.map(file => file.sha256);
}

export function getDeletionRecords(draftId: string): VaultRecords {
  return {
    [ITEM_PREFIX + draftId]: null,
    [ATTACHMENTS_PREFIX + draftId]: null,
  };
}

/** The records that turn `stored`, the version on disk, into `item`. */
export function getChangedRecords(
  item: StoredItem,
  stored: StoredItem | undefined,
): VaultRecords {
  const { id, draftId, attachments } = item;
  if (item.state === 'sent') {
    const hashes = getHashes(attachments);
    return {
      ...getDeletionRecords(draftId),
      [SENT_HASHES_PREFIX + id]: hashes.length > 0 ? hashes : null,
    };
  }
  const records: VaultRecords = {};
  if (!stored || !isEqual(getRecord(item), getRecord(stored))) {
    records[ITEM_PREFIX + draftId] = getRecord(item);
  }
  if (attachments !== stored?.attachments) {
    records[ATTACHMENTS_PREFIX + draftId] = attachments;
  }
  return records;
}

/** Resolves with null if this device has no readable record of the send. */
export function readSentHashes(
  vault: Vault,
  messageId: string,
): Promise<string[] | null> {
  return vault.read<string[]>(SENT_HASHES_PREFIX + messageId).catch(() => null);
}

export function retainSentHashes(
  vault: Vault,
  hasMessage: (messageId: string) => boolean,
): Promise<void> {
  return vault.retainRecords(SENT_HASHES_PREFIX, hasMessage);
}
