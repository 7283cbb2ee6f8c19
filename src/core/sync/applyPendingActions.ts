import type { Folder } from '@siegelpost/contract';

import type { MailMessage, MessageIndex } from '../../models/mail';
import type { ActionIntent } from '../../models/pendingAction';
import { applyAction } from './actionCommands';
import { adjustUnreadCounts, updateMessageIndex } from './messageIndex';

export interface MailView {
  folders: readonly Folder[];
  messages: MessageIndex;
}

/** What screens show: the backend's last known state with `actions` on top. */
export function applyPendingActions(
  { folders, messages }: MailView,
  actions: readonly ActionIntent[],
): MailView {
  const changes = new Map<string, MailMessage>();
  for (const action of actions) {
    const message =
      changes.get(action.messageId) ?? messages.byId.get(action.messageId);
    if (message) {
      changes.set(message.id, applyAction(message, action, folders));
    }
  }
  return {
    folders: adjustUnreadCounts(folders, messages, changes),
    messages: updateMessageIndex(messages, changes),
  };
}
