import {
  confirmRequestSchema,
  messageSummarySchema,
  moveRequestSchema,
  readRequestSchema,
  rejectRequestSchema,
  uuidSchema,
} from '@siegelpost/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  idParamsSchema,
  noContentSchema,
  type RoutePlugin,
} from '../http/routePlugin';
import {
  createConfirmAction,
  createRejectAction,
} from './acknowledgmentActions';
import {
  createMoveAction,
  createReadAction,
  createTrashAction,
} from './copyActions';
import { deleteCopy } from './deleteCopy';
import { type MessageAction, runAction } from './runAction';

const tags = ['Message actions'];

const actionSchema = {
  tags,
  params: idParamsSchema,
  headers: z.looseObject({ 'idempotency-key': uuidSchema.optional() }),
  response: { 200: messageSummarySchema, 204: noContentSchema },
};

type ActionHttpRequest = Pick<FastifyRequest, 'session'> & {
  params: z.infer<typeof actionSchema.params>;
  headers: z.infer<typeof actionSchema.headers>;
};

export const actionRoutes: RoutePlugin = async (app, { context }) => {
  async function handleAction(
    { session, params, headers }: ActionHttpRequest,
    reply: FastifyReply,
    action: MessageAction,
  ): Promise<void> {
    const summary = await runAction(context, {
      mailboxId: session.mailboxId,
      copyId: params.id,
      idempotencyKey: headers['idempotency-key'],
      action,
    });
    await (summary ? reply.send(summary) : reply.status(204).send());
  }

  app.post(
    '/messages/:id/move',
    {
      schema: {
        ...actionSchema,
        operationId: 'moveMessage',
        summary: 'Move a message to a folder',
        body: moveRequestSchema,
      },
    },
    (request, reply) =>
      handleAction(request, reply, createMoveAction(request.body.folderId)),
  );

  app.post(
    '/messages/:id/trash',
    {
      schema: {
        ...actionSchema,
        operationId: 'trashMessage',
        summary: 'Move a message to Trash',
      },
    },
    (request, reply) => handleAction(request, reply, createTrashAction()),
  );

  app.post(
    '/messages/:id/read',
    {
      schema: {
        ...actionSchema,
        operationId: 'markMessageRead',
        summary: 'Mark a message as read or unread',
        body: readRequestSchema,
      },
    },
    (request, reply) =>
      handleAction(request, reply, createReadAction(request.body.read)),
  );

  app.post(
    '/messages/:id/ack/confirm',
    {
      schema: {
        ...actionSchema,
        operationId: 'confirmReceipt',
        summary: 'Confirm receipt, with its date',
        body: confirmRequestSchema,
      },
    },
    (request, reply) =>
      handleAction(
        request,
        reply,
        createConfirmAction(request.body.receivedOn),
      ),
  );

  app.post(
    '/messages/:id/ack/reject',
    {
      schema: {
        ...actionSchema,
        operationId: 'rejectReceipt',
        summary: 'Reject receipt, with a reason',
        body: rejectRequestSchema,
      },
    },
    (request, reply) =>
      handleAction(request, reply, createRejectAction(request.body.reason)),
  );

  app.delete(
    '/messages/:id',
    {
      schema: {
        operationId: 'deleteMessage',
        summary: 'Delete a message in Trash permanently',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ session: { mailboxId }, params }, reply) => {
      await deleteCopy(context, { mailboxId, copyId: params.id });
      return reply.status(204).send(null);
    },
  );
};
