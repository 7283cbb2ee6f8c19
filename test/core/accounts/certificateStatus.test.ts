import { getCertificateStatus } from '../../../src/core/accounts/certificateStatus';
import type { Account } from '../../../src/models/account';

const ACCOUNT: Account = {
  id: 'account',
  mailboxSafeId: 'DE.BRAK.test',
  displayName: 'Dr. Anna Berger',
  ownerName: 'Dr. Anna Berger',
  // 10 April, 00:30 in Berlin; the clocks change on 29 March.
  certificateExpiry: '2026-04-09T22:30:00.000Z',
  certificateFingerprint: 'fingerprint',
  addedAt: '2026-01-01T00:00:00.000Z',
  colorIndex: 0,
  isCertificateLost: false,
};
const EARLY_TIME = Date.parse('2026-01-01T00:00:00Z');

test.each([
  ['2026-03-10T23:59:59+01:00', { kind: 'valid' }],
  ['2026-03-11T00:00:00+01:00', { kind: 'expiring', dayCount: 30 }],
  ['2026-04-09T23:59:59+02:00', { kind: 'expiring', dayCount: 1 }],
  ['2026-04-10T00:29:59+02:00', { kind: 'expiring', dayCount: 0 }],
  ['2026-04-10T00:30:00+02:00', { kind: 'certificate_expired' }],
])('at %s the status is %j', (time, expected) => {
  expect(getCertificateStatus(ACCOUNT, null, Date.parse(time))).toEqual(
    expected,
  );
});

test.each([
  'certificate_expired',
  'certificate_revoked',
  'reauthentication_failed',
] as const)('the backend’s %s outranks the stored date', failure => {
  expect(getCertificateStatus(ACCOUNT, failure, EARLY_TIME)).toEqual({
    kind: failure,
  });
});

test('a lost certificate outranks the failed login that it causes', () => {
  const account = { ...ACCOUNT, isCertificateLost: true };

  expect(
    getCertificateStatus(account, 'reauthentication_failed', EARLY_TIME),
  ).toEqual({
    kind: 'certificate_lost',
  });
});
