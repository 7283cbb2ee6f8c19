import type { Message, Recipient } from '@siegelpost/contract';

import { getPrintableText } from '../src/report/fonts';
import { createReportContent } from '../src/report/reportContent';

const SENT_AT = '2027-01-07T22:59:58.900Z';
const SHA256 = 'ab'.repeat(32);

const COURT: Recipient = {
  safeId: 'DE.Justiz.court',
  displayName: 'Landgericht München I',
  kind: 'court',
  city: 'München',
};

const SENT_MESSAGE: Message = {
  id: 'message-1',
  folderId: 'folder-1',
  subject: 'Berufungsbegründung',
  body: 'Anbei der Schriftsatz.',
  senderName: 'Dr. Jana Beispiel',
  senderSafeId: 'DE.BRAK.lawyer',
  senderKind: 'lawyer',
  senderCity: null,
  recipients: [{ ...COURT, deliveredAt: SENT_AT, ackState: 'none' }],
  sentAt: SENT_AT,
  receivedAt: null,
  read: true,
  ownReference: '204/26 JB',
  otherReference: null,
  hasAttachments: true,
  attachmentCount: 1,
  attachments: [
    {
      id: 'file-1',
      fileName: 'Schriftsatz.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1_234_567,
      sha256: SHA256,
    },
  ],
  ackState: 'none',
  ackReceivedOn: null,
  ackRejectReason: null,
};

function getReportLines(changes: Partial<Message>, acceptLanguage?: string) {
  const { sections } = createReportContent({
    message: { ...SENT_MESSAGE, ...changes },
    mailbox: { safeId: COURT.safeId, displayName: COURT.displayName },
    createdAt: new Date(SENT_AT),
    acceptLanguage,
  });
  return sections.flatMap(({ heading, groups }) => [
    heading,
    ...groups.flat().map(({ label, value }) => `${label} | ${value}`),
  ]);
}

test('a sent message lists its sender, recipients and files', () => {
  expect(getReportLines({})).toEqual([
    'Sent message',
    'Subject | Berufungsbegründung',
    'Our reference | 204/26 JB',
    'Their reference | –',
    'Sent | 7 January 2027 at 23:59:58 CET',
    'Message ID | message-1',
    'Sender | Dr. Jana Beispiel',
    'SAFE-ID | DE.BRAK.lawyer',
    'Recipients (1)',
    'Recipient 1 | Landgericht München I, München',
    'SAFE-ID | DE.Justiz.court',
    'Delivered | 7 January 2027 at 23:59:58 CET',
    'Receipt | Not requested',
    'Files (1)',
    'File 1 | Schriftsatz.pdf',
    'Size in bytes | 1,234,567',
    `SHA-256 | ${SHA256}`,
  ]);
});

test.each<[string, Partial<Recipient>]>([
  ['Requested, not yet answered', { ackState: 'pending' }],
  [
    'Confirmed, date of receipt: 8 January 2027',
    { ackState: 'confirmed', ackReceivedOn: '2027-01-08' },
  ],
  [
    'Rejected: Anlage fehlt',
    { ackState: 'rejected', ackRejectReason: 'Anlage fehlt' },
  ],
])('a recipient’s answer reads "%s"', (expectedText, answer) => {
  const recipients = [{ ...COURT, deliveredAt: SENT_AT, ...answer }];

  expect(getReportLines({ recipients })).toContain(`Receipt | ${expectedText}`);
});

test('a received message shows its arrival in Berlin time and our answer', () => {
  const lines = getReportLines({
    recipients: [COURT],
    receivedAt: '2027-06-30T22:00:01.000Z',
    ackState: 'confirmed',
    ackReceivedOn: '2027-07-02',
  });

  expect(
    lines.slice(lines.indexOf('Arrival'), lines.indexOf('Recipients (1)')),
  ).toEqual([
    'Arrival',
    'Mailbox | Landgericht München I',
    'SAFE-ID | DE.Justiz.court',
    'Arrived | 1 July 2027 at 00:00:01 CEST',
    'Receipt | Confirmed, date of receipt: 2 July 2027',
  ]);
});

test('Accept-Language selects German', () => {
  expect(getReportLines({}, 'de-AT')).toContain(
    'Zugegangen | 7. Januar 2027 um 23:59:58 MEZ',
  );
});

test.each([
  ['composes decomposed umlauts', 'Gro\u0308ße', 'Größe'],
  ['joins lines', 'Zeile 1\nZeile 2', 'Zeile 1 Zeile 2'],
  ['names characters without a glyph', '判决.pdf', '[U+5224][U+51B3].pdf'],
  [
    'reveals invisible characters',
    'Urteil\u202Efdp.exe',
    'Urteil[U+202E]fdp.exe',
  ],
])('printable text %s', (_description, text, expectedText) => {
  expect(getPrintableText(text)).toBe(expectedText);
});
