import type { Folder } from '@siegelpost/contract';

import type { MailMessage, MessageIndex } from '../../models/mail';
import type { ActionIntent } from '../../models/pendingAction';
import { listChangedItems } from '../state/listChangedItems';
import { applyAction } from './actionCommands';
import { updateMessageIndex } from './messageIndex';
import {
  applyUnreadDeltas,
  getUnreadDeltas,
  type UnreadDeltas,
} from './unreadCounts';

/** The backend's last known state, and the actions that it does not have yet. */
export interface MailSource {
  folders: readonly Folder[];
  messages: MessageIndex;
  actions: readonly ActionIntent[];
}

export interface MailView {
  source: MailSource;
  folders: readonly Folder[];
  messages: MessageIndex;
  /** Relative to `source.folders`. */
  unreadDeltas: UnreadDeltas;
}

function createViewWithoutActions({ folders, messages }: MailSource): MailView {
  const source = { folders, messages, actions: [] };
  return { source, folders, messages, unreadDeltas: new Map() };
}

/**
 * What screens show. `previousView` never affects the result; it only limits
 * the work to the messages whose actions have changed.
 */
export function applyPendingActions(
  source: MailSource,
  previousView?: MailView,
): MailView {
  const { folders, messages, actions } = source;
  const view =
    previousView?.source.messages === messages &&
    previousView.source.folders === folders
      ? previousView
      : createViewWithoutActions(source);
  if (view.source.actions === actions) {
    return view;
  }

  const changes = new Map<string, MailMessage>();
  for (const { messageId } of listChangedItems(view.source.actions, actions)) {
    const storedMessage = messages.byId.get(messageId);
    if (storedMessage) {
      changes.set(messageId, storedMessage);
    }
  }
  for (const action of actions) {
    const message = changes.get(action.messageId);
    if (message) {
      changes.set(message.id, applyAction(message, action, folders));
    }
  }

  const deltas = getUnreadDeltas(view.messages, changes, view.unreadDeltas);
  return {
    source,
    folders: applyUnreadDeltas(folders, deltas),
    messages: updateMessageIndex(view.messages, changes),
    unreadDeltas: deltas,
  };
}
