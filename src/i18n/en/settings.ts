export const settings = {
  title: 'Settings',
  version: 'Siegelpost {{version}}',
  security: 'Security',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  changePin: {
    title: 'Change PIN',
    current: 'Enter your current PIN',
    next: 'Choose a new PIN',
    done: 'PIN changed',
  },
  storage: {
    title: 'Storage',
    used: 'Saved for offline',
    clear: 'Clear cache',
    clearTitle: 'Clear the cache?',
    clearText:
      'This removes the saved messages and attachments of all mailboxes from this device. They load again when you are online. Mailboxes, drafts and waiting actions are kept.',
    clearOfflineWarning:
      'Mail cannot be loaded right now, so you will not be able to read it again straight away.',
    cleared: 'Cache cleared',
  },
  mailbox: {
    title: 'Mailbox',
    owner: 'Holder',
    addedAt: 'Added {{date}}',
    lastSyncAt: 'Last updated',
    certificate: 'Certificate',
    validUntil: 'Valid until',
    fingerprint: 'Fingerprint (SHA-256)',
    activate: 'Switch to this mailbox',
    remove: 'Remove mailbox',
    removeTitle: 'Remove this mailbox?',
    removeText:
      'The certificate, saved mail and drafts of {{name}} are deleted from this device. The mailbox and its mail stay on the server.',
    removed: 'Mailbox removed',
  },
};
