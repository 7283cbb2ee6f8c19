import swagger from '@fastify/swagger';
import {
  attachmentSchema,
  directoryEntrySchema,
  errorBodySchema,
  folderSchema,
  messageSchema,
  messageSummarySchema,
} from '@siegelpost/contract';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

// These become named components of the document.
z.globalRegistry
  .add(attachmentSchema, { id: 'Attachment' })
  .add(directoryEntrySchema, { id: 'DirectoryEntry' })
  .add(errorBodySchema, { id: 'Error' })
  .add(folderSchema, { id: 'Folder' })
  .add(messageSchema, { id: 'Message' })
  .add(messageSummarySchema, { id: 'MessageSummary' });

/** Collects the routes' schemas for `app.swagger()`. It serves nothing. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Siegelpost API', version: '1.0.0' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route => {
      const response = {
        ...(route.schema?.response as object | undefined),
        default: errorBodySchema,
      };
      return jsonSchemaTransform({
        ...route,
        schema: { ...route.schema, response },
      });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
