import {
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
} from '@siegelpost/contract';

import {
  describeBinaryResponse,
  idParamsSchema,
  type RoutePlugin,
} from '../http/routePlugin';
import { getMailbox } from '../mailboxes/findMailbox';
import { renderReport } from '../report/renderReport';
import { getMessage, listMessages } from './readMessages';

const tags = ['Messages'];

export const messageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/messages',
    {
      schema: {
        operationId: 'listMessages',
        summary: "List a folder's messages, newest first",
        tags,
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ session, query }) => listMessages(context, session.mailboxId, query),
  );

  app.get(
    '/messages/:id',
    {
      schema: {
        operationId: 'getMessage',
        summary: 'Get a message with its body and attachments',
        tags,
        params: idParamsSchema,
        response: { 200: messageSchema },
      },
    },
    ({ session, params }) => getMessage(context, session.mailboxId, params.id),
  );

  app.get(
    '/messages/:id/report',
    {
      schema: {
        operationId: 'getDeliveryReport',
        summary: 'Get the delivery report, in the language of Accept-Language',
        tags,
        params: idParamsSchema,
        response: {
          200: describeBinaryResponse('The report', 'application/pdf'),
        },
      },
    },
    async ({ session, params, headers }, reply) => {
      const message = await getMessage(context, session.mailboxId, params.id);
      const mailbox = await getMailbox(context, session.mailboxId);
      const pdf = await renderReport({
        message,
        mailbox: { safeId: mailbox.safe_id, displayName: mailbox.name },
        createdAt: context.getCurrentTime(),
        acceptLanguage: headers['accept-language'],
      });
      return reply.type('application/pdf').send(pdf);
    },
  );
};
