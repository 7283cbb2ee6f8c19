import { uuidSchema } from '@siegelpost/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { RateLimits } from './rateLimits';

export type RoutePlugin = FastifyPluginAsyncZod<{
  context: ServerContext;
  rateLimits: RateLimits;
}>;

export const idParamsSchema = z.object({ id: uuidSchema });

export const noContentSchema = z.null().describe('No content');

/** Documents a response that is not JSON. */
export function describeBinaryResponse(
  description: string,
  mediaType: string,
): object {
  const schema = z.string().meta({ format: 'binary' });
  return { description, content: { [mediaType]: { schema } } };
}
