import type { ReactNode } from 'react';

import { useActiveAccount } from '../hooks/useActiveAccount';
import { CertificateCallout } from './mailboxes/CertificateCallout';
import { LostMailboxesCallout } from './mailboxes/LostMailboxesCallout';

/** Warns of the active mailbox's certificate and of lost keys; else empty. */
export function CertificateBanner(): ReactNode {
  const account = useActiveAccount();
  return (
    <>
      <CertificateCallout account={account} />
      <LostMailboxesCallout />
    </>
  );
}
