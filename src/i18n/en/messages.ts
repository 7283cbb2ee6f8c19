export const messages = {
  today: 'Today',
  yesterday: 'Yesterday',
  refresh: 'Refresh',
  incomplete:
    'Not all messages are on this device yet. The rest load with the next update.',
  filters: {
    label: 'Filter',
    all: 'All',
    unread: 'Unread',
    receiptRequested: 'Receipt requested',
  },
  search: {
    open: 'Search mailbox',
    title: 'Search all folders',
    field: 'Sender, subject or reference',
  },
  selection: {
    start: 'Select messages',
    all: 'Select all',
    none: 'Select none',
  },
  empty: {
    all: {
      title: 'No messages in this folder',
      text: 'Pull down to check for new mail.',
    },
    unread: {
      title: 'No unread messages',
      text: 'Choose “All” to see the whole folder.',
    },
    receiptRequested: {
      title: 'No open receipts in this folder',
      text: 'Choose “All” to see the whole folder.',
    },
    openReceipts: {
      title: 'No receipts to answer',
      text: 'New requests from every folder appear here.',
    },
    searchResults: {
      title: 'No messages found',
      text: 'Check the spelling or use fewer words. Message texts and attachments are not searched.',
    },
  },
  row: {
    unread: 'Unread',
    to: 'To {{names}}',
  },
  actions: {
    reply: 'Reply',
    forward: 'Forward',
    move: 'Move',
    trash: 'Trash',
    moveToTrash: 'Move to Trash',
    delete: 'Delete',
    read: 'Read',
    unread: 'Unread',
    markRead: 'Mark as read',
    markUnread: 'Mark as unread',
    report: 'Delivery report',
  },
  move: {
    title_one: 'Move message',
    title_other: 'Move {{count, number}} messages',
    filter: 'Find a folder',
    currentFolder: 'Current folder',
    noMatch: 'No folder has a name like this.',
    moreFolders_one: '1 more folder. Type its name to find it.',
    moreFolders_other:
      '{{count, number}} more folders. Type a name to find one.',
  },
  moved_one: 'Moved to {{folderName}}',
  moved_other: '{{count, number}} messages moved to {{folderName}}',
  undo: 'Undo',
  updating: 'Updating {{count, number}} messages…',
  deletion: {
    offline: 'Deleting permanently requires a connection',
    notInTrash:
      'Deleting stopped at a message that is not in Trash on the server.',
    title_one: 'Delete this message permanently?',
    title_other: 'Delete {{count, number}} messages permanently?',
    text_one:
      '“{{subject}}” is deleted from this mailbox with its attachments and delivery report. This cannot be undone.',
    text_other:
      'They are deleted from this mailbox with their attachments and delivery reports. This cannot be undone.',
    unanswered_one:
      'A sender is still waiting for your answer to a receipt. After deleting, you can no longer answer it.',
    unanswered_other:
      'Senders are still waiting for your answer to {{count, number}} receipts. After deleting, you can no longer answer them.',
    confirm: 'Delete permanently',
    busy: 'Deleting {{count, number}} messages…',
    done_one: 'Message deleted',
    done_other: '{{count, number}} messages deleted',
  },
  detail: {
    title: 'Message',
    moreActions: 'More actions',
    arrived: 'Arrived {{time}}',
    senderLabel: 'From {{senderName}}, {{arrival}}',
    sender: 'Sender',
    senderSafeId: 'Sender’s SAFE-ID',
    recipients: 'To',
    arrivalTime: 'Stored in this mailbox',
    noText: 'This message has no text.',
    offlineText:
      'The text and attachments load as soon as you are connected again.',
    loadFailed: 'This message could not be loaded',
    noSelectionTitle: 'No message selected',
    noSelectionText: 'Choose a message to read it here.',
    missingTitle: 'This message was deleted',
    missingText: 'It is no longer in this mailbox.',
  },
};
