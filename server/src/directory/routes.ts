import { createHash } from 'node:crypto';

import {
  directoryEntrySchema,
  directoryLookupSchema,
  directoryQuerySchema,
} from '@siegelpost/contract';

import { noContentSchema, type RoutePlugin } from '../http/routePlugin';
import { findEntriesBySafeId, listCourts } from './readEntries';
import { searchDirectory } from './searchDirectory';

const tags = ['Directory'];
const entryListSchema = directoryEntrySchema.array();

/** From the content, because `reachable` changes with time alone. */
function computeEtag(content: object): string {
  const hash = createHash('sha256').update(JSON.stringify(content));
  return `"${hash.digest('base64url')}"`;
}

export const directoryRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/directory',
    {
      schema: {
        operationId: 'searchDirectory',
        summary: 'Search by name, firm, city, postcode or SAFE-ID, best first',
        tags,
        querystring: directoryQuerySchema,
        response: { 200: entryListSchema },
      },
    },
    request => searchDirectory(context, request.query),
  );

  app.get(
    '/directory/courts',
    {
      schema: {
        operationId: 'listCourts',
        summary: 'List every court; 304 if If-None-Match has the current ETag',
        tags,
        response: { 200: entryListSchema, 304: noContentSchema.optional() },
      },
    },
    async (request, reply) => {
      const courts = await listCourts(context);
      const etag = computeEtag(courts);
      reply.header('etag', etag);
      // The header may hold a list, and a compressing proxy prepends "W/".
      return request.headers['if-none-match']?.includes(etag)
        ? reply.code(304).send(undefined)
        : courts;
    },
  );

  app.get(
    '/directory/entries',
    {
      schema: {
        operationId: 'getDirectoryEntries',
        summary:
          'Read entries by SAFE-ID; closed and unknown ones are left out',
        tags,
        querystring: directoryLookupSchema,
        response: { 200: entryListSchema },
      },
    },
    request => findEntriesBySafeId(context, request.query.safeIds.split(',')),
  );
};
