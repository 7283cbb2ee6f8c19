import { MAX_ATTACHMENTS } from '@siegelpost/contract';
import { range } from 'es-toolkit';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DevMailbox } from '../dev/backend/devMailbox';
import { createTextFile } from './support/files';
import { expect, test } from './support/test';

/** Resolves with the text of each page, as a PDF reader extracts it. */
async function readReportPages(mailbox: DevMailbox, messageId: string) {
  const { bytes } = await mailbox.request(
    'GET',
    `/messages/${messageId}/report`,
  );
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts: string[] = [];
  for (const pageIndex of range(pdf.numPages)) {
    const pdfPage = await pdf.getPage(pageIndex + 1);
    const { items } = await pdfPage.getTextContent();
    pageTexts.push(items.map(item => ('str' in item ? item.str : '')).join(''));
  }
  await pdf.destroy();
  return pageTexts;
}

test('the delivery report prints names in any Latin alphabet', async ({
  backend,
  lawyer,
}) => {
  const names = [
    'Łucja Żółć-Dvořák',
    'İpek Ağaoğlu Işık',
    'Nguyễn Thị Hương',
    'Þórður Țăranu Ħabib',
  ];
  const recipients = await Promise.all(
    names.map(name => backend.createMailbox({ name })),
  );
  const message = await lawyer.sendMail(recipients);

  const text = (await readReportPages(lawyer, message.id)).join('');

  for (const name of names) {
    expect(text).toContain(name);
  }
});

test('the delivery report wraps the longest file name without cutting it', async ({
  lawyer,
  court,
}) => {
  const fileName = `${'W'.repeat(251)}.txt`;
  const message = await lawyer.sendMail([court], {
    files: [createTextFile(fileName, 'Anlage')],
  });

  const [pageText] = await readReportPages(lawyer, message.id);

  expect(pageText).toContain(fileName);
});

test('the delivery report lists 1,000 files on numbered pages with the footnote', async ({
  lawyer,
  court,
}) => {
  const upload = await lawyer.uploadFile(Buffer.from('Anlage'));
  const fileNames = range(MAX_ATTACHMENTS).map(index => `Anlage_K${index}.pdf`);
  const message = await lawyer.sendMessage([court], {
    attachments: fileNames.map(fileName => ({ ...upload, fileName })),
  });

  const pageTexts = await readReportPages(lawyer, message.id);

  const text = pageTexts.join('');
  expect(text.match(/Anlage_K\d+\.pdf/g)).toEqual(fileNames);
  expect(text.match(new RegExp(upload.sha256, 'g'))).toHaveLength(
    MAX_ATTACHMENTS,
  );
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    expect(pageText).toContain('not connected to the official beA network');
  }
});
