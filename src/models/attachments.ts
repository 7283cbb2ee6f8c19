import type { Attachment } from '@siegelpost/contract';

import type { PlainFile } from '../device/files';

/** A file of a draft. Its `id` is local: the backend assigns another on upload. */
export interface DraftAttachment extends Attachment {
  /** Null for a file that is sealed on this device. */
  forwardedFrom: { messageId: string; attachmentId: string } | null;
}

/** An unencrypted copy that a picker or another app provided. */
export interface IncomingFile extends PlainFile {
  sizeBytes: number;
}

export interface IncomingBatch {
  files: readonly IncomingFile[];
  /** Names of the files that could not be read. */
  failedFileNames: readonly string[];
}

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export type FileKind =
  | 'pdf'
  | 'image'
  | 'document'
  | 'spreadsheet'
  | 'presentation'
  | 'text'
  | 'xml'
  | 'email'
  | 'archive'
  | 'audio'
  | 'video'
  | 'signature'
  | 'other';

export interface MessageAttachments {
  accountId: string;
  messageId: string;
  attachments: readonly Attachment[];
}

export interface MessageFile {
  type: 'message';
  messageId: string;
  attachment: Attachment;
}

/** Anything that can be previewed or handed to another app. */
export type FileSource =
  | MessageFile
  | { type: 'draft'; attachment: DraftAttachment }
  | { type: 'report'; messageId: string; fileName: string; language: string };

/** The share sheet, Android's "Open with", or the system's file dialog. */
export type ExportRequest =
  | { target: 'share'; sources: readonly FileSource[] }
  | { target: 'view' | 'save'; sources: readonly [FileSource] };

/** Android does not tell a completed share from a cancelled one: both are `opened`. */
export type ExportResult = 'opened' | 'saved' | 'cancelled' | 'no_app';

export type FileFailure =
  | 'offline'
  | 'authentication'
  | 'server'
  | 'not_found'
  | 'checksum'
  | 'corrupt'
  | 'disk_full'
  | 'unknown';

export type FileState =
  | { status: 'remote' }
  | { status: 'loading'; receivedBytes: number }
  /** `mimeType` is detected from the content. */
  | { status: 'cached'; mimeType: string }
  | { status: 'failed'; failure: FileFailure };

export interface MessageFiles {
  /** By attachment id. An id is absent until its state is read from disk. */
  fileStates: Readonly<Record<string, FileState>>;
  /** Attachments that were previewed or handed to another app. */
  openedIds: readonly string[];
  isSavingForOffline: boolean;
}

export interface FileExport {
  messageId: string;
  /** Server time in milliseconds since the epoch. */
  exportedAt: number;
}

export interface AttachmentsState {
  byMessageId: Readonly<Record<string, MessageFiles>>;
  lastExport: FileExport | null;
}

export function createMessageFile(
  messageId: string,
  attachment: Attachment,
): MessageFile {
  return { type: 'message', messageId, attachment };
}

/** The message attachment that holds the bytes of `source`, if there is one. */
export function getMessageFile(source: FileSource): MessageFile | null {
  if (source.type === 'message') {
    return source;
  }
  if (source.type === 'draft' && source.attachment.forwardedFrom) {
    const { messageId, attachmentId: id } = source.attachment.forwardedFrom;
    return createMessageFile(messageId, { ...source.attachment, id });
  }
  return null;
}

export function getSourceFileName(source: FileSource): string {
  return source.type === 'report'
    ? source.fileName
    : source.attachment.fileName;
}
