import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

import type { SampleFile } from '../../dev/samples/sampleFile';

export { createPhotoFile } from '../../dev/samples/photo';
export { createTextFile } from '../../dev/samples/sampleFile';

interface PdfOptions {
  pageCount?: number;
  password?: string;
}

/** Page `n` reads "`name`, Seite `n`". */
export async function createPdfFile(
  name: string,
  { pageCount = 1, password }: PdfOptions = {},
): Promise<SampleFile> {
  const pdf = new PdfDocument({
    size: 'A4',
    autoFirstPage: false,
    userPassword: password,
  });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage().fontSize(20).text(`${name}, Seite ${pageNumber}`);
  }
  pdf.end();
  return { name, mimeType: 'application/pdf', buffer: await buffer(pdf) };
}
