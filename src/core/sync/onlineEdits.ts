import {
  type Folder,
  type Message,
  messageSummarySchema,
  type SendRequest,
} from '@siegelpost/contract';
import { chunk, noop } from 'es-toolkit';

import { hasErrorCode } from '../api/errors';
import type { MailApi } from '../api/mailApi';
import type { MailStore } from './mailStore';
import type { MessageContents } from './messageContents';
import { createMessageChanges } from './messageIndex';
import type { SyncLoop } from './syncLoop';
import { adjustUnreadCounts } from './unreadCounts';

/** Each commit rewrites stored rows and renders the list. */
const DELETIONS_PER_COMMIT = 20;

/**
 * The writes that need a connection. Each rejects only if the request fails:
 * the backend has the result, so a failed cache write is left to the next sync.
 */
export class OnlineEdits {
  constructor(
    private readonly api: MailApi,
    private readonly store: MailStore,
    private readonly loop: SyncLoop,
    private readonly contents: MessageContents,
  ) {}

  createFolder(name: string, parentId: string | null): Promise<Folder> {
    return this.runEdit(async () => {
      const folder = await this.api.createFolder(name, parentId);
      await this.updateFolders(folders => [...folders, folder]);
      return folder;
    });
  }

  renameFolder(folderId: string, name: string): Promise<void> {
    return this.runEdit(async () => {
      const renamed = await this.api.renameFolder(folderId, name);
      await this.updateFolders(folders =>
        folders.map(folder =>
          folder.id === folderId ? { ...folder, name: renamed.name } : folder,
        ),
      );
    });
  }

  deleteFolder(folderId: string): Promise<void> {
    return this.runEdit(async () => {
      await this.api.deleteFolder(folderId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'folder_missing')) {
          throw error;
        }
      });
      await this.updateFolders(folders =>
        folders.filter(folder => folder.id !== folderId),
      );
    });
  }

  /** Deletes permanently, in order, and stops at the first failure. */
  async deleteMessages(messageIds: readonly string[]): Promise<void> {
    await this.replayPendingActions();
    try {
      for (const batch of chunk(messageIds, DELETIONS_PER_COMMIT)) {
        await this.deleteBatch(batch);
      }
    } finally {
      this.loop.requestRun();
    }
  }

  sendMessage(request: SendRequest): Promise<void> {
    return this.cacheSentMessage(() => this.api.sendMessage(request));
  }

  /** For a send whose response was lost. */
  fetchSentMessage(messageId: string): Promise<void> {
    return this.cacheSentMessage(() => this.api.getMessage(messageId));
  }

  /** Resolves once the sender's copy is readable from the cache. */
  private async cacheSentMessage(
    requestMessage: () => Promise<Message>,
  ): Promise<void> {
    const { cursor } = this.store.getSnapshot().checkpoint;
    const message = await requestMessage();
    const summary = messageSummarySchema.parse(message);
    await this.store
      .commit(({ checkpoint, messages }) =>
        // After a newer cursor or row, this response may already be outdated.
        checkpoint.cursor === cursor && !messages.byId.has(message.id)
          ? { messages: createMessageChanges([summary]) }
          : null,
      )
      .catch(noop);
    await this.contents.saveContent(message).catch(noop);
    const refresh = this.loop.refresh();
    if (!this.store.getSnapshot().messages.byId.has(message.id)) {
      await refresh;
    }
  }

  private async deleteBatch(messageIds: readonly string[]): Promise<void> {
    const deletedIds: string[] = [];
    try {
      // One step for each message, so that an answer can leave in between.
      for (const messageId of messageIds) {
        await this.loop.runExclusive(() => this.deleteMessage(messageId));
        deletedIds.push(messageId);
      }
    } finally {
      await this.removeRows(deletedIds);
    }
  }

  private async deleteMessage(messageId: string): Promise<void> {
    await this.api.deleteMessage(messageId).catch((error: unknown) => {
      if (!hasErrorCode(error, 'message_missing')) {
        throw error;
      }
    });
  }

  private async removeRows(messageIds: readonly string[]): Promise<void> {
    const changes = createMessageChanges([], messageIds);
    await this.store
      .commit(({ checkpoint, messages }) => ({
        checkpoint: {
          folders: adjustUnreadCounts(checkpoint.folders, messages, changes),
        },
        messages: changes,
      }))
      .catch(noop);
  }

  private updateFolders(
    update: (folders: readonly Folder[]) => Folder[],
  ): Promise<void> {
    return this.store.saveFolders(update).catch(noop);
  }

  /** The user decided on a view that includes the pending actions. */
  private async replayPendingActions(): Promise<void> {
    if (this.store.getSnapshot().actions.length > 0) {
      await this.loop.refresh();
    }
  }

  private async runEdit<Result>(edit: () => Promise<Result>): Promise<Result> {
    await this.replayPendingActions();
    try {
      return await this.loop.runExclusive(edit);
    } finally {
      this.loop.requestRun();
    }
  }
}
