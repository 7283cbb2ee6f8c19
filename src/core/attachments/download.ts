import type { MailboxContext } from '../mailbox/mailboxContext';
import { throwIfCancelled } from '../state/cancellation';
import { fetchRange } from './attachmentApi';
import { PartSizer } from './partSizer';
import { CHUNK_BYTES, type SealedFile } from './sealedFile';

export interface DownloadOptions {
  signal: AbortSignal;
  /** A prefetch yields to uploads and to downloads that the user requested. */
  isPrefetch: boolean;
  onProgress: (receivedBytes: number) => void;
}

/**
 * Completes `file` from its first missing or altered chunk on, and resolves
 * with the SHA-256 digest of the whole content.
 */
export async function downloadMissingChunks(
  context: MailboxContext,
  attachmentId: string,
  file: SealedFile,
  { signal, isPrefetch, onProgress }: DownloadOptions,
): Promise<string> {
  const { services, transferPriority } = context;
  const hash = services.cryptography.createSha256();
  const partSizer = new PartSizer(services.clock);
  let chunkIndex = 0;

  while (chunkIndex < file.chunkCount) {
    throwIfCancelled(signal);
    const storedChunk = await file.readChunkIfAuthentic(chunkIndex);
    if (!storedChunk) {
      break;
    }
    hash.update(storedChunk);
    chunkIndex++;
  }

  const fetchRemainingParts = async (): Promise<void> => {
    while (chunkIndex < file.chunkCount) {
      const offset = chunkIndex * CHUNK_BYTES;
      onProgress(offset);
      if (isPrefetch) {
        await transferPriority.waitForForegroundTransfers(signal);
      }
      const part = await partSizer.transferPart(maxPartBytes => {
        const length = Math.min(maxPartBytes, file.sizeBytes - offset);
        return fetchRange(context, attachmentId, { offset, length }, signal);
      });
      hash.update(part);
      for (let start = 0; start < part.length; start += CHUNK_BYTES) {
        const chunk = part.subarray(start, start + CHUNK_BYTES);
        await file.writeChunk(chunkIndex, chunk);
        chunkIndex++;
      }
    }
  };
  await (isPrefetch
    ? fetchRemainingParts()
    : transferPriority.runForegroundTransfer(fetchRemainingParts));
  return hash.digestHex();
}
