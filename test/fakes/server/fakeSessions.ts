import { randomUUID } from 'node:crypto';

import type { Proof, Session } from '@siegelpost/contract';

import { MINUTE_MS } from '../../../src/constants/time';
import type { FakeClock } from '../device/fakeClock';
import type { RegisteredCertificate } from './fakeCertificates';
import type { FakeMailbox } from './fakeMailbox';
import { RouteError, type ServerRequest } from './httpMessages';

const SESSION_LIFETIME_MS = 30 * MINUTE_MS;

interface OpenSession {
  mailbox: FakeMailbox;
  certificate: RegisteredCertificate;
  expiresAt: number;
}

function getToken({ headers }: ServerRequest): string {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

export class FakeSessions {
  readonly byToken = new Map<string, OpenSession>();
  private readonly challenges = new Set<string>();

  constructor(private readonly clock: FakeClock) {}

  createChallenge(): string {
    const challenge = randomUUID();
    this.challenges.add(challenge);
    return challenge;
  }

  openSession(
    mailbox: FakeMailbox | undefined,
    proof: Proof,
  ): Omit<Session, 'limits'> {
    if (!this.challenges.delete(proof.challenge) || !mailbox) {
      throw new RouteError('invalid_proof');
    }
    const certificate = mailbox.certificates.verifyProof(proof);
    this.assertValidCertificate(certificate);
    const token = randomUUID();
    const expiresAt = this.clock.getTrueTime() + SESSION_LIFETIME_MS;
    this.byToken.set(token, { mailbox, certificate, expiresAt });
    const { safeId, name, ownerName = name } = mailbox.fixture;
    return {
      token,
      expiresAt: new Date(expiresAt).toISOString(),
      mailbox: {
        safeId,
        displayName: name,
        ownerName,
        certificateExpiry: new Date(certificate.expiresAt).toISOString(),
      },
    };
  }

  authenticateRequest(request: ServerRequest): FakeMailbox {
    const session = this.byToken.get(getToken(request));
    if (!session || session.expiresAt <= this.clock.getTrueTime()) {
      throw new RouteError('unauthorized');
    }
    this.assertValidCertificate(session.certificate);
    return session.mailbox;
  }

  closeSession(request: ServerRequest): void {
    this.byToken.delete(getToken(request));
  }

  private assertValidCertificate(certificate: RegisteredCertificate): void {
    if (certificate.isRevoked) {
      throw new RouteError('certificate_revoked');
    }
    if (certificate.expiresAt <= this.clock.getTrueTime()) {
      throw new RouteError('certificate_expired');
    }
  }
}
