import {
  MAX_UPLOAD_PART_BYTES,
  uploadQuerySchema,
  uploadStatusSchema,
} from '@siegelpost/contract';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import {
  describeBinaryResponse,
  idParamsSchema,
  noContentSchema,
  type RoutePlugin,
} from '../http/routePlugin';
import { sendAttachment } from './download';
import { continueUpload, expireUnsentUploads, startUpload } from './uploads';

const tags = ['Attachments'];
const MEDIA_TYPE = 'application/octet-stream';

/** Fastify passes null for a request without a body. */
const partSchema = z
  .custom<Buffer | null>()
  .meta({ type: 'string', format: 'binary' });

export const attachmentRoutes: RoutePlugin = async (app, { context }) => {
  // Parts are buffered whole, so a slow client holds no database connection.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    MEDIA_TYPE,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.post(
    '/attachments',
    {
      bodyLimit: MAX_UPLOAD_PART_BYTES,
      schema: {
        operationId: 'uploadPart',
        summary: 'Start an upload (size), or continue one (id and offset)',
        tags,
        consumes: [MEDIA_TYPE],
        querystring: uploadQuerySchema,
        body: partSchema,
        response: { 200: uploadStatusSchema },
      },
    },
    ({ session: { mailboxId }, query: { size, id, offset }, body }) => {
      const part = body ?? Buffer.alloc(0);
      if (id !== undefined && offset !== undefined) {
        return continueUpload(context, mailboxId, { id, offset }, part);
      }
      if (size !== undefined && id === undefined && offset === undefined) {
        return startUpload(context, mailboxId, size, part);
      }
      throw new ApiError(
        'malformed_request',
        'Expected either size, or id and offset',
      );
    },
  );

  app.delete(
    '/attachments',
    {
      schema: {
        operationId: 'deleteUnsentUploads',
        summary: 'Delete all unsent uploads of the mailbox',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async ({ session }, reply) => {
      await expireUnsentUploads(context, session.mailboxId);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/attachments/:id',
    {
      compress: false,
      schema: {
        operationId: 'downloadAttachment',
        summary: 'Download a file, or the bytes that the Range header names',
        tags,
        params: idParamsSchema,
        response: {
          200: describeBinaryResponse('The whole file', MEDIA_TYPE),
          206: describeBinaryResponse('The requested range', MEDIA_TYPE),
        },
      },
    },
    ({ session: { mailboxId }, params, headers }, reply) =>
      sendAttachment(
        context,
        { mailboxId, attachmentId: params.id, rangeHeader: headers.range },
        reply,
      ),
  );
};
