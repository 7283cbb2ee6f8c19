import { getLegalDay } from '@siegelpost/contract';

import { DAY_MS } from '../../constants/time';
import type { Account } from '../../models/account';
import type { AuthenticationFailure } from '../api/errors';

const EXPIRY_WARNING_DAY_COUNT = 30;

export type CertificateStatus =
  | { kind: 'valid' | 'certificate_lost' | AuthenticationFailure }
  /** `dayCount` counts calendar days in Berlin; 0 means later today. */
  | { kind: 'expiring'; dayCount: number };

/** The most severe status of an account's certificate at `time`. */
export function getCertificateStatus(
  { certificateExpiry, isCertificateLost }: Account,
  failure: AuthenticationFailure | null,
  time: number,
): CertificateStatus {
  if (isCertificateLost) {
    return { kind: 'certificate_lost' };
  }
  if (
    failure !== 'certificate_revoked' &&
    Date.parse(certificateExpiry) <= time
  ) {
    return { kind: 'certificate_expired' };
  }
  if (failure) {
    return { kind: failure };
  }
  const expiryDay = Date.parse(getLegalDay(certificateExpiry));
  const dayCount = (expiryDay - Date.parse(getLegalDay(time))) / DAY_MS;
  return dayCount <= EXPIRY_WARNING_DAY_COUNT
    ? { kind: 'expiring', dayCount }
    : { kind: 'valid' };
}
