import type { FastifyInstance } from 'fastify';

import {
  assertValidCertificate,
  type CertificateValidity,
} from '../certificates/certificateStatus';
import { type FeedPosition, formatCursor } from '../changes/cursor';
import type { ServerContext } from '../context';
import { hashSecret } from '../encryption/secrets';
import { ApiError } from '../http/apiError';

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

type SessionRow = CertificateValidity & FeedPosition & { mailbox_id: number };

/** Prepared: every request runs it, and planning takes most of its time. */
const SESSION_QUERY = {
  name: 'find_session',
  text: `
    select mailbox_id, change_number, nonce,
      authority_key_id, not_before, not_after, revoked_at
    from sessions
    join certificates on certificates.id = sessions.certificate_id
    join change_feeds using (mailbox_id)
    where token_hash = $1 and expires_at > $2`,
};

async function authenticateRequest(
  context: ServerContext,
  authorization: string = '',
): Promise<RequestSession> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Expected Authorization: Bearer TOKEN');
  }
  const tokenHash = hashSecret(token);
  const { rows } = await context.pool.query<SessionRow>({
    ...SESSION_QUERY,
    values: [tokenHash, context.getCurrentTime()],
  });
  const [row] = rows;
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
  app.decorateRequest('session');
  // preParsing runs after the rate limit and before the body is read.
  app.addHook('preParsing', async request => {
    const { authorization } = request.headers;
    request.session = await authenticateRequest(context, authorization);
  });
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
