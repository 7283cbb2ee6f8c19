import { range } from 'es-toolkit';

import { leavesStaleSignature } from '../../../src/core/outbox/attachmentList';
import { flushPromises } from '../../support/waiting';
import { OutboxFixture } from './outboxFixture';

let fixture: OutboxFixture;

beforeEach(async () => {
  fixture = await OutboxFixture.create();
});

function attachNames(...fileNames: string[]) {
  return fixture.attachFiles(fileNames.map(fileName => ({ fileName })));
}

function getFileId(index: number) {
  return fixture.getItem().attachments[index]?.id ?? '';
}

describe('attaching', () => {
  test('S5: a picked file can be sent after the app is killed', async () => {
    await attachNames('Berufung.pdf');
    await fixture.device.files.remove('/tmp');

    await fixture.restartApp();
    await fixture.sendDraft();

    expect(fixture.listCourtMessages()[0]?.attachments).toMatchObject([
      { fileName: 'Berufung.pdf' },
    ]);
  });

  test('keeps the order of many files', async () => {
    const fileNames = range(120).map(n => `Anlage_K${n}.pdf`);

    await attachNames(...fileNames);

    expect(fixture.listFileNames()).toEqual(fileNames);
  });

  test('blocks sending until the files are in the draft', async () => {
    void attachNames('Berufung.pdf');

    expect(await fixture.sendDraft()).toBe('invalid');
  });

  test('to a draft that is discarded meanwhile leaves no file', async () => {
    const result = attachNames('Berufung.pdf', 'Anlage.pdf');

    await fixture.outbox.drafts.discardDraft(fixture.draftId);
    await result;

    expect(fixture.listSealedPaths()).toEqual([]);
  });

  test('names a file that does not fit on the disk', async () => {
    fixture.device.disk.isFull = true;

    const { rejectedFiles } = await attachNames('Berufung.pdf');

    expect(rejectedFiles).toEqual([
      { fileName: 'Berufung.pdf', reason: 'disk_full' },
    ]);
  });
});

describe("under the backend's stricter limits", () => {
  const createFile = (fileName: string, sizeBytes: number) => ({
    fileName,
    content: 'x'.repeat(sizeBytes),
  });

  beforeEach(async () => {
    fixture.server.limits = { maxAttachments: 2, maxTotalBytes: 100 };
    await fixture.restartApp();
  });

  test('only the file that passes the total size is rejected', async () => {
    const { rejectedFiles } = await fixture.attachFiles([
      createFile('a.txt', 60),
      createFile('b.txt', 41),
      createFile('c.txt', 40),
    ]);

    expect(rejectedFiles).toEqual([{ fileName: 'b.txt', reason: 'too_large' }]);
    expect(fixture.listFileNames()).toEqual(['a.txt', 'c.txt']);
  });

  test('a file past the count is rejected', async () => {
    const { rejectedFiles } = await fixture.attachFiles(
      ['a.txt', 'b.txt', 'c.txt'].map(fileName => createFile(fileName, 1)),
    );

    expect(rejectedFiles).toEqual([{ fileName: 'c.txt', reason: 'too_many' }]);
  });

  test('a file that fits only as a replacement is accepted', async () => {
    await fixture.attachFiles([createFile('a.txt', 90)]);

    const result = await fixture.attachFiles([createFile('a.txt', 95)]);

    expect(result.conflicts).toHaveLength(1);
  });

  test('keeping both of such files blocks the send', async () => {
    await fixture.attachFiles([createFile('a.txt', 90)]);
    await fixture.attachFiles([createFile('a.txt', 95)]);

    expect(await fixture.sendDraft()).toBe('invalid');
  });
});

describe('a name that is already in the draft', () => {
  test('is numbered in any letter case, so that both files are kept', async () => {
    await attachNames('Anlage.pdf');

    await attachNames('ANLAGE.pdf');

    expect(fixture.listFileNames()).toEqual(['Anlage.pdf', 'ANLAGE_2.pdf']);
  });

  test('is numbered together with its signature', async () => {
    await attachNames('A.pdf');

    await attachNames('A.pdf.p7s', 'A.pdf');

    expect(fixture.listFileNames()).toEqual([
      'A.pdf',
      'A_2.pdf',
      'A_2.pdf.p7s',
    ]);
  });

  test('does not conflict with a file of the same pick, however large', async () => {
    const { conflicts } = await attachNames(...range(51).map(() => 'A.pdf'));

    expect(conflicts).toEqual([]);
    expect(fixture.getItem().attachments.at(-1)?.fileName).toBe('A_51.pdf');
  });

  test('takes the position and name of the file that it replaces', async () => {
    await attachNames('A.pdf', 'B.pdf');
    const { conflicts } = await attachNames('A.pdf');
    const addedId = getFileId(2);

    await fixture.outbox.files.replaceFiles(fixture.draftId, conflicts);

    expect(fixture.getItem().attachments).toMatchObject([
      { id: addedId, fileName: 'A.pdf' },
      { fileName: 'B.pdf' },
    ]);
  });

  test('replaces a document and its signature together', async () => {
    await attachNames('A.pdf', 'A.pdf.p7s');
    const { conflicts } = await attachNames('A.pdf', 'A.pdf.p7s');
    const [documentId, signatureId] = [getFileId(2), getFileId(3)];

    await fixture.outbox.files.replaceFiles(fixture.draftId, conflicts);

    expect(fixture.getItem().attachments).toMatchObject([
      { id: documentId, fileName: 'A.pdf' },
      { id: signatureId, fileName: 'A.pdf.p7s' },
    ]);
  });

  test('is flagged if replacing it would keep the old signature', async () => {
    await attachNames('A.pdf', 'A.pdf.p7s');

    const { conflicts } = await attachNames('A.pdf');

    const { attachments } = fixture.getItem();
    expect(leavesStaleSignature(attachments, conflicts)).toBe(true);
  });
});

describe('renaming', () => {
  function renameFirstFile(fileName: string) {
    const { outbox, draftId } = fixture;
    return outbox.files.renameFile(draftId, getFileId(0), fileName);
  }

  test('a document renames its signature', async () => {
    await attachNames('Scan.pdf', 'Scan.pdf.pkcs7');

    renameFirstFile('Klage.pdf');

    expect(fixture.listFileNames()).toEqual(['Klage.pdf', 'Klage.pdf.pkcs7']);
  });

  test('restores an extension that the user left out', async () => {
    await attachNames('Scan.pdf');

    renameFirstFile(' Klage ');

    expect(fixture.listFileNames()).toEqual(['Klage.pdf']);
  });

  test.each([
    ['a blank name', '  ', 'invalid_name'],
    ['256 characters', 'x'.repeat(256), 'invalid_name'],
    ['the name of another file', 'anlage.PDF', 'name_taken'],
  ])('to %s is refused', async (_name, fileName, expectedError) => {
    await attachNames('Scan.pdf', 'Anlage.pdf');

    expect(renameFirstFile(fileName)).toBe(expectedError);
    expect(fixture.listFileNames()).toEqual(['Scan.pdf', 'Anlage.pdf']);
  });
});

describe('removing', () => {
  test('deletes the sealed file', async () => {
    await attachNames('Scan.pdf');

    await fixture.outbox.files.removeFile(fixture.draftId, getFileId(0));

    expect(fixture.listSealedPaths()).toEqual([]);
  });

  test('keeps the sealed file while the list on disk still has it', async () => {
    await attachNames('Scan.pdf');
    fixture.device.disk.isFull = true;
    await fixture.outbox.files.removeFile(fixture.draftId, getFileId(0));
    await flushPromises();
    fixture.device.disk.clearFaults();

    await fixture.restartApp();
    await fixture.sendDraft();

    expect(fixture.listCourtMessages()).toMatchObject([{ attachmentCount: 1 }]);
  });
});
