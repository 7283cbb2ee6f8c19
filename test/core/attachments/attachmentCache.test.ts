import { noop } from 'es-toolkit';

import { ApiError, NetworkError } from '../../../src/core/api/errors';
import { CHUNK_BYTES } from '../../../src/core/attachments/sealedFile';
import { CancelledError } from '../../../src/core/state/cancellation';
import type { MessageFile } from '../../../src/models/attachments';
import { flushPromises } from '../../support/waiting';
import {
  createLargeFixture,
  createSignal,
  DOWNLOAD_ROUTE,
  type FileModules,
  startFileModules,
  UPLOAD_ROUTE,
} from './attachmentFixtures';

const JUDGMENT = { fileName: 'Urteil.pdf' };
const MINUTES = { fileName: 'Protokoll.pdf' };

let app: FileModules;

beforeEach(async () => {
  app = await startFileModules();
});

function prefetchFile({ messageId, attachment }: MessageFile) {
  return app.cache.prefetch(messageId, attachment, createSignal());
}

function getDownloadedIds() {
  return app.server.getRequests(DOWNLOAD_ROUTE).map(call => call.resourceId);
}

/** Resolves with the function that lets the upload finish. */
async function startStalledUpload() {
  const draftFile = await app.sealFile({ fileName: 'Berufung.pdf' });
  const releaseUpload = app.server.holdRequests(UPLOAD_ROUTE);
  const options = { signal: createSignal(), onProgress: noop };
  void app.mailbox.outgoingFiles.uploadFiles([draftFile], options);
  return releaseUpload;
}

async function restartAndLoadState({ messageId, attachment }: MessageFile) {
  app = await startFileModules(app.fakes);
  await app.cache.loadFileStates(messageId, [attachment]);
}

describe('prefetching', () => {
  test('waits until an upload has finished', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    const releaseUpload = await startStalledUpload();

    const prefetch = prefetchFile(file);
    await flushPromises();
    expect(getDownloadedIds()).toEqual([]);

    releaseUpload();
    await prefetch;
    expect(app.getFileState(file)?.status).toBe('cached');
  });

  test('waits for a download that the user requested', async () => {
    const [requested, prefetched] = app.receiveFiles(JUDGMENT, MINUTES);
    app.server.holdRequests(DOWNLOAD_ROUTE);
    void app.downloadFile(requested);
    await flushPromises();

    void prefetchFile(prefetched);
    await flushPromises();

    expect(getDownloadedIds()).toEqual([requested.attachment.id]);
  });

  test('does not delay the user who opens the file that it waits to load', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    await startStalledUpload();
    const prefetch = prefetchFile(file);
    await flushPromises();

    await Promise.all([app.downloadFile(file), prefetch]);

    expect(app.getFileState(file)?.status).toBe('cached');
  });

  test('shows no failure for a file that the user did not request', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    app.server.isOffline = true;

    await expect(prefetchFile(file)).rejects.toThrow(NetworkError);

    expect(app.getFileState(file)).toEqual({ status: 'remote' });
  });

  test('does not mark the file as opened', async () => {
    const [file] = app.receiveFiles(JUDGMENT);

    await prefetchFile(file);

    const { byMessageId } = app.cache.getSnapshot();
    expect(byMessageId[file.messageId]?.openedIds).toEqual([]);
  });
});

describe('saving for offline', () => {
  test('makes every file open without a connection', async () => {
    const files = app.receiveFiles(JUDGMENT, { fileName: 'Urteil.pdf.p7s' });
    const attachments = files.map(file => file.attachment);

    await app.cache.saveForOffline(files[0].messageId, attachments);
    app.device.network.setConnected(false);

    expect(await app.shareFiles(files)).toHaveLength(2);
  });

  test('loads the remaining files when the server fails on one', async () => {
    const [first, second] = app.receiveFiles(JUDGMENT, MINUTES);
    app.server.failRequests(DOWNLOAD_ROUTE, 'internal_error', { times: 1 });
    const attachments = [first.attachment, second.attachment];

    await expect(
      app.cache.saveForOffline(first.messageId, attachments),
    ).rejects.toThrow(ApiError);

    expect(app.getFileState(second)?.status).toBe('cached');
  });

  test('starts no further file once it is cancelled', async () => {
    const [first, second] = app.receiveFiles(JUDGMENT, MINUTES);
    app.server.holdRequests(DOWNLOAD_ROUTE);
    const attachments = [first.attachment, second.attachment];
    const saving = app.cache.saveForOffline(first.messageId, attachments);
    await flushPromises();

    void app.cache.cancelSaveForOffline(first.messageId);

    await expect(saving).rejects.toThrow(CancelledError);
    expect(getDownloadedIds()).toEqual([first.attachment.id]);
  });
});

describe('after a restart', () => {
  test('a file is still cached, with the type of its content', async () => {
    const [file] = app.receiveFiles({ fileName: 'Urteil', mimeType: '' });
    await app.downloadFile(file);

    await restartAndLoadState(file);

    expect(app.getFileState(file)).toEqual({
      status: 'cached',
      mimeType: 'application/pdf',
    });
  });

  test('a file whose chunks are gone does not claim to be cached', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    await app.downloadFile(file);
    await app.device.files.remove('/persistent/mailbox');

    await restartAndLoadState(file);

    expect(app.getFileState(file)).toEqual({ status: 'remote' });
  });

  test('a shared file still counts as opened, even if the cache was cleared', async () => {
    const [file] = app.receiveFiles(JUDGMENT, MINUTES);
    await app.shareFiles([file]);
    await app.mailbox.clearCache();

    await restartAndLoadState(file);

    const { byMessageId } = app.cache.getSnapshot();
    expect(byMessageId[file.messageId]?.openedIds).toEqual([
      file.attachment.id,
    ]);
  });

  test('the message that a file last left from is known', async () => {
    await app.shareFiles(app.receiveFiles(JUDGMENT));
    const [lastFile] = app.receiveFiles(MINUTES);
    await app.shareFiles([lastFile]);

    app = await startFileModules(app.fakes);

    expect(app.cache.getSnapshot().lastExport?.messageId).toBe(
      lastFile.messageId,
    );
  });
});

describe('storage', () => {
  test('holds neither the name, the content nor the digest of a file', async () => {
    const fixture = { fileName: 'Mandant.pdf', content: '%PDF-1.7 Geheimnis' };
    const [file] = app.receiveFiles(fixture);
    await app.downloadFile(file);
    await app.sealFile(fixture);

    expect(app.device.dumpStorage()).not.toMatch(
      new RegExp(`Mandant|Geheimnis|${file.attachment.sha256}`),
    );
  });

  test('the size of the cache leaves out the files of drafts', async () => {
    const [file] = app.receiveFiles(createLargeFixture(2));
    await app.downloadFile(file);
    await app.sealFile(createLargeFixture(1));

    expect((await app.cache.getSizeBytes()) / CHUNK_BYTES).toBeCloseTo(2);
  });

  test('clearing the cache removes complete and running downloads', async () => {
    const [cached, loading] = app.receiveFiles(JUDGMENT, MINUTES);
    await app.downloadFile(cached);
    app.server.holdRequests(DOWNLOAD_ROUTE);
    app.downloadFile(loading).catch(noop);
    await flushPromises();

    await app.cache.clearCache();

    expect(app.listPaths('/persistent')).toEqual([]);
    expect([cached, loading].map(app.getFileState)).toEqual([
      { status: 'remote' },
      { status: 'remote' },
    ]);
  });

  test('a download that starts during the clearing stays cached', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    await app.downloadFile(file);

    await Promise.all([app.cache.clearCache(), app.downloadFile(file)]);
    app.device.network.setConnected(false);

    expect(await app.shareFiles([file])).toHaveLength(1);
  });

  test('O7: clearing the cache keeps the files of drafts', async () => {
    const attachment = await app.sealFile(JUDGMENT);

    await app.mailbox.clearCache();

    expect(await app.shareFiles([{ type: 'draft', attachment }])).toHaveLength(
      1,
    );
  });

  test('the files of a deleted message are removed, and only those', async () => {
    const [kept] = app.receiveFiles(JUDGMENT);
    await app.downloadFile(kept);
    const keptPaths = app.listPaths('/persistent');
    await app.downloadFile(app.receiveFiles(MINUTES)[0]);

    await app.cache.retainMessages(messageId => messageId === kept.messageId);

    expect(app.listPaths('/persistent')).toEqual(keptPaths);
  });

  test('a closed cache writes nothing more', async () => {
    const [file] = app.receiveFiles(JUDGMENT);
    const releaseResponse = app.server.holdResponses(DOWNLOAD_ROUTE);
    app.downloadFile(file).catch(noop);
    await flushPromises();

    await app.cache.close();
    const { writeCount } = app.device.disk;
    releaseResponse();

    await expect(app.downloadFile(file)).rejects.toThrow(CancelledError);
    await flushPromises();
    expect(app.device.disk.writeCount).toBe(writeCount);
  });
});
