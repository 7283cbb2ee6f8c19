import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import PdfDocument from 'pdfkit';

import { drawSeal } from './drawSeal';
import { FONT_PATHS, getPrintableText } from './fonts';
import {
  createReportContent,
  type ReportContent,
  type ReportRequest,
  type ReportRow,
  type ReportSection,
} from './reportContent';

type Pdf = PDFKit.PDFDocument;

// All lengths are PDF points on an A4 page.
const MARGIN = 50;
const CONTENT_WIDTH = 495;
const FOOTER_HEIGHT = 80;
const SEAL_SIZE = 44;
const HEADING_HEIGHT = 40;
const LABEL_WIDTH = 125;
const GROUP_PADDING = 8;
const ROW_GAP = 3;
const VALUE_OPTIONS = { width: CONTENT_WIDTH - LABEL_WIDTH, lineGap: 1 };

const INK_COLOR = '#000000';
const MUTED_COLOR = '#56637A';
const LINE_COLOR = '#DFE2E6';

const TEXT_STYLES = {
  title: { fontPath: FONT_PATHS.bold, size: 20, color: INK_COLOR },
  heading: { fontPath: FONT_PATHS.bold, size: 12, color: INK_COLOR },
  label: { fontPath: FONT_PATHS.regular, size: 9, color: MUTED_COLOR },
  regular: { fontPath: FONT_PATHS.regular, size: 9, color: INK_COLOR },
  bold: { fontPath: FONT_PATHS.bold, size: 9, color: INK_COLOR },
  mono: { fontPath: FONT_PATHS.mono, size: 9, color: INK_COLOR },
  footer: { fontPath: FONT_PATHS.regular, size: 7, color: MUTED_COLOR },
};

function applyStyle(pdf: Pdf, name: keyof typeof TEXT_STYLES): Pdf {
  const { fontPath, size, color } = TEXT_STYLES[name];
  return pdf.font(fontPath).fontSize(size).fillColor(color);
}

function drawDivider(pdf: Pdf, y: number): void {
  pdf.moveTo(MARGIN, y).lineTo(MARGIN + CONTENT_WIDTH, y);
  pdf.lineWidth(0.75).stroke(LINE_COLOR);
}

function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

function drawTitle(pdf: Pdf, { texts, subtitle }: ReportContent): void {
  drawSeal(pdf, MARGIN, MARGIN, SEAL_SIZE);
  applyStyle(pdf, 'title').text(
    texts.title,
    MARGIN + SEAL_SIZE + 14,
    MARGIN + 2,
    {
      lineGap: 4,
    },
  );
  applyStyle(pdf, 'label').text(subtitle).moveDown();
}

function measureGroup(pdf: Pdf, rows: ReportRow[]): number {
  let height = 2 * GROUP_PADDING;
  for (const { value, font = 'regular' } of rows) {
    applyStyle(pdf, font);
    height +=
      pdf.heightOfString(getPrintableText(value), VALUE_OPTIONS) + ROW_GAP;
  }
  return height;
}

function drawGroup(pdf: Pdf, rows: ReportRow[]): void {
  reserveHeight(pdf, measureGroup(pdf, rows));
  drawDivider(pdf, pdf.y);
  pdf.y += GROUP_PADDING - ROW_GAP;
  for (const { label, value, font = 'regular' } of rows) {
    const top = pdf.y + ROW_GAP;
    applyStyle(pdf, 'label').text(label, MARGIN, top);
    applyStyle(pdf, font);
    pdf.text(getPrintableText(value), MARGIN + LABEL_WIDTH, top, VALUE_OPTIONS);
  }
  pdf.y += GROUP_PADDING;
}

async function drawSection(
  pdf: Pdf,
  { heading, groups }: ReportSection,
): Promise<void> {
  reserveHeight(pdf, HEADING_HEIGHT + measureGroup(pdf, groups[0] ?? []));
  const top = pdf.y;
  applyStyle(pdf, 'heading').text(heading, MARGIN, top + HEADING_HEIGHT / 2);
  pdf.y = top + HEADING_HEIGHT;
  for (const rows of groups) {
    drawGroup(pdf, rows);
    // A report on 1,000 files must not block other requests.
    await setImmediate();
  }
}

function drawFooters(pdf: Pdf, { texts, messageId }: ReportContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const top = pdf.page.maxY() + 2 * GROUP_PADDING;
    // Without a height, text below the bottom margin would start a new page.
    const options = { width: CONTENT_WIDTH, height: FOOTER_HEIGHT, lineGap: 2 };
    const pageNumber = texts.formatPageNumber(pageIndex + 1, pageCount);
    drawDivider(pdf, top);
    applyStyle(pdf, 'footer');
    pdf.text(texts.footnote, MARGIN, top + GROUP_PADDING, options);
    pdf.text(`${pageNumber} · ${texts.messageId} ${messageId}`, options);
  }
}

/** The delivery report of a sent or received message, as a PDF. */
export async function renderReport(request: ReportRequest): Promise<Buffer> {
  const content = createReportContent(request);
  const pdf = new PdfDocument({
    size: 'A4',
    margins: {
      top: MARGIN,
      left: MARGIN,
      right: MARGIN,
      bottom: FOOTER_HEIGHT,
    },
    bufferPages: true,
    font: FONT_PATHS.regular,
    lang: content.texts.locale,
    info: {
      Title: content.texts.title,
      Creator: 'Siegelpost',
      CreationDate: request.createdAt,
    },
  });
  drawTitle(pdf, content);
  for (const section of content.sections) {
    await drawSection(pdf, section);
  }
  drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
