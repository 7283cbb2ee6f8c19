import { noop } from 'es-toolkit';

import { DAY_MS } from '../../constants/time';
import type {
  MailMessage,
  MessageContent,
  MessageIndex,
} from '../../models/mail';
import { StorageError } from '../../device/errors';
import { AuthenticationError, isOfflineError } from '../api/errors';
import type { AttachmentCache } from '../attachments/attachmentCache';
import type { Outbox } from '../outbox/outbox';
import { CancelledError, throwIfCancelled } from '../state/cancellation';
import type { MailSync } from '../sync/mailSync';
import { listIndexedMessages } from '../sync/messageIndex';
import type { MailboxContext } from './mailboxContext';

const RECENT_MESSAGE_AGE_MS = 30 * DAY_MS;
const MAX_PREFETCH_FILE_BYTES = 20_000_000;

/** Such an error would repeat for every other message of the pass. */
function isFatalError(error: unknown): boolean {
  return (
    isOfflineError(error) ||
    error instanceof AuthenticationError ||
    error instanceof CancelledError ||
    error instanceof StorageError
  );
}

/** Fetches what the user is likely to need offline, and evicts deleted mail. */
export class Prefetcher {
  private controller = new AbortController();
  private activePass: Promise<void> | null = null;
  private completedIndex: MessageIndex | null = null;

  constructor(
    private readonly context: MailboxContext,
    private readonly sync: MailSync,
    private readonly attachments: AttachmentCache,
    private readonly outbox: Outbox,
  ) {}

  /** A pass that fails is repeated after the next sync. */
  requestPass(): void {
    if (this.activePass) {
      return;
    }
    this.controller = new AbortController();
    this.activePass = this.runPasses(this.controller.signal)
      .catch(noop)
      .finally(() => {
        this.activePass = null;
      });
  }

  async cancel(): Promise<void> {
    this.controller.abort();
    await this.activePass;
    this.completedIndex = null;
  }

  private async runPasses(signal: AbortSignal): Promise<void> {
    let { messages } = this.sync.getSnapshot();
    while (messages !== this.completedIndex) {
      await this.evictDeletedMessages();
      const tasks = await this.listTasks(messages, signal);
      const { openReceipts } = messages;
      let hasFailedTask = false;
      for (const runTask of tasks) {
        // A new receipt request goes ahead of the remaining texts.
        if (this.sync.getSnapshot().messages.openReceipts !== openReceipts) {
          break;
        }
        await runTask().catch((error: unknown) => {
          if (isFatalError(error)) {
            throw error;
          }
          hasFailedTask = true;
        });
      }
      if (hasFailedTask) {
        return;
      }
      this.completedIndex = messages;
      ({ messages } = this.sync.getSnapshot());
    }
  }

  private async listTasks(
    messages: MessageIndex,
    signal: AbortSignal,
  ): Promise<(() => Promise<unknown>)[]> {
    const cachedIds = new Set(await this.sync.contents.listCachedIds());
    const recentSince = new Date(
      this.context.serverClock.getTime() - RECENT_MESSAGE_AGE_MS,
    ).toISOString();
    const needsContent = ({ id, read, sentAt }: MailMessage): boolean =>
      (!read || sentAt >= recentSince) && !cachedIds.has(id);
    const newestFirst = listIndexedMessages(messages)
      .filter(needsContent)
      .sort((a, b) => (a.sentAt > b.sentAt ? -1 : 1));
    return [
      ...messages.openReceipts.map(
        message => () => this.prefetchDocuments(message.id, signal),
      ),
      ...newestFirst.map(
        message => () => this.prefetchContent(message.id, signal),
      ),
    ];
  }

  private async prefetchDocuments(
    messageId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { attachments } = await this.prefetchContent(messageId, signal);
    for (const attachment of attachments) {
      if (attachment.sizeBytes <= MAX_PREFETCH_FILE_BYTES) {
        await this.attachments.prefetch(messageId, attachment, signal);
      }
    }
  }

  private async prefetchContent(
    messageId: string,
    signal: AbortSignal,
  ): Promise<MessageContent> {
    throwIfCancelled(signal);
    const cached = await this.sync.contents.readContent(messageId);
    if (cached) {
      return cached;
    }
    await this.context.transferPriority.waitForForegroundTransfers(signal);
    const message = await this.context.mailApi.getMessage(messageId, signal);
    await this.sync.contents.saveContent(message);
    return message;
  }

  private async evictDeletedMessages(): Promise<void> {
    const hasMessage = (messageId: string): boolean => {
      const { folders, incompleteFolderIds, messages } =
        this.sync.getSnapshot();
      const isComplete = folders.length > 0 && incompleteFolderIds.length === 0;
      return !isComplete || messages.byId.has(messageId);
    };
    await this.sync.contents.retainMessages(hasMessage);
    await this.attachments.retainMessages(hasMessage);
    await this.outbox.retainMessages(hasMessage);
  }
}
