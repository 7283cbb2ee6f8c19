import type { FastifyInstance } from 'fastify';

import { assertValidCertificate } from '../certificates/certificateStatus';
import { formatCursor } from '../changes/cursor';
import type { ServerContext } from '../context';
import { hashSecret } from '../encryption/secrets';
import { ApiError } from '../http/apiError';
import { SessionLoader } from './sessionLoader';

interface RequestSession {
  mailboxId: number;
  tokenHash: Buffer;
  /** Read with the session, so that a refresh without changes is one query. */
  currentCursor: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    session: RequestSession;
  }
}

async function authenticateRequest(
  context: ServerContext,
  loader: SessionLoader,
  authorization: string = '',
): Promise<RequestSession> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Expected Authorization: Bearer TOKEN');
  }
  const tokenHash = hashSecret(token);
  const row = await loader.findSession(tokenHash);
  if (!row) {
    throw new ApiError('unauthorized', 'The session is unknown or expired');
  }
  assertValidCertificate(context, row, 'unauthorized');
  return {
    mailboxId: row.mailbox_id,
    tokenHash,
    currentCursor: formatCursor(row),
  };
}

/** Protects every route that is later registered on `app` or its children. */
export function requireSession(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const loader = new SessionLoader(context);
  app.decorateRequest('session');
  // preParsing runs after the rate limit and before the body is read.
  app.addHook('preParsing', async request => {
    const { authorization } = request.headers;
    request.session = await authenticateRequest(context, loader, authorization);
  });
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
