import type { Attachment, Message, Recipient } from '@siegelpost/contract';

import { negotiateLanguage } from '../http/language';
import { createFormats, type ReportFormats } from './formats';
import { type ReportTexts, TEXTS_BY_LANGUAGE } from './texts';

const NO_VALUE = '–';

export interface ReportRequest {
  message: Message;
  /** The holder of this copy of `message`. */
  mailbox: { safeId: string; displayName: string };
  createdAt: Date;
  acceptLanguage: string | undefined;
}

export interface ReportRow {
  label: string;
  value: string;
  font?: 'bold' | 'mono';
}

export interface ReportSection {
  heading: string;
  /** The rows of a group stay on one page. */
  groups: ReportRow[][];
}

export interface ReportContent {
  texts: ReportTexts;
  subtitle: string;
  messageId: string;
  sections: ReportSection[];
}

type Localization = ReportTexts & ReportFormats;

function createMailboxRows(
  label: string,
  mailbox: { displayName: string; safeId: string; city?: string | null },
): ReportRow[] {
  const name = [mailbox.displayName, mailbox.city].filter(Boolean).join(', ');
  return [
    { label, value: name, font: 'bold' },
    { label: 'SAFE-ID', value: mailbox.safeId, font: 'mono' },
  ];
}

function describeReceipt(
  { ackState, ackReceivedOn, ackRejectReason }: Message | Recipient,
  localization: Localization,
): string {
  if (ackState === 'confirmed' && ackReceivedOn) {
    return `${localization.receiptConfirmed} ${localization.formatDay(ackReceivedOn)}`;
  }
  if (ackState === 'rejected') {
    return `${localization.receiptRejected} ${ackRejectReason}`;
  }
  return ackState === 'pending'
    ? localization.receiptPending
    : localization.receiptNotRequested;
}

function createMessageSection(
  message: Message,
  localization: Localization,
): ReportSection {
  const senderRows = createMailboxRows(localization.sender, {
    displayName: message.senderName,
    safeId: message.senderSafeId,
    city: message.senderCity,
  });
  const headerRows: ReportRow[] = [
    { label: localization.subject, value: message.subject, font: 'bold' },
    {
      label: localization.ownReference,
      value: message.ownReference || NO_VALUE,
    },
    {
      label: localization.otherReference,
      value: message.otherReference || NO_VALUE,
    },
    {
      label: localization.sentAt,
      value: localization.formatTime(message.sentAt),
    },
    { label: localization.messageId, value: message.id, font: 'mono' },
  ];
  return {
    heading: message.receivedAt
      ? localization.receivedMessage
      : localization.sentMessage,
    groups: [headerRows, senderRows],
  };
}

/** Empty for the sender's copy. */
function createArrivalSections(
  { message, mailbox }: ReportRequest,
  localization: Localization,
): ReportSection[] {
  if (!message.receivedAt) {
    return [];
  }
  const rows = [
    ...createMailboxRows(localization.mailbox, mailbox),
    {
      label: localization.arrivedAt,
      value: localization.formatTime(message.receivedAt),
    },
    {
      label: localization.receipt,
      value: describeReceipt(message, localization),
    },
  ];
  return [{ heading: localization.arrival, groups: [rows] }];
}

function createRecipientRows(
  recipient: Recipient,
  index: number,
  localization: Localization,
): ReportRow[] {
  const rows = createMailboxRows(
    `${localization.recipient} ${index + 1}`,
    recipient,
  );
  // A recipient's copy does not tell what the other recipients answered.
  if (!recipient.deliveredAt) {
    return rows;
  }
  return [
    ...rows,
    {
      label: localization.deliveredAt,
      value: localization.formatTime(recipient.deliveredAt),
    },
    {
      label: localization.receipt,
      value: describeReceipt(recipient, localization),
    },
  ];
}

function createFileRows(
  { fileName, sizeBytes, sha256 }: Attachment,
  index: number,
  localization: Localization,
): ReportRow[] {
  return [
    {
      label: `${localization.file} ${index + 1}`,
      value: fileName,
      font: 'bold',
    },
    { label: localization.size, value: localization.formatNumber(sizeBytes) },
    { label: 'SHA-256', value: sha256, font: 'mono' },
  ];
}

export function createReportContent(request: ReportRequest): ReportContent {
  const { message, createdAt, acceptLanguage } = request;
  const { recipients, attachments } = message;
  const texts = TEXTS_BY_LANGUAGE[negotiateLanguage(acceptLanguage)];
  const localization = { ...texts, ...createFormats(texts.locale) };
  return {
    texts,
    subtitle: `${texts.createdAt} ${localization.formatTime(createdAt)}. ${texts.timeZone}`,
    messageId: message.id,
    sections: [
      createMessageSection(message, localization),
      ...createArrivalSections(request, localization),
      {
        heading: `${texts.recipients} (${recipients.length})`,
        groups: recipients.map((recipient, index) =>
          createRecipientRows(recipient, index, localization),
        ),
      },
      {
        heading: `${texts.files} (${attachments.length})`,
        groups:
          attachments.length > 0
            ? attachments.map((file, index) =>
                createFileRows(file, index, localization),
              )
            : [[{ label: texts.files, value: texts.noFiles }]],
      },
    ],
  };
}
