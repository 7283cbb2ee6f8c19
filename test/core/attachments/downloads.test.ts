import { SECOND_MS } from '../../../src/constants/time';
import { ApiError, NetworkError } from '../../../src/core/api/errors';
import { ChecksumError } from '../../../src/core/attachments/errors';
import { CHUNK_BYTES } from '../../../src/core/attachments/sealedFile';
import { CancelledError } from '../../../src/core/state/cancellation';
import { StorageError } from '../../../src/device/errors';
import { computeSha256 } from '../../fakes/device/nodeCryptography';
import type { ServerRequest } from '../../fakes/server/httpMessages';
import { flushPromises } from '../../support/waiting';
import {
  createLargeFixture,
  DOWNLOAD_ROUTE,
  type FileModules,
  startFileModules,
} from './attachmentFixtures';

let app: FileModules;

beforeEach(async () => {
  app = await startFileModules();
});

/** Each request as its first chunk index and its chunk count. */
function getRequestedChunks() {
  return app.server.getRequests(DOWNLOAD_ROUTE).map(({ headers }) => {
    const [first = 0, last = 0] =
      headers.range?.match(/\d+/g)?.map(Number) ?? [];
    return [first / CHUNK_BYTES, (last + 1 - first) / CHUNK_BYTES];
  });
}

function isSecondPart({ headers }: ServerRequest) {
  return headers.range?.startsWith(`bytes=${CHUNK_BYTES}-`) ?? false;
}

function replaceBody(getBody: (body: Uint8Array) => Uint8Array) {
  app.server.interceptRequests(
    DOWNLOAD_ROUTE,
    async (_request, processRequest) => {
      const response = await processRequest();
      return { ...response, body: getBody(response.body) };
    },
    { times: 1 },
  );
}

describe('parts', () => {
  test('grow to 768 KiB on a fast connection', async () => {
    const [file] = app.receiveFiles(createLargeFixture(9));

    await app.downloadFile(file);

    expect(getRequestedChunks().map(([, count]) => count)).toEqual([
      1, 2, 3, 3,
    ]);
  });

  test('stay at 256 KiB on a slow connection', async () => {
    const [file] = app.receiveFiles(createLargeFixture(3));
    app.server.delayMs = 12 * SECOND_MS;

    await Promise.all([
      app.downloadFile(file),
      app.device.clock.advance(120 * SECOND_MS),
    ]);

    expect(getRequestedChunks().map(([, count]) => count)).toEqual([1, 1, 1]);
  });

  test('shrink after a timeout, and the download goes on', async () => {
    const [file] = app.receiveFiles(createLargeFixture(3));
    app.server.holdRequests(isSecondPart, { times: 1 });

    await Promise.all([
      app.downloadFile(file),
      app.device.clock.advance(20 * SECOND_MS),
    ]);

    expect(getRequestedChunks()).toEqual([
      [0, 1],
      [1, 2],
      [1, 1],
      [2, 1],
    ]);
  });
});

describe('resuming', () => {
  test('a download publishes its progress', async () => {
    const [file] = app.receiveFiles(createLargeFixture(2));
    app.server.holdRequests(isSecondPart);

    void app.downloadFile(file);
    await flushPromises();

    expect(app.getFileState(file)).toEqual({
      status: 'loading',
      receivedBytes: CHUNK_BYTES,
    });
  });

  test('a cancelled download is not shown as failed', async () => {
    const [file] = app.receiveFiles(createLargeFixture(2));
    app.server.holdRequests(isSecondPart);
    const download = app.downloadFile(file);
    await flushPromises();

    void app.cache.cancelDownload(file.messageId, file.attachment.id);

    await expect(download).rejects.toThrow(CancelledError);
    expect(app.getFileState(file)).toEqual({ status: 'remote' });
  });

  test('a download continues at its first missing chunk after a restart', async () => {
    const [file] = app.receiveFiles(createLargeFixture(2));
    app.server.dropRequests(isSecondPart, { times: 1 });
    await expect(app.downloadFile(file)).rejects.toThrow(NetworkError);

    app = await startFileModules(app.fakes);
    await app.downloadFile(file);

    expect(getRequestedChunks().map(([index]) => index)).toEqual([0, 1, 1]);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'a crash at write %i of a download still ends with the right bytes',
    async skippedWriteCount => {
      const [file] = app.receiveFiles(createLargeFixture(2));
      app.device.disk.scheduleFault('crash_after', skippedWriteCount);
      void app.downloadFile(file);
      await app.device.process.exited;

      app = await startFileModules(app.fakes);
      const shared = await app.shareFiles([file]);

      expect(shared.map(({ bytes }) => computeSha256(bytes))).toEqual([
        file.attachment.sha256,
      ]);
    },
  );

  test('two requests for one file download it once', async () => {
    const [file] = app.receiveFiles({ fileName: 'Urteil.pdf' });

    await Promise.all([app.downloadFile(file), app.shareFiles([file])]);

    expect(app.server.getRequests(DOWNLOAD_ROUTE)).toHaveLength(1);
  });
});

describe('verification', () => {
  test.each([
    ['altered', (body: Uint8Array) => body.map(byte => byte ^ 1)],
    ['cut', (body: Uint8Array) => body.subarray(1)],
  ])('a response that was %s does not count as cached', async (_, getBody) => {
    const [file] = app.receiveFiles({ fileName: 'Urteil.pdf' });
    replaceBody(getBody);

    await expect(app.downloadFile(file)).rejects.toThrow(ChecksumError);

    expect(app.getFileState(file)).toEqual({
      status: 'failed',
      failure: 'checksum',
    });
  });

  test('a retry does not resume from bytes that failed the check', async () => {
    const [file] = app.receiveFiles(createLargeFixture(2));
    replaceBody(body => body.map(byte => byte ^ 1));
    await expect(app.downloadFile(file)).rejects.toThrow(ChecksumError);

    await app.downloadFile(file);

    expect(app.getFileState(file)?.status).toBe('cached');
  });

  test.each([
    ['not_found', 'not_found'],
    ['internal_error', 'server'],
  ] as const)('the error body %s is never cached', async (code, failure) => {
    const [file] = app.receiveFiles({ fileName: 'Urteil.pdf' });
    app.server.failRequests(DOWNLOAD_ROUTE, code);

    await expect(app.downloadFile(file)).rejects.toThrow(ApiError);

    expect(app.getFileState(file)).toEqual({ status: 'failed', failure });
    expect(app.listPaths('/persistent')).toEqual([
      expect.stringMatching(/key$/),
    ]);
  });

  test('a full disk is reported as such', async () => {
    const [file] = app.receiveFiles({ fileName: 'Urteil.pdf' });
    app.device.disk.isFull = true;

    await expect(app.downloadFile(file)).rejects.toThrow(StorageError);

    expect(app.getFileState(file)).toEqual({
      status: 'failed',
      failure: 'disk_full',
    });
  });
});

describe.each(['key', '0', '1'])('a cached file with a cut entry %s', name => {
  async function cacheCorruptFile() {
    const [file] = app.receiveFiles(createLargeFixture(2));
    await app.downloadFile(file);
    for (const [path, bytes] of app.device.files.getContents('/persistent')) {
      if (path.endsWith(`/${name}`)) {
        app.device.files.putFile(path, bytes.subarray(0, -1));
      }
    }
    return file;
  }

  test('is fetched again', async () => {
    const file = await cacheCorruptFile();

    const shared = await app.shareFiles([file]);

    expect(shared.map(({ bytes }) => computeSha256(bytes))).toEqual([
      file.attachment.sha256,
    ]);
  });

  test('is not handed out offline, not even in part', async () => {
    const file = await cacheCorruptFile();
    app.device.network.setConnected(false);

    await expect(app.shareFiles([file])).rejects.toThrow(NetworkError);

    expect(app.listPaths('/cache')).toEqual([]);
  });
});
