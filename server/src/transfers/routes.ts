import {
  MAX_TRANSFER_BYTES,
  transferContentSchema,
  transferRequestSchema,
  transferSchema,
} from '@siegelpost/contract';
import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';
import { consumeTransfer, createTransfer } from './transfers';

const tags = ['Transfers'];

export const transferRoutes: RoutePlugin = async (
  app,
  { context, rateLimits },
) => {
  const config = { rateLimit: { max: rateLimits.transfersPerMinute } };

  app.post(
    '/transfers',
    {
      config,
      bodyLimit: MAX_TRANSFER_BYTES,
      schema: {
        operationId: 'createTransfer',
        summary: 'Store an encrypted certificate file for 10 minutes',
        tags,
        body: transferRequestSchema,
        response: { 200: transferSchema },
      },
    },
    ({ body }) => createTransfer(context, body.safeId, body.ciphertext),
  );

  app.get(
    '/transfers/:id',
    {
      config,
      schema: {
        operationId: 'consumeTransfer',
        summary: 'Fetch an encrypted certificate file, once',
        tags,
        params: z.object({ id: z.string() }),
        response: { 200: transferContentSchema },
      },
    },
    async ({ params }) => ({
      ciphertext: await consumeTransfer(context, params.id),
    }),
  );
};
