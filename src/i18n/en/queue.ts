export const queue = {
  title: 'Waiting actions',
  showingSavedMail: 'Showing saved mail',
  actionsWaiting_one: '1 action waiting',
  actionsWaiting_other: '{{count, number}} actions waiting',
  answersNotSent_one: '1 receipt answer not sent',
  answersNotSent_other: '{{count, number}} receipt answers not sent',
  answersAndMore_one: '{{answers}}, 1 more action',
  answersAndMore_other: '{{answers}}, {{count, number}} more actions',
  notLoaded: 'Your mail could not be loaded',
  failures: {
    offline: {
      title: 'Offline',
      text: 'New mail is fetched and waiting actions are sent when Siegelpost is next open and connected.',
    },
    server: {
      title: 'Server problem',
      text: 'A request to the server failed. Nothing is lost, and Siegelpost keeps trying while it is open.',
    },
    authentication: {
      title: 'Not signed in',
      text: 'Siegelpost cannot sign in to this mailbox. Saved mail and waiting actions are kept. Check the certificate in Settings.',
    },
    disk_full: {
      title: 'Storage full',
      text: 'New mail and actions cannot be saved. Free up space on this device and try again.',
    },
    storage: {
      title: 'Storage problem',
      text: 'New mail and actions cannot be saved. Try again, or restart the device.',
    },
  },
  sections: {
    answers: 'Receipt answers not sent',
    notices: 'Not carried out',
    others: 'Changes to the mailbox',
  },
  actions: {
    move: 'Move to {{folder}}',
    ackConfirm: 'Confirm receipt as of {{date}}',
  },
  lastAttemptFailed: 'Last attempt failed',
  retry: 'Retry',
  discard: 'Discard',
  discardNamed: 'Discard: {{action}}, {{subject}}',
  discardAnswer: {
    title: 'Discard this answer?',
    text: 'Siegelpost will stop trying to send your answer to “{{subject}}”.',
    mayHaveArrived:
      'It was already tried and may have arrived. If so, it stays final and shows again with the next update.',
    confirm: 'Discard answer',
    keep: 'Keep answer',
    tooLateTitle: 'This answer is no longer waiting',
    tooLateText:
      'It has reached the server in the meantime. The message shows the result.',
  },
  emptyTitle: 'Nothing is waiting',
  emptyText: 'Receipt answers and changes wait here until the server has them.',
  notices: {
    summary_one: '1 action was not carried out',
    summary_other: '{{count, number}} actions were not carried out',
    titles: {
      move: 'Message not moved',
      trash: 'Message not moved to Trash',
      markRead: 'Read status not changed',
      ackConfirm: 'Your confirmation was not accepted',
      ackReject: 'Your rejection was not accepted',
    },
    text: '“{{subject}}” from {{sender}}: {{outcome}}',
    messageDeleted: 'The message was deleted from the mailbox.',
    targetDeleted:
      'The target folder no longer exists. The message is in {{folder}}.',
    location: 'The message is in {{folder}}.',
    receipt: {
      none: 'No receipt is requested for this message.',
      pending: 'The receipt is still open. Answer it again.',
      confirmed: 'The receipt stands as confirmed as of {{date}}.',
      rejected: 'The receipt stands as rejected.',
    },
    corruptTitle: 'A waiting action was lost',
    corruptText:
      'It could not be read from this device. Check your open receipts and your latest changes.',
    openMessage: 'Open message',
    dismissAll: 'Dismiss all',
  },
};
