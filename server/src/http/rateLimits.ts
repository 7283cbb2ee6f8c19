import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../durations';
import { ApiError } from './apiError';

/** Each applies to one client address in one server process. */
export interface RateLimits {
  /** Shared by all routes without a limit of their own. */
  requestsPerMinute: number;
  /** Challenges and proofs are counted separately. */
  loginsPerMinute: number;
  /** Created and fetched transfers are counted separately. */
  transfersPerMinute: number;
}

/** Sized for an office of 50 behind one address, each with 1,000 requests. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinute: 60_000,
  loginsPerMinute: 600,
  transfersPerMinute: 120,
};

const TRACKED_ADDRESS_COUNT = 50_000;

export async function registerRateLimits(
  app: FastifyInstance,
  { requestsPerMinute }: RateLimits,
): Promise<void> {
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: TRACKED_ADDRESS_COUNT,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError(
        'rate_limited',
        `More than ${max} requests per minute from this address; retry in ${after}`,
      ),
  });
}
