import { randomUUID } from 'node:crypto';

import type {
  Attachment,
  DirectoryEntry,
  Folder,
  FolderType,
  Message,
  Recipient,
} from '@siegelpost/contract';
import { countBy, orderBy } from 'es-toolkit';

import type { FakeClock } from '../device/fakeClock';
import { computeSha256 } from '../device/nodeCryptography';
import { type FileFixture, getFixtureBytes } from '../fileFixture';
import { FakeCertificates } from './fakeCertificates';
import { COURT, type MailboxFixture } from './fixtures';
import { RouteError } from './httpMessages';

export type MessageFixture = Partial<Message> & { files?: FileFixture[] };

export interface StoredFile {
  /** The bytes received so far. */
  bytes: Uint8Array;
  sizeBytes: number;
}

/** One mailbox's state on the fake server. Tests read and change it directly. */
export class FakeMailbox {
  readonly folders = new Map<string, Omit<Folder, 'unreadCount'>>();
  readonly messages = new Map<string, Message>();
  readonly files = new Map<string, StoredFile>();
  readonly sendOutcomes = new Map<string, 'sent' | 'void'>();
  /** By idempotency key: the action's error, or null if it was applied. */
  readonly actionOutcomes = new Map<string, Error | null>();
  /** Changed message ids, or null for a folder. A cursor is an index into it. */
  readonly changeLog: (string | null)[] = [];
  readonly folderIds = {
    inbox: this.addFolder('Inbox', null, 'inbox').id,
    sent: this.addFolder('Sent', null, 'sent').id,
    drafts: this.addFolder('Drafts', null, 'drafts').id,
    trash: this.addFolder('Trash', null, 'trash').id,
  };
  readonly safeId: string;
  readonly certificates: FakeCertificates;
  isClosed = false;

  constructor(
    readonly fixture: MailboxFixture,
    private readonly clock: FakeClock,
  ) {
    this.safeId = fixture.safeId;
    this.certificates = new FakeCertificates(fixture.safeId);
  }

  getDirectoryEntry(): DirectoryEntry {
    const { safeId, name, kind, firm, street, postcode, city } = this.fixture;
    return {
      safeId,
      name,
      kind,
      firm: firm ?? null,
      street: street ?? null,
      postcode: postcode ?? null,
      city: city ?? null,
      reachable:
        !this.isClosed &&
        this.certificates.hasValidCertificate(this.clock.getTrueTime()),
      similar: false,
    };
  }

  listFolders(): Folder[] {
    const unreadMessages = [...this.messages.values()].filter(
      message => !message.read,
    );
    const unreadCounts = countBy(unreadMessages, message => message.folderId);
    return [...this.folders.values()].map(folder => ({
      ...folder,
      unreadCount: unreadCounts[folder.id] ?? 0,
    }));
  }

  getFolder(folderId: string): Folder {
    const folder = this.listFolders().find(({ id }) => id === folderId);
    if (!folder) {
      throw new RouteError('folder_missing');
    }
    return folder;
  }

  addFolder(
    name: string,
    parentId: string | null = null,
    type: FolderType = 'custom',
  ): Folder {
    const id = randomUUID();
    this.folders.set(id, { id, parentId, name, type });
    this.changeLog.push(null);
    return this.getFolder(id);
  }

  renameFolder(folderId: string, name: string): Folder {
    this.folders.set(folderId, { ...this.getFolder(folderId), name });
    this.changeLog.push(null);
    return this.getFolder(folderId);
  }

  removeFolder(folderId: string): void {
    this.folders.delete(folderId);
    this.changeLog.push(null);
  }

  /** Newest first. */
  listMessages(folderId: string): Message[] {
    const messages = [...this.messages.values()].filter(
      message => message.folderId === folderId,
    );
    return orderBy(messages, ['sentAt', 'id'], ['desc', 'desc']);
  }

  getMessage(messageId: string): Message {
    const message = this.messages.get(messageId);
    if (!message) {
      throw new RouteError('message_missing');
    }
    return message;
  }

  /** By default an unread message from the court that arrives now. */
  addMessage({ files = [], ...fields }: MessageFixture = {}): Message {
    const sentAt =
      fields.sentAt ?? new Date(this.clock.getTrueTime()).toISOString();
    const attachments =
      fields.attachments ?? files.map(file => this.addFile(file));
    return this.saveMessage({
      id: randomUUID(),
      folderId: this.folderIds.inbox,
      subject: 'Ladung zum Termin',
      body: 'Anbei erhalten Sie die Ladung zur mündlichen Verhandlung.',
      senderName: COURT.name,
      senderSafeId: COURT.safeId,
      senderKind: COURT.kind,
      senderCity: COURT.city ?? null,
      recipients: [this.getRecipient()],
      sentAt,
      receivedAt: sentAt,
      read: false,
      ownReference: null,
      otherReference: null,
      hasAttachments: attachments.length > 0,
      attachmentCount: attachments.length,
      attachments,
      ackState: 'none',
      ackReceivedOn: null,
      ackRejectReason: null,
      ...fields,
    });
  }

  updateMessage(messageId: string, changes: Partial<Message>): Message {
    return this.saveMessage({ ...this.getMessage(messageId), ...changes });
  }

  removeMessage(messageId: string): void {
    this.messages.delete(messageId);
    this.changeLog.push(messageId);
  }

  getRecipient(): Recipient {
    const { safeId, name, kind, city } = this.getDirectoryEntry();
    return { safeId, displayName: name, kind, city };
  }

  private saveMessage(message: Message): Message {
    this.messages.set(message.id, message);
    this.changeLog.push(message.id);
    return message;
  }

  private addFile(fixture: FileFixture): Attachment {
    const id = randomUUID();
    const bytes = getFixtureBytes(fixture);
    const { fileName, mimeType = 'application/pdf' } = fixture;
    const sizeBytes = bytes.length;
    this.files.set(id, { bytes, sizeBytes });
    return { id, fileName, mimeType, sizeBytes, sha256: computeSha256(bytes) };
  }
}
