import {
  canHaveSubfolders,
  createFolderRequestSchema,
  type Folder,
  renameFolderRequestSchema,
} from '@siegelpost/contract';

import type { FakeMailbox } from '../fakeMailbox';
import {
  createEmptyResponse,
  createJsonResponse,
  parseInput,
  RouteError,
} from '../httpMessages';
import type { Routes } from './route';

function listChildren(mailbox: FakeMailbox, parentId: string | null): Folder[] {
  return mailbox.listFolders().filter(folder => folder.parentId === parentId);
}

function getCustomFolder(mailbox: FakeMailbox, folderId: string): Folder {
  const folder = mailbox.getFolder(folderId);
  if (folder.type !== 'custom') {
    throw new RouteError('invalid_value', { field: 'id' });
  }
  return folder;
}

function assertUniqueName(siblings: Folder[], name: string): void {
  if (
    siblings.some(folder => folder.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new RouteError('folder_name_taken');
  }
}

export const folderRoutes: Routes = {
  'GET /folders': ({ mailbox, request: { query } }) =>
    createJsonResponse(
      query.parent
        ? listChildren(mailbox, query.parent)
        : mailbox.listFolders(),
    ),

  'POST /folders': ({ mailbox, request }) => {
    const { name, parentId } = parseInput(
      createFolderRequestSchema,
      request.json,
    );
    if (parentId && !canHaveSubfolders(mailbox.getFolder(parentId))) {
      throw new RouteError('invalid_value', { field: 'parentId' });
    }
    assertUniqueName(listChildren(mailbox, parentId), name);
    return createJsonResponse(mailbox.addFolder(name, parentId));
  },

  'PATCH /folders/:id': ({ mailbox, request }) => {
    const { name } = parseInput(renameFolderRequestSchema, request.json);
    const { id, parentId } = getCustomFolder(mailbox, request.resourceId);
    assertUniqueName(
      listChildren(mailbox, parentId).filter(folder => folder.id !== id),
      name,
    );
    return createJsonResponse(mailbox.renameFolder(id, name));
  },

  'DELETE /folders/:id': ({ mailbox, request }) => {
    const { id } = getCustomFolder(mailbox, request.resourceId);
    const contents = [
      ...mailbox.listMessages(id),
      ...listChildren(mailbox, id),
    ];
    if (contents.length > 0) {
      throw new RouteError('folder_not_empty');
    }
    mailbox.removeFolder(id);
    return createEmptyResponse();
  },
};
