import type { Language } from '../http/language';

const ENGLISH = {
  locale: 'en-GB',
  title: 'Delivery report',
  sentMessage: 'Sent message',
  receivedMessage: 'Received message',
  sender: 'Sender',
  subject: 'Subject',
  ownReference: 'Our reference',
  otherReference: 'Their reference',
  sentAt: 'Sent',
  messageId: 'Message ID',
  arrival: 'Arrival',
  mailbox: 'Mailbox',
  arrivedAt: 'Arrived',
  recipients: 'Recipients',
  recipient: 'Recipient',
  deliveredAt: 'Delivered',
  receipt: 'Receipt',
  receiptNotRequested: 'Not requested',
  receiptPending: 'Requested, not yet answered',
  receiptConfirmed: 'Confirmed, date of receipt:',
  receiptRejected: 'Rejected:',
  files: 'Files',
  file: 'File',
  noFiles: 'The message has no attachments.',
  size: 'Size in bytes',
  createdAt: 'As of',
  timeZone: 'All times are Berlin time.',
  footnote:
    'Siegelpost is not connected to the official beA network. This report records delivery between Siegelpost mailboxes only.',
  formatPageNumber: (pageNumber: number, pageCount: number): string =>
    `Page ${pageNumber} of ${pageCount}`,
};

export type ReportTexts = typeof ENGLISH;

const GERMAN: ReportTexts = {
  locale: 'de-DE',
  title: 'Übermittlungsprotokoll',
  sentMessage: 'Gesendete Nachricht',
  receivedMessage: 'Empfangene Nachricht',
  sender: 'Absender',
  subject: 'Betreff',
  ownReference: 'Eigenes Aktenzeichen',
  otherReference: 'Fremdes Aktenzeichen',
  sentAt: 'Gesendet',
  messageId: 'Nachrichten-ID',
  arrival: 'Eingang',
  mailbox: 'Postfach',
  arrivedAt: 'Eingegangen',
  recipients: 'Empfänger',
  recipient: 'Empfänger',
  deliveredAt: 'Zugegangen',
  receipt: 'Empfangsbekenntnis',
  receiptNotRequested: 'Nicht angefordert',
  receiptPending: 'Angefordert, noch nicht beantwortet',
  receiptConfirmed: 'Abgegeben, Zustellungsdatum:',
  receiptRejected: 'Abgelehnt:',
  files: 'Dateien',
  file: 'Datei',
  noFiles: 'Die Nachricht hat keine Anhänge.',
  size: 'Größe in Byte',
  createdAt: 'Stand:',
  timeZone: 'Alle Zeiten sind Berliner Zeit.',
  footnote:
    'Siegelpost ist nicht mit dem offiziellen beA-Netz verbunden. Dieses Protokoll belegt nur die Übermittlung zwischen Siegelpost-Postfächern.',
  formatPageNumber: (pageNumber, pageCount) =>
    `Seite ${pageNumber} von ${pageCount}`,
};

export const TEXTS_BY_LANGUAGE: Record<Language, ReportTexts> = {
  en: ENGLISH,
  de: GERMAN,
};
