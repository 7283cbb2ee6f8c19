import { setImmediate } from 'node:timers/promises';

import type { CertificateValidity } from '../certificates/certificateStatus';
import type { FeedPosition } from '../changes/cursor';
import type { ServerContext } from '../context';

interface SessionRow extends CertificateValidity, FeedPosition {
  token_hash: Buffer;
  mailbox_id: number;
}

interface Batch {
  tokenHashes: Buffer[];
  rowByHexHash: Promise<Map<string, SessionRow>>;
}

/** The name makes it a prepared statement. */
const SESSIONS_QUERY = {
  name: 'find_sessions',
  text: `
    select token_hash, mailbox_id, change_number, nonce,
      authority_key_id, not_before, not_after, revoked_at
    from sessions
    join certificates on certificates.id = sessions.certificate_id
    join change_feeds using (mailbox_id)
    where token_hash = any($1) and expires_at > $2`,
};

/**
 * Reads the sessions of all requests of one event loop iteration in one query.
 * Nothing is cached: a query starts after its requests arrived, so it sees
 * every earlier revocation and change.
 */
export class SessionLoader {
  private openBatch: Batch | null = null;

  constructor(private readonly context: ServerContext) {}

  /** Resolves with undefined if the session is unknown or expired. */
  async findSession(tokenHash: Buffer): Promise<SessionRow | undefined> {
    this.openBatch ??= this.createBatch();
    const { tokenHashes, rowByHexHash } = this.openBatch;
    tokenHashes.push(tokenHash);
    return (await rowByHexHash).get(tokenHash.toString('hex'));
  }

  private createBatch(): Batch {
    const tokenHashes: Buffer[] = [];
    const rowByHexHash = setImmediate().then(() => {
      this.openBatch = null;
      return this.querySessions(tokenHashes);
    });
    return { tokenHashes, rowByHexHash };
  }

  private async querySessions(tokenHashes: Buffer[]): Batch['rowByHexHash'] {
    const { rows } = await this.context.pool.query<SessionRow>({
      ...SESSIONS_QUERY,
      values: [tokenHashes, this.context.getCurrentTime()],
    });
    return new Map(rows.map(row => [row.token_hash.toString('hex'), row]));
  }
}
