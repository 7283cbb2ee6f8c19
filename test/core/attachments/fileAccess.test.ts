import { basename } from 'node:path/posix';

import { noop } from 'es-toolkit';

import { NetworkError } from '../../../src/core/api/errors';
import { createForwardedAttachment } from '../../../src/core/attachments/outgoingFiles';
import { CancelledError } from '../../../src/core/state/cancellation';
import type { FileSource } from '../../../src/models/attachments';
import { flushPromises } from '../../support/waiting';
import {
  createSignal,
  DOWNLOAD_ROUTE,
  type FileModules,
  startFileModules,
} from './attachmentFixtures';

const PDF = 'application/pdf';
const UNKNOWN = 'application/octet-stream';
const FIRST_EXHIBIT = { fileName: 'Anlage.pdf', content: '%PDF first' };
const SECOND_EXHIBIT = { fileName: 'Anlage.pdf', content: '%PDF second' };

let app: FileModules;

beforeEach(async () => {
  app = await startFileModules();
});

/** The other app takes the name from the path. */
async function shareAndRead(sources: FileSource[]) {
  const files = await app.shareFiles(sources);
  return files.map(({ path, mimeType, bytes }) => ({
    name: basename(path),
    mimeType,
    text: Buffer.from(bytes).toString(),
  }));
}

describe.each([
  ['Urteil.pdf', UNKNOWN, 'Urteil.pdf'],
  ['URTEIL.PDF', PDF, 'URTEIL.PDF'],
  ['Urteil', UNKNOWN, 'Urteil.pdf'],
])('a PDF named %s and labelled %s', (fileName, mimeType, expectedName) => {
  test('F1: previews as a PDF', async () => {
    const [file] = app.receiveFiles({ fileName, mimeType });

    const copy = await app.fileAccess.openPreview(file, createSignal());

    expect(copy.mimeType).toBe(PDF);
  });

  test('F1: opens in another app as a PDF', async () => {
    const files = app.receiveFiles({ fileName, mimeType });

    expect(await shareAndRead(files)).toMatchObject([
      { name: expectedName, mimeType: PDF },
    ]);
  });
});

test('F2: files of the same name in two messages open their own bytes', async () => {
  const [first] = await shareAndRead(app.receiveFiles(FIRST_EXHIBIT));
  const [second] = await shareAndRead(app.receiveFiles(SECOND_EXHIBIT));

  expect([first, second]).toMatchObject([
    { name: 'Anlage.pdf', text: '%PDF first' },
    { name: 'Anlage.pdf', text: '%PDF second' },
  ]);
  expect(app.listPaths('/cache')).toHaveLength(2);
});

test('F2: files of the same name that are shared together both arrive', async () => {
  const files = app.receiveFiles(FIRST_EXHIBIT, SECOND_EXHIBIT);

  expect(await shareAndRead(files)).toMatchObject([
    { name: 'Anlage.pdf', text: '%PDF first' },
    { name: 'Anlage_2.pdf', text: '%PDF second' },
  ]);
});

describe.each([
  ['Anlage #3 – 50% & mehr.pdf', 'Anlage #3 – 50% & mehr.pdf'],
  ['判决.pdf', '判决.pdf'],
  ['Verfu\u0308gung.pdf', 'Verfügung.pdf'],
])('a file named %s', (fileName, expectedName) => {
  test('F3: previews from a path that needs no escaping', async () => {
    const [file] = app.receiveFiles({ fileName });

    const copy = await app.fileAccess.openPreview(file, createSignal());

    expect(copy.fileName).toBe(fileName);
    expect(copy.path).toMatch(/^[\w/-]+\.pdf$/);
  });

  test('F3: opens in another app under that name', async () => {
    const files = app.receiveFiles({ fileName });

    expect(await shareAndRead(files)).toMatchObject([{ name: expectedName }]);
  });
});

test.each([`${'ü'.repeat(300)}.pdf`, '../../../key.pdf', '..\\..\\a/b.pdf'])(
  'F4: the copy of an unsafe name (%#) stays in its directory',
  async fileName => {
    await app.shareFiles(app.receiveFiles({ fileName }));

    expect(app.listPaths('/cache')).toEqual([
      expect.stringMatching(
        /^\/cache\/plain\/share(\/[\w-]+){2}\/[^/\\]+\.pdf$/,
      ),
    ]);
  },
);

test('F5: an empty file opens, even offline', async () => {
  const files = app.receiveFiles({ fileName: 'Leer.pdf', content: '' });
  app.device.network.setConnected(false);

  expect(await shareAndRead(files)).toEqual([
    { name: 'Leer.pdf', mimeType: PDF, text: '' },
  ]);
});

test('a forwarded file opens from its message, under its new name', async () => {
  const [{ messageId, attachment }] = app.receiveFiles(FIRST_EXHIBIT);
  const forwarded = createForwardedAttachment(messageId, attachment);

  const shared = await shareAndRead([
    { type: 'draft', attachment: { ...forwarded, fileName: 'K1.pdf' } },
  ]);

  expect(shared).toMatchObject([{ name: 'K1.pdf', text: '%PDF first' }]);
});

test('the delivery report is requested in the given language', async () => {
  const [{ messageId }] = app.receiveFiles(FIRST_EXHIBIT);
  const fileName = 'Protokoll.pdf';

  const shared = await shareAndRead([
    { type: 'report', messageId, fileName, language: 'de' },
  ]);

  expect(shared).toMatchObject([{ name: fileName, mimeType: PDF }]);
  expect(app.server.getRequests('GET /messages/:id/report')).toMatchObject([
    { headers: { 'accept-language': 'de' } },
  ]);
});

test('nothing is shared if one of the files is not available', async () => {
  const files = app.receiveFiles(FIRST_EXHIBIT, SECOND_EXHIBIT);
  await app.downloadFile(files[0]);
  app.device.network.setConnected(false);

  await expect(app.shareFiles(files)).rejects.toThrow(NetworkError);

  expect(app.device.sharing.sharedFiles).toEqual([]);
  expect(app.listPaths('/cache')).toEqual([]);
});

test('a cancelled export leaves no copy', async () => {
  const files = app.receiveFiles(FIRST_EXHIBIT, SECOND_EXHIBIT);
  await app.downloadFile(files[0]);
  app.server.holdRequests(DOWNLOAD_ROUTE);
  const controller = new AbortController();
  const sharing = app.shareFiles(files, controller.signal);
  await flushPromises();

  controller.abort();

  await expect(sharing).rejects.toThrow(CancelledError);
  expect(app.listPaths('/cache')).toEqual([]);
});

test('a cancelled save does not mark the document as opened', async () => {
  const [file] = app.receiveFiles(FIRST_EXHIBIT);
  app.device.sharing.isSaveCancelled = true;

  await app.fileAccess.exportFiles(
    { target: 'save', sources: [file] },
    { signal: createSignal(), onPrepared: noop },
  );

  const { byMessageId } = app.cache.getSnapshot();
  expect(byMessageId[file.messageId]?.openedIds).toEqual([]);
});

test('the copy of a preview is removed when the preview closes', async () => {
  const [file] = app.receiveFiles(FIRST_EXHIBIT);
  const controller = new AbortController();
  const copy = await app.fileAccess.openPreview(file, controller.signal);
  expect(app.listPaths('/cache')).toEqual([copy.path]);

  controller.abort();
  await flushPromises();

  expect(app.listPaths('/cache')).toEqual([]);
});
