import { sql } from 'kysely';
import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';

export const healthRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the database responds',
        tags: ['Health'],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' as const };
    },
  );
};
