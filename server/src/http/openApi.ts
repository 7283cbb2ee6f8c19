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
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

const schemaRegistry = z
  .registry<{ id: string }>()
  .add(attachmentSchema, { id: 'Attachment' })
  .add(directoryEntrySchema, { id: 'DirectoryEntry' })
  .add(errorBodySchema, { id: 'Error' })
  .add(folderSchema, { id: 'Folder' })
  .add(messageSchema, { id: 'Message' })
  .add(messageSummarySchema, { id: 'MessageSummary' });

const transformRoute = createJsonSchemaTransform({ schemaRegistry });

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
      return transformRoute({
        ...route,
        schema: { ...route.schema, response },
      });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
