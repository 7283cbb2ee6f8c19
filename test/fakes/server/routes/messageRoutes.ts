import {
  type Changes,
  type ChangesQuery,
  changesQuerySchema,
  MAX_MESSAGE_PAGE_SIZE,
  type MessagePage,
  messageSummarySchema,
} from '@siegelpost/contract';
import { compact, partition, uniq } from 'es-toolkit';

import { getFixtureBytes } from '../../fileFixture';
import type { FakeMailbox } from '../fakeMailbox';
import {
  createEmptyResponse,
  createJsonResponse,
  RouteError,
} from '../httpMessages';
import type { Routes } from './route';

const summaryListSchema = messageSummarySchema.array();

function assertFound(isFound: boolean): void {
  if (!isFound) {
    throw new RouteError('not_found');
  }
}

function countUnreadByFolderId(mailbox: FakeMailbox): Record<string, number> {
  return Object.fromEntries(
    mailbox
      .listFolders()
      .filter(folder => folder.unreadCount > 0)
      .map(folder => [folder.id, folder.unreadCount]),
  );
}

function getChanges(
  mailbox: FakeMailbox,
  { since, folders }: ChangesQuery,
): Changes {
  const { changeLog, messages } = mailbox;
  const startIndex = Number(since ?? changeLog.length);
  if (!Number.isInteger(startIndex) || startIndex > changeLog.length) {
    throw new RouteError('cursor_unknown');
  }
  const entries = changeLog.slice(
    startIndex,
    startIndex + MAX_MESSAGE_PAGE_SIZE,
  );
  const endIndex = startIndex + entries.length;
  const [changedIds, removedMessageIds] = partition(
    uniq(compact(entries)),
    id => messages.has(id),
  );
  const page = {
    cursor: String(endIndex),
    more: endIndex < changeLog.length,
    messages: summaryListSchema.parse(changedIds.map(id => messages.get(id))),
    removedMessageIds,
    folders: null,
  };
  if (entries.length === 0) {
    return page;
  }
  return folders === 'all' || page.more || entries.includes(null)
    ? { ...page, folders: mailbox.listFolders() }
    : { ...page, unreadCounts: countUnreadByFolderId(mailbox) };
}

export const messageRoutes: Routes = {
  'GET /changes': ({ mailbox, request }) =>
    createJsonResponse(
      getChanges(mailbox, changesQuerySchema.parse(request.query)),
    ),

  'GET /messages': ({ mailbox, request }) => {
    const { folder = '', limit = '50', cursor } = request.query;
    assertFound(mailbox.folders.has(folder));
    const remainingMessages = mailbox
      .listMessages(folder)
      .filter(({ sentAt, id }) => !cursor || sentAt + id < cursor);
    const messages = remainingMessages.splice(0, Number(limit));
    const last = messages.at(-1);
    const page: MessagePage = {
      messages: summaryListSchema.parse(messages),
      nextCursor:
        last && remainingMessages.length > 0 ? last.sentAt + last.id : null,
    };
    return createJsonResponse(page);
  },

  'GET /messages/:id': ({ mailbox, request }) => {
    assertFound(mailbox.messages.has(request.resourceId));
    return createJsonResponse(mailbox.getMessage(request.resourceId));
  },

  'GET /messages/:id/report': ({ mailbox, request }) => {
    assertFound(mailbox.messages.has(request.resourceId));
    return {
      status: 200,
      headers: { 'content-type': 'application/pdf' },
      body: getFixtureBytes({ fileName: 'Delivery report' }),
    };
  },

  'DELETE /messages/:id': ({ mailbox, request }) => {
    const { id, folderId } = mailbox.getMessage(request.resourceId);
    if (folderId !== mailbox.folderIds.trash) {
      throw new RouteError('not_in_trash');
    }
    mailbox.removeMessage(id);
    return createEmptyResponse();
  },
};
