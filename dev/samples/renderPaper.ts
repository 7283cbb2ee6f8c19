import { buffer } from 'node:stream/consumers';

import { deburr } from 'es-toolkit';
import PdfDocument from 'pdfkit';

import type { Paper } from './sampleCase';
import type { SampleFile } from './sampleFile';

export interface Letterhead {
  author: string;
  caption: string;
  reference: string | undefined;
  date: string;
}

function drawLetterhead(
  pdf: PDFKit.PDFDocument,
  title: string,
  { author, caption, reference, date }: Letterhead,
): void {
  // The standard PDF fonts lack the letters of Latin Extended-A.
  const authorText = author.replace(/[Ā-ſ]/g, deburr);
  const centered = { align: 'center' } as const;
  pdf.font('Times-Bold').fontSize(20).text(authorText, centered).moveDown(1.5);
  pdf.font('Times-Roman').fontSize(12);
  pdf.text(reference ? `Az.: ${reference}` : ' ', { continued: true });
  pdf.text(date, { align: 'right' }).moveDown(3);
  pdf.font('Times-Bold').fontSize(18).text(title, centered).moveDown();
  pdf.font('Times-Roman').fontSize(12).text('In Sachen', centered);
  pdf.font('Times-Bold').text(caption, centered).moveDown(2);
}

function drawPageNumbers(pdf: PDFKit.PDFDocument): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    pdf.font('Times-Roman').fontSize(10);
    pdf.text(`– Seite ${pageIndex + 1} –`, pdf.page.margins.left, 44, {
      align: 'center',
    });
  }
}

export async function renderPaper(
  paper: Paper,
  letterhead: Letterhead,
): Promise<SampleFile> {
  const pdf = new PdfDocument({ size: 'A4', margin: 80, bufferPages: true });
  drawLetterhead(pdf, paper.title, letterhead);
  for (const { heading, paragraphs } of paper.sections) {
    if (heading) {
      pdf.font('Times-Bold').fontSize(14).moveDown(0.5);
      pdf.text(heading, { align: 'center' }).moveDown();
    }
    pdf.font('Times-Roman').fontSize(13);
    for (const paragraph of paragraphs) {
      pdf.text(paragraph, { align: 'justify', lineGap: 7 }).moveDown();
    }
  }
  pdf.moveDown().font('Times-Italic').fontSize(10);
  pdf.text('Erfundenes Beispieldokument ohne rechtliche Wirkung.');
  drawPageNumbers(pdf);
  pdf.end();
  return {
    name: paper.fileName,
    mimeType: 'application/pdf',
    buffer: await buffer(pdf),
  };
}
