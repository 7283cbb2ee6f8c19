import { noop } from 'es-toolkit';

import { DAY_MS } from '../../../src/constants/time';
import {
  ChecksumError,
  CorruptFileError,
  UploadError,
} from '../../../src/core/attachments/errors';
import {
  createForwardedAttachment,
  OutgoingFiles,
} from '../../../src/core/attachments/outgoingFiles';
import { CHUNK_BYTES } from '../../../src/core/attachments/sealedFile';
import { CancelledError } from '../../../src/core/state/cancellation';
import { StorageError } from '../../../src/device/errors';
import {
  createMessageFile,
  type DraftAttachment,
  type UploadProgress,
} from '../../../src/models/attachments';
import { computeSha256 } from '../../fakes/device/nodeCryptography';
import {
  createJsonResponse,
  type ServerRequest,
} from '../../fakes/server/httpMessages';
import { createTestContext } from '../../support/testContext';
import { flushPromises } from '../../support/waiting';
import {
  createLargeFixture,
  createSignal,
  type FileModules,
  startFileModules,
  UPLOAD_ROUTE,
} from './attachmentFixtures';

const BRIEF = { fileName: 'Berufung.pdf' };

let app: FileModules;
let outgoingFiles: OutgoingFiles;
let progress: UploadProgress[];

beforeEach(async () => {
  app = await startFileModules();
  ({ outgoingFiles } = app.mailbox);
  progress = [];
});

function uploadFiles(files: DraftAttachment[], signal = createSignal()) {
  return outgoingFiles.uploadFiles(files, {
    signal,
    onProgress: update => progress.push(update),
  });
}

/** Resolves with the digest of the bytes that the server holds for the file. */
async function uploadAndHash(file: DraftAttachment) {
  const [uploaded] = await uploadFiles([file]);
  const stored = app.server.lawyer.files.get(uploaded?.id ?? '');
  return stored && computeSha256(stored.bytes);
}

function getSentChunkIndexes() {
  return app.server
    .getRequests(UPLOAD_ROUTE)
    .map(({ query }) => Number(query.offset ?? 0) / CHUNK_BYTES);
}

function isSecondPart({ query }: ServerRequest) {
  return query.offset === String(CHUNK_BYTES);
}

describe('sealing', () => {
  test('describes the file by its content and a safe name', async () => {
    const content = Buffer.from('%PDF-1.7');

    const file = await app.sealFile({
      fileName: '4711/26',
      mimeType: '',
      content,
    });

    expect(file).toMatchObject({
      fileName: '4711_26',
      mimeType: 'application/pdf',
      sizeBytes: 8,
      sha256: computeSha256(content),
    });
  });

  test('refuses a file that is shorter than announced', async () => {
    const plainFile = app.device.files.addSystemCopy(BRIEF);

    await expect(
      outgoingFiles.sealFile({ ...plainFile, sizeBytes: 1_000 }),
    ).rejects.toThrow(StorageError);
  });

  test('leaves nothing behind when a write fails', async () => {
    app.device.disk.scheduleFault('error', 4);

    await expect(app.sealFile(createLargeFixture(3))).rejects.toThrow(
      StorageError,
    );

    expect(app.device.dumpStorage()).toBe('');
  });
});

describe('uploading', () => {
  test.each([0, 0.5, 1, 7.25])('delivers %d chunks unchanged', async count => {
    const file = await app.sealFile(createLargeFixture(count));

    expect(await uploadAndHash(file)).toBe(file.sha256);
  });

  test('reports the progress over all files', async () => {
    const first = await app.sealFile(createLargeFixture(1));
    const second = await app.sealFile(createLargeFixture(2));

    await uploadFiles([first, second]);

    const sentChunks = progress.map(({ sentBytes }) => sentBytes / CHUNK_BYTES);
    expect(sentChunks).toEqual([0, 1, 1, 2, 3]);
    expect(progress.at(-1)?.totalBytes).toBe(3 * CHUNK_BYTES);
  });

  test('resumes at the last stored part after a cancel and a restart', async () => {
    const file = await app.sealFile(createLargeFixture(2));
    const controller = new AbortController();
    app.server.holdRequests(isSecondPart, { times: 1 });
    const upload = uploadFiles([file], controller.signal);
    await flushPromises();
    controller.abort();
    await expect(upload).rejects.toThrow(CancelledError);

    app.device.restartApp();
    outgoingFiles = new OutgoingFiles(
      createTestContext(app.device, app.server.lawyer),
    );

    expect(await uploadAndHash(file)).toBe(file.sha256);
    expect(getSentChunkIndexes()).toEqual([0, 1, 1]);
  });

  test.each([
    ['a middle', 4, [0, 1, 1, 3]],
    ['the last', 2, [0, 1, 1]],
  ])(
    'continues where the server is when the response to %s part was lost',
    async (_, chunkCount, expectedIndexes) => {
      const file = await app.sealFile(createLargeFixture(chunkCount));
      app.server.dropResponses(isSecondPart, { times: 1 });
      await expect(uploadFiles([file])).rejects.toThrow(UploadError);

      expect(await uploadAndHash(file)).toBe(file.sha256);
      expect(getSentChunkIndexes()).toEqual(expectedIndexes);
    },
  );

  test('does not repeat a finished upload, even after a rename', async () => {
    const file = await app.sealFile(BRIEF);
    const [first] = await uploadFiles([file]);

    const [second] = await uploadFiles([{ ...file, fileName: 'Neu.pdf' }]);

    expect(second).toEqual({ ...first, fileName: 'Neu.pdf' });
    expect(getSentChunkIndexes()).toEqual([0]);
  });

  test('repeats a finished upload that is a day old', async () => {
    const file = await app.sealFile(BRIEF);
    await uploadFiles([file]);

    app.device.clock.suspend(DAY_MS);
    app.server.lawyer.files.clear();

    expect(await uploadAndHash(file)).toBe(file.sha256);
  });

  test('starts again when the server has dropped an unfinished upload', async () => {
    const file = await app.sealFile(createLargeFixture(2));
    app.server.dropRequests(isSecondPart, { times: 1 });
    await uploadFiles([file]).catch(noop);

    app.server.lawyer.files.clear();

    expect(await uploadAndHash(file)).toBe(file.sha256);
  });

  test('repeats an upload that a send was refused for', async () => {
    const file = await app.sealFile(BRIEF);
    const [uploaded] = await uploadFiles([file]);
    app.server.lawyer.files.clear();

    await outgoingFiles.discardUpload([file], uploaded?.id ?? '');

    expect(await uploadAndHash(file)).toBe(file.sha256);
  });

  test('succeeds on a full disk', async () => {
    const file = await app.sealFile(createLargeFixture(2));

    app.device.disk.isFull = true;

    expect(await uploadAndHash(file)).toBe(file.sha256);
  });

  test('fails if the server reports another digest', async () => {
    const file = await app.sealFile(BRIEF);
    const status = { id: 'a', receivedBytes: file.sizeBytes, sha256: '0' };
    app.server.interceptRequests(UPLOAD_ROUTE, async () =>
      createJsonResponse(status),
    );

    await expect(uploadFiles([file])).rejects.toHaveProperty(
      'cause',
      expect.any(ChecksumError),
    );
  });

  test('names the file whose sealed copy is gone', async () => {
    const intactFile = await app.sealFile(BRIEF);
    const lostFile = await app.sealFile({ fileName: 'Größenplan.jpg' });
    await outgoingFiles.removeFiles([lostFile]);

    const upload = uploadFiles([intactFile, lostFile]);

    await expect(upload).rejects.toHaveProperty('attachment', lostFile);
    await expect(upload).rejects.toHaveProperty(
      'cause',
      expect.any(CorruptFileError),
    );
  });

  test('makes no request for a forwarded file', async () => {
    const [{ messageId, attachment }] = app.receiveFiles(BRIEF);

    const uploaded = await uploadFiles([
      createForwardedAttachment(messageId, attachment),
    ]);

    expect(uploaded).toMatchObject([{ id: attachment.id }]);
    expect(app.server.requests).toEqual([]);
  });
});

describe('ownership', () => {
  test('a sent file opens offline after its draft is cleaned up', async () => {
    const file = await app.sealFile(BRIEF);
    const [uploaded] = await uploadFiles([file]);

    await outgoingFiles.moveToCache('sent', [file]);
    await outgoingFiles.removeFiles([file]);
    await outgoingFiles.retainFiles([]);
    app.device.network.setConnected(false);

    const sentFile = createMessageFile('sent', { ...file, ...uploaded });
    expect(await app.shareFiles([sentFile])).toMatchObject([BRIEF]);
  });

  test('a file that no draft lists is removed, and only that one', async () => {
    const keptFile = await app.sealFile(BRIEF);
    const keptPaths = app.listPaths('/persistent');
    await app.sealFile({ fileName: 'Verwaist.pdf' });

    await outgoingFiles.retainFiles([keptFile]);

    expect(app.listPaths('/persistent')).toEqual(keptPaths);
  });
});

test('a full upload quota is freed, and all files are uploaded again', async () => {
  const { server } = app;
  const files = [await app.sealFile(BRIEF), await app.sealFile(BRIEF)];
  await uploadFiles(files.slice(0, 1));
  const freeQuota = server.failRequests(UPLOAD_ROUTE, 'upload_quota_exceeded');
  server.interceptRequests('DELETE /attachments', async () => {
    server.lawyer.files.clear();
    freeQuota();
    return createJsonResponse({});
  });

  const uploaded = await uploadFiles(files);

  expect(uploaded.map(({ id }) => id)).toEqual([...server.lawyer.files.keys()]);
});
