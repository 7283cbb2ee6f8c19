import { changesQuerySchema, changesSchema } from '@siegelpost/contract';

import type { RoutePlugin } from '../http/routePlugin';
import { createEmptyChanges, readChanges } from './readChanges';

export const changeRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/changes',
    {
      schema: {
        operationId: 'getChanges',
        summary: 'Get what changed in the mailbox after a cursor',
        tags: ['Messages'],
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
    },
    async ({ session, query: { since, folders } }) =>
      since === undefined || since === session.currentCursor
        ? createEmptyChanges(session.currentCursor)
        : readChanges(context, session.mailboxId, { since, folders }),
  );
};
