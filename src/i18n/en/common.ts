export const common = {
  appName: 'Siegelpost',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading',
  retry: 'Try again',
  notAvailableOffline: 'Not available offline',
  noSubject: '(No subject)',
  ownReference: 'Our reference',
  otherReference: 'Their reference',
  safeId: 'SAFE-ID',
  selectedCount: '{{count, number}} selected',
  kinds: {
    court: 'Court',
    lawyer: 'Lawyer',
    firm: 'Firm',
    notary: 'Notary',
    authority: 'Authority',
  },
  errors: {
    offline: 'This needs a connection. Try again when you are online.',
    server: 'The server is not available right now. Try again in a moment.',
    reauthentication_failed:
      'Siegelpost could not sign in to this mailbox. Try again, or replace the certificate in Settings.',
    certificate_expired:
      'The certificate has expired. Replace it in Settings to go online again.',
    certificate_revoked:
      'The certificate was revoked. Replace it in Settings to go online again.',
    disk_full:
      'This device’s storage is full, so this was not saved. Free up space and try again.',
    io: 'This could not be saved on the device. Try again.',
    unknown: 'That did not work. Try again.',
  },
  crash: {
    title: 'This screen stopped working',
    text: 'Your mail, saved drafts and waiting actions are still on this device.',
    recover: 'Back to start',
  },
};
