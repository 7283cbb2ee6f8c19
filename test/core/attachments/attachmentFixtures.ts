import { createHash } from 'node:crypto';

import { noop } from 'es-toolkit';

import { FileAccess } from '../../../src/core/attachments/fileAccess';
import { PlainCopies } from '../../../src/core/attachments/plainCopies';
import { CHUNK_BYTES } from '../../../src/core/attachments/sealedFile';
import {
  createMessageFile,
  type FileSource,
  type MessageFile,
} from '../../../src/models/attachments';
import type { FileFixture } from '../../fakes/fileFixture';
import { createFakes } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';

export const DOWNLOAD_ROUTE = 'GET /attachments/:id';
export const UPLOAD_ROUTE = 'POST /attachments';

/** Deterministic bytes in which no two chunks are alike. */
export function createContent(sizeBytes: number): Uint8Array {
  const hash = createHash('shake128', { outputLength: sizeBytes });
  return new Uint8Array(hash.update(String(sizeBytes)).digest());
}

export function createLargeFixture(chunkCount: number, fileName = 'Akte.pdf') {
  return { fileName, content: createContent(chunkCount * CHUNK_BYTES) };
}

export function createSignal(): AbortSignal {
  return new AbortController().signal;
}

/** Starts the file modules of the lawyer's mailbox; pass `fakes` to restart them. */
export async function startFileModules(fakes = createFakes()) {
  const { device, server } = fakes;
  device.restartApp();
  const mailbox = await openMailbox(device, server.lawyer);
  const plainCopies = new PlainCopies(device.services);
  const fileAccess = new FileAccess(mailbox, plainCopies);
  const cache = mailbox.attachments;

  function receiveFiles<Fixtures extends FileFixture[]>(...files: Fixtures) {
    const { id, attachments } = server.lawyer.addMessage({ files });
    return attachments.map(attachment => createMessageFile(id, attachment)) as {
      [Index in keyof Fixtures]: MessageFile;
    };
  }

  /** Resolves with the files as the other app read them. */
  async function shareFiles(sources: FileSource[], signal = createSignal()) {
    await fileAccess.exportFiles(
      { target: 'share', sources },
      { signal, onPrepared: noop },
    );
    return device.sharing.sharedFiles.splice(0);
  }

  async function sealFile(fixture: FileFixture) {
    const file = device.files.addSystemCopy(fixture);
    const sizeBytes = (await device.files.getSize(file.path)) ?? 0;
    return mailbox.outgoingFiles
      .sealFile({ ...file, sizeBytes })
      .finally(() => plainCopies.releaseFiles([file]));
  }

  return {
    fakes,
    device,
    server,
    mailbox,
    cache,
    plainCopies,
    fileAccess,
    receiveFiles,
    shareFiles,
    sealFile,
    downloadFile: ({ messageId, attachment }: MessageFile) =>
      cache.downloadFile(messageId, attachment),
    getFileState: ({ messageId, attachment }: MessageFile) =>
      cache.getSnapshot().byMessageId[messageId]?.fileStates[attachment.id],
    listPaths: (directory: string) => [
      ...device.files.getContents(directory).keys(),
    ],
  };
}

export type FileModules = Awaited<ReturnType<typeof startFileModules>>;
