import {
  createFolderRequestSchema,
  folderQuerySchema,
  folderSchema,
  renameFolderRequestSchema,
} from '@siegelpost/contract';

import {
  idParamsSchema,
  noContentSchema,
  type RoutePlugin,
} from '../http/routePlugin';
import { createFolder, deleteFolder, renameFolder } from './editFolders';
import { getFolderType, listFolders } from './readFolders';

const tags = ['Folders'];

export const folderRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/folders',
    {
      schema: {
        operationId: 'listFolders',
        summary: "List all folders, or one folder's children",
        tags,
        querystring: folderQuerySchema,
        response: { 200: folderSchema.array() },
      },
    },
    async ({ session: { mailboxId }, query: { parent } }) => {
      if (parent === undefined) {
        return listFolders(context, mailboxId);
      }
      await getFolderType(context, mailboxId, parent, 'not_found');
      return listFolders(context, mailboxId, { parent_id: parent });
    },
  );

  app.post(
    '/folders',
    {
      schema: {
        operationId: 'createFolder',
        summary: 'Create a custom folder',
        tags,
        body: createFolderRequestSchema,
        response: { 200: folderSchema },
      },
    },
    ({ session, body }) => createFolder(context, session.mailboxId, body),
  );

  app.patch(
    '/folders/:id',
    {
      schema: {
        operationId: 'renameFolder',
        summary: 'Rename a custom folder',
        tags,
        params: idParamsSchema,
        body: renameFolderRequestSchema,
        response: { 200: folderSchema },
      },
    },
    ({ session, params: { id }, body: { name } }) =>
      renameFolder(context, session.mailboxId, { id, name }),
  );

  app.delete(
    '/folders/:id',
    {
      schema: {
        operationId: 'deleteFolder',
        summary: 'Delete an empty custom folder',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ session, params }, reply) => {
      await deleteFolder(context, session.mailboxId, params.id);
      return reply.status(204).send(null);
    },
  );
};
