export const receipts = {
  listTitle: 'Open receipts',
  railLabel: 'Receipts',
  toAnswer_one: '1 receipt to answer',
  toAnswer_other: '{{count}} receipts to answer',
  oldestArrivedToday: 'Oldest arrived today',
  oldestArrived_one: 'Oldest arrived yesterday',
  oldestArrived_other: 'Oldest arrived {{count}} days ago',
  status: {
    requested: 'Receipt requested',
    awaited: 'Awaiting receipt',
    confirmed: 'Confirmed',
    confirmedSending: 'Confirmed · sending',
    confirmedNotSent: 'Confirmed · not sent',
    rejected: 'Rejected',
    rejectedSending: 'Rejected · sending',
    rejectedNotSent: 'Rejected · not sent',
  },
  requestTitle: 'Receipt requested',
  requestText: 'The date that you confirm counts as the date of service.',
  receivedOn: 'Date of receipt: {{date}}',
  rejectedFor: 'Reason: {{reason}}',
  delivery: {
    delivered: '{{sender}} has your answer.',
    sending: 'Your answer is on its way to {{sender}}.',
    notSent: '{{sender}} does not have your answer yet.',
    unknown: 'It is not certain that {{sender}} has your answer.',
  },
  leavesWhen: {
    offline:
      'Your answer leaves only when Siegelpost is next open and connected.',
    server:
      'Your answer leaves only when Siegelpost is open and the server is available again.',
    authentication:
      'Your answer leaves only when Siegelpost can sign in to this mailbox again. Check the certificate in Settings.',
    disk_full: 'Your answer leaves only when this device has free space again.',
    storage:
      'Your answer leaves only when Siegelpost can save on this device again.',
  },
  parties: 'From {{mailbox}} to {{sender}}',
  arrived: 'arrived {{time}}',
  final: 'This answer is final.',
  confirm: {
    title: 'Confirm receipt',
    submit: 'Confirm as of {{date}}',
    documentsMissing_one:
      'This message has 1 document that is not on this device, so you cannot open it now.',
    documentsMissing_other:
      'This message has {{count}} documents that are not on this device, so you cannot open them now.',
  },
  day: {
    label: 'Date of receipt: when you took notice',
    change: 'Change',
    changeLabel: 'Change date of receipt',
    title: 'Date of receipt',
    text: 'The day on which you took notice of the documents. Deadlines run from this date.',
    arrival: 'Day of arrival',
    showEarlier: 'Show earlier days',
  },
  reject: {
    open: 'Reject',
    title: 'Reject receipt',
    submit: 'Reject receipt',
    groundsLabel: 'Official grounds',
    grounds: {
      notParty: 'The addressee is not party to the proceedings.',
      unclear: 'The content is unclear or incomplete.',
      certificate: 'The certificate check failed.',
    },
    reason: 'Reason (required)',
    placeholder: 'Choose a ground or write your own',
    tooLong_one: 'The reason is 1 character too long.',
    tooLong_other: 'The reason is {{count}} characters too long.',
  },
  errors: {
    not_pending:
      'This receipt is no longer open, so your answer was not saved. Close this sheet to see what now holds.',
    invalid_day: 'Choose a date from the day of arrival to today.',
    invalid_reason: 'Enter a reason of 1 to 500 characters.',
  },
};
