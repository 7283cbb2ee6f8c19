export const mailboxes = {
  title: 'Mailboxes',
  add: 'Add mailbox',
  active: 'Active',
  switcher: 'Switch mailbox. Active: {{name}}',
  switcherWithAttention:
    'Switch mailbox. Active: {{name}}. Another mailbox needs attention',
  nothingUnread: 'Nothing unread',
  notSent: '{{count}} not sent',
  replaceCertificate: 'Replace certificate',
  setUpAgain: 'Set up again',
  status: {
    valid: 'Valid until {{date}}',
    expiringToday: 'Certificate expires today',
    expiring_one: 'Certificate expires tomorrow',
    expiring_other: 'Certificate expires in {{count}} days',
    certificate_expired: 'Certificate expired',
    certificate_revoked: 'Certificate revoked',
    certificate_lost: 'Certificate missing on this device',
    reauthentication_failed: 'Could not sign in again',
  },
  advice: {
    expiring:
      'Replace it before {{date}} to keep receiving and sending mail here.',
    blocked:
      'Saved mail stays readable. Nothing is fetched or sent until you replace the certificate.',
    reauthentication:
      'Saved mail, drafts and waiting actions are kept. Nothing is fetched or sent until signing in works.',
  },
  lost: {
    title_one: 'A mailbox must be set up again',
    title_other: '{{count}} mailboxes must be set up again',
    text: 'This device lost the keys. The mail is safe on the server; drafts and unsent receipt answers cannot be recovered.',
  },
  unsent: {
    warning: 'Not sent yet, and will be lost: {{items}}.',
    answers_one: '{{count}} receipt answer',
    answers_other: '{{count}} receipt answers',
    messages_one: '{{count}} message without confirmed delivery',
    messages_other: '{{count}} messages without confirmed delivery',
    drafts_one: '{{count}} draft',
    drafts_other: '{{count}} drafts',
    changes_one: '{{count}} change to a message',
    changes_other: '{{count}} changes to messages',
  },
};
