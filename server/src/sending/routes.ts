import {
  MAX_ATTACHMENTS,
  MAX_RECIPIENTS,
  messageSchema,
  sendRequestSchema,
  settlementSchema,
} from '@siegelpost/contract';

import { ApiError } from '../http/apiError';
import { idParamsSchema, type RoutePlugin } from '../http/routePlugin';
import { settleSend } from './sendClaims';
import { sendMessage } from './sendMessage';

const tags = ['Sending'];

/** Holds the longest valid request, with every character JSON-escaped. */
const SEND_BODY_LIMIT_BYTES = 8 * 1024 * 1024;

const MAX_LENGTH_BY_FIELD = {
  recipients: MAX_RECIPIENTS,
  attachments: MAX_ATTACHMENTS,
};

/** zod validates every element before the length, which can take seconds. */
function assertArrayLengths(body: unknown): void {
  for (const [field, maxLength] of Object.entries(MAX_LENGTH_BY_FIELD)) {
    const value = (body as Record<string, unknown> | null)?.[field];
    if (Array.isArray(value) && value.length > maxLength) {
      throw new ApiError(
        'invalid_value',
        `${field}: Expected at most ${maxLength} items`,
        { field },
      );
    }
  }
}

export const sendRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/messages',
    {
      bodyLimit: SEND_BODY_LIMIT_BYTES,
      preValidation: async request => assertArrayLengths(request.body),
      schema: {
        operationId: 'sendMessage',
        summary: 'Deliver a message to all of its recipients, once per id',
        tags,
        body: sendRequestSchema,
        response: { 200: messageSchema },
      },
    },
    ({ session, body }) => sendMessage(context, session.mailboxId, body),
  );

  app.post(
    '/messages/:id/settle',
    {
      schema: {
        operationId: 'settleSend',
        summary: 'Report whether an id was sent, and void it if it was not',
        tags,
        params: idParamsSchema,
        response: { 200: settlementSchema },
      },
    },
    async ({ session: { mailboxId }, params }) => ({
      sent: await settleSend(context, { mailboxId, clientId: params.id }),
    }),
  );
};
