import {
  MAX_ATTACHMENTS,
  MAX_TOTAL_BYTES,
  type SendLimits,
  type Session,
} from '@siegelpost/contract';
import { attemptAsync, noop } from 'es-toolkit';

import { CancelledError, waitUnlessCancelled } from '../state/cancellation';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import {
  ApiError,
  AuthenticationError,
  type AuthenticationFailure,
  hasErrorCode,
  isTransientError,
} from './errors';
import type { HttpClient } from './httpClient';
import { type CreateProof, createSession, deleteSession } from './publicApi';

export interface SessionState {
  failure: AuthenticationFailure | null;
  /** The stricter of the app's and the backend's limits. */
  limits: SendLimits;
  /** What the last login returned. */
  mailbox: Session['mailbox'] | null;
}

export const INITIAL_SESSION_STATE: SessionState = {
  failure: null,
  limits: { maxAttachments: MAX_ATTACHMENTS, maxTotalBytes: MAX_TOTAL_BYTES },
  mailbox: null,
};

const CERTIFICATE_FAILURES = [
  'certificate_expired',
  'certificate_revoked',
] as const;

function isTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && [401, 403].includes(error.status);
}

/** Holds one mailbox's token in memory and logs in again when it expires. */
export class MailboxSession extends SnapshotPublisher<SessionState> {
  private token: string | null = null;
  private pendingLogin: Promise<string> | null = null;
  private isClosed = false;

  constructor(
    private readonly http: HttpClient,
    private readonly safeId: string,
    private readonly createProof: CreateProof,
  ) {
    super(INITIAL_SESSION_STATE);
  }

  /**
   * Repeats `sendRequest` once with a new token after a 401, and after a 403,
   * because the refused certificate may have been replaced meanwhile.
   */
  async runAuthenticated<Result>(
    sendRequest: (token: string) => Promise<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    const token = await waitUnlessCancelled(this.getToken(), signal);
    try {
      return await sendRequest(token);
    } catch (error) {
      if (!isTokenRefusal(error)) {
        throw error;
      }
    }
    // Another call may already have replaced the refused token.
    if (this.token === token) {
      this.token = null;
    }
    const newToken = await waitUnlessCancelled(this.getToken(), signal);
    return sendRequest(newToken).catch((error: unknown) => {
      throw isTokenRefusal(error) ? this.recordFailure(error) : error;
    });
  }

  /** Also takes the session of an enrolment or of a replaced certificate. */
  adoptSession({ token, limits, mailbox }: Session): void {
    this.token = token;
    this.publish({
      failure: null,
      mailbox,
      limits: {
        maxAttachments: Math.min(limits.maxAttachments, MAX_ATTACHMENTS),
        maxTotalBytes: Math.min(limits.maxTotalBytes, MAX_TOTAL_BYTES),
      },
    });
  }

  close(): void {
    this.isClosed = true;
    if (this.token) {
      // Best effort: an unreachable backend expires the session by itself.
      deleteSession(this.http, this.token).catch(noop);
      this.token = null;
    }
  }

  private async getToken(): Promise<string> {
    if (this.isClosed) {
      throw new CancelledError();
    }
    const { failure } = this.getSnapshot();
    if (failure && failure !== 'reauthentication_failed') {
      throw new AuthenticationError(failure);
    }
    if (this.token) {
      return this.token;
    }
    this.pendingLogin ??= this.logIn().finally(() => {
      this.pendingLogin = null;
    });
    return this.pendingLogin;
  }

  private async logIn(): Promise<string> {
    const [error, session] = await attemptAsync(() =>
      createSession(this.http, this.safeId, this.createProof),
    );
    if (this.token) {
      // The session of a replaced certificate was adopted during this login.
      return this.token;
    }
    if (!session) {
      throw isTransientError(error) ? error : this.recordFailure(error);
    }
    this.adoptSession(session);
    if (this.isClosed) {
      this.close();
      throw new CancelledError();
    }
    return session.token;
  }

  private recordFailure(error: unknown): AuthenticationError {
    const failure =
      CERTIFICATE_FAILURES.find(code => hasErrorCode(error, code)) ??
      'reauthentication_failed';
    this.token = null;
    this.publish({ failure });
    return new AuthenticationError(failure);
  }
}
