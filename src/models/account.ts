/** What the backend and the certificate say about a mailbox. Stored sealed. */
export interface MailboxProfile {
  mailboxSafeId: string;
  displayName: string;
  ownerName: string;
  certificateExpiry: string;
  /** Lower-case hex SHA-256 of the certificate's DER. */
  certificateFingerprint: string;
}

export interface Account extends MailboxProfile {
  id: string;
  addedAt: string;
  /** Unique among the accounts, and constant for the life of this one. */
  colorIndex: number;
  /** The secure store lost the certificate, but not the data key. */
  isCertificateLost: boolean;
}

/** `unavailable` can pass; `keys_lost` leaves nothing that can be decrypted. */
export type StartFailure = 'unavailable' | 'keys_lost';

export type AppPhase =
  'starting' | 'startFailed' | 'onboarding' | 'pinSetup' | 'mail';
