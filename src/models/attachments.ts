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
  /** Zero-based, among the files that need an upload. */
  fileIndex: number;
  fileCount: number;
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

/** Anything that can be previewed or handed to another app. */
export type FileSource =
  | { type: 'message'; messageId: string; attachment: Attachment }
  | { type: 'draft'; attachment: DraftAttachment }
  | { type: 'report'; messageId: string; fileName: string; language: string };

/** The share sheet, Android's "Open with", or the system's file dialog. */
export type ExportTarget = 'share' | 'view' | 'save';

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
  /** Milliseconds since the epoch. */
  exportedAt: number;
}

export interface AttachmentsState {
  byMessageId: Readonly<Record<string, MessageFiles>>;
  lastExport: FileExport | null;
}
