import type { Folder, MessageSummary } from '@siegelpost/contract';
import type { TFunction } from 'i18next';

import type { Formats } from '../../i18n/formats';
import {
  type ActionNotice,
  isAnswer,
  type RefusalNotice,
} from '../../models/pendingAction';
import { findFolderName } from './folderLabels';

interface NoticeContext {
  t: TFunction;
  formats: Formats;
  folders: readonly Folder[];
  /** The backend's latest version of the message, if the device has one. */
  currentMessage: MessageSummary | undefined;
}

function describeReceipt(
  { ackState, ackReceivedOn }: MessageSummary,
  { t, formats }: NoticeContext,
): string {
  return t(`queue.notices.receipt.${ackState}`, {
    date: ackReceivedOn && formats.formatDate(ackReceivedOn),
  });
}

function describeOutcome(
  notice: RefusalNotice,
  context: NoticeContext,
): string {
  const { t, folders, currentMessage } = context;
  if (!notice.message) {
    return t('queue.notices.messageDeleted');
  }
  const message = currentMessage ?? notice.message;
  if (isAnswer(notice.action)) {
    return describeReceipt(message, context);
  }
  const folder = findFolderName(folders, message.folderId, t);
  return notice.errorCode === 'folder_missing'
    ? t('queue.notices.targetDeleted', { folder })
    : t('queue.notices.location', { folder });
}

/** Names the refused action, its message, and what holds instead. */
export function getNoticeTexts(
  notice: ActionNotice,
  context: NoticeContext,
): { title: string; text: string } {
  const { t } = context;
  if (notice.type === 'corrupt') {
    return {
      title: t('queue.notices.corruptTitle'),
      text: t('queue.notices.corruptText'),
    };
  }
  const { kind, subject, senderName } = notice.action;
  return {
    title: t(`queue.notices.titles.${kind}`),
    text: t('queue.notices.text', {
      subject,
      sender: senderName,
      outcome: describeOutcome(notice, context),
    }),
  };
}
