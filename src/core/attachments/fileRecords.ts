import type { Vault } from '../vault/vault';

// Every sealed file is owned by one vault record, of the cache or of a draft.
// The record is written before the file and deleted after it.

const CACHE_KEY_PREFIX = 'cache/file/';
const OUTGOING_KEY_PREFIX = 'attachments/outgoing/';

export interface CacheRecord {
  fileId: string;
  /** The detected type; null until size and SHA-256 are verified. */
  mimeType: string | null;
}

export interface UploadState {
  uploadId: string;
  receivedBytes: number;
  /** Milliseconds since the epoch, by the backend's clock. */
  startedAt: number;
}

export interface OutgoingRecord {
  upload: UploadState | null;
}

interface CacheKey {
  key: string;
  messageId: string;
}

export function getCacheKey(messageId: string, attachmentId: string): string {
  return `${CACHE_KEY_PREFIX}${messageId}/${attachmentId}`;
}

export async function listCacheKeys(vault: Vault): Promise<CacheKey[]> {
  const keys = await vault.listKeys(CACHE_KEY_PREFIX);
  return keys.map(key => ({
    key,
    messageId: key.slice(CACHE_KEY_PREFIX.length, key.lastIndexOf('/')),
  }));
}

export function getOutgoingKey(fileId: string): string {
  return OUTGOING_KEY_PREFIX + fileId;
}

export async function listOutgoingFileIds(vault: Vault): Promise<string[]> {
  const keys = await vault.listKeys(OUTGOING_KEY_PREFIX);
  return keys.map(key => key.slice(OUTGOING_KEY_PREFIX.length));
}

/** Resolves with null if no upload has started or the record is unreadable. */
export async function readUploadState(
  vault: Vault,
  fileId: string,
): Promise<UploadState | null> {
  const key = getOutgoingKey(fileId);
  const record = await vault.read<OutgoingRecord>(key).catch(() => null);
  return record?.upload ?? null;
}
