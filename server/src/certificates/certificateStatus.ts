import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import type { CertificateRow } from './certificates';

export type CertificateValidity = Pick<
  CertificateRow,
  'authority_key_id' | 'not_before' | 'not_after' | 'revoked_at'
>;

type CertificateStatus =
  'valid' | 'revoked' | 'expired' | 'not yet valid' | 'untrusted';

/** `isReachable` states the same rule in SQL. */
export function getCertificateStatus(
  context: ServerContext,
  certificate: CertificateValidity,
): CertificateStatus {
  const now = context.getCurrentTime();
  if (certificate.revoked_at) {
    return 'revoked';
  }
  if (now >= certificate.not_after) {
    return 'expired';
  }
  if (now < certificate.not_before) {
    return 'not yet valid';
  }
  const trustedKeyIds = context.authorities.getKeyIds(now);
  return trustedKeyIds.includes(certificate.authority_key_id)
    ? 'valid'
    : 'untrusted';
}

/** Reveals the status, so call it only for the holder of the private key. */
export function assertValidCertificate(
  context: ServerContext,
  certificate: CertificateValidity,
  fallbackCode: 'invalid_proof' | 'unauthorized',
): void {
  const status = getCertificateStatus(context, certificate);
  if (status === 'revoked' || status === 'expired') {
    throw new ApiError(`certificate_${status}`, `The certificate is ${status}`);
  }
  if (status !== 'valid') {
    throw new ApiError(fallbackCode, `The certificate is ${status}`);
  }
}
