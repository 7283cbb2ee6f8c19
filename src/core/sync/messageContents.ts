import type { Message } from '@siegelpost/contract';
import { noop } from 'es-toolkit';

import type { MessageContent } from '../../models/mail';
import type { MailboxContext } from '../mailbox/mailboxContext';

const KEY_PREFIX = 'cache/content/';

function getContent({ body, attachments }: Message): MessageContent {
  return { body, attachments };
}

/** Bodies and attachment lists. They never change, so the cache is never stale. */
export class MessageContents {
  constructor(private readonly context: MailboxContext) {}

  /** Marks nothing read. Rejects with `NetworkError` if uncached and offline. */
  async loadContent(messageId: string): Promise<MessageContent> {
    const cached = await this.readContent(messageId);
    if (cached) {
      return cached;
    }
    const message = await this.context.mailApi.getMessage(messageId);
    // A full disk must not keep the user from reading.
    await this.saveContent(message).catch(noop);
    return getContent(message);
  }

  /** Resolves with null if the record is absent or unreadable. */
  readContent(messageId: string): Promise<MessageContent | null> {
    return this.context.vault
      .read<MessageContent>(KEY_PREFIX + messageId)
      .catch(() => null);
  }

  saveContent(message: Message): Promise<void> {
    return this.context.vault.write({
      [KEY_PREFIX + message.id]: getContent(message),
    });
  }

  async listCachedIds(): Promise<string[]> {
    const keys = await this.context.vault.listKeys(KEY_PREFIX);
    return keys.map(key => key.slice(KEY_PREFIX.length));
  }

  /** Deletes the content of every message for which `hasMessage` is false. */
  retainMessages(hasMessage: (messageId: string) => boolean): Promise<void> {
    return this.context.vault.retainRecords(KEY_PREFIX, hasMessage);
  }

  clearCache(): Promise<void> {
    return this.retainMessages(() => false);
  }
}
