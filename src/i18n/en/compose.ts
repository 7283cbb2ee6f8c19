export const compose = {
  titles: { new: 'New message', reply: 'Reply', forward: 'Forward' },
  from: 'From {{name}}',
  saved: 'Draft saved',
  notSaved: 'Not saved',
  attribution: 'On {{time}}, {{name}} wrote:',
  originalUnavailable:
    'This message is not on the device yet. Forwarding it requires a connection.',
  fields: {
    recipients: 'To',
    addRecipient: 'Add recipient',
    removeRecipient: 'Remove recipient {{name}}',
    subject: 'Subject',
    subjectPlaceholder: 'What is it about?',
    referencePlaceholder: 'None yet',
    body: 'Message',
    requestAck: 'Request receipt',
  },
  fieldErrors: {
    recipientRequired: 'Add at least one recipient',
    tooManyRecipients: 'At most {{limit}} recipients',
    recipientUnreachable: 'Remove {{name}} or choose another mailbox',
    subjectRequired: 'Enter a subject',
    tooLong: 'At most {{limit}} characters, now {{length}}',
  },
  files: {
    none: 'Attachments',
    sizeOfTotal: '{{size}} of {{total}}',
    forwarded: '{{size}} · forwarded',
    addFiles: 'Add files',
    addPhotos: 'Add photos',
    adding: 'Adding files…',
    more_one: 'and 1 more file',
    more_other: 'and {{count}} more files',
    preview: 'Preview',
    rename: 'Rename',
    remove: 'Remove',
    removeNamed: 'Remove file {{name}}',
    renameTitle: 'Rename file',
    name: 'File name',
    errors: {
      name_taken: 'Another file in this message has this name',
      too_many: 'At most {{maxCount}} attachments. Remove some files.',
      too_large: 'At most {{maxSize}} in total. Remove some files.',
      invalid_name: 'A file name needs 1 to {{maxLength}} characters',
    },
  },
  rejectedFiles: {
    title_one: '1 file was not attached',
    title_other: '{{count}} files were not attached',
    too_many: 'A message takes at most {{maxCount}} attachments',
    too_large: 'The message would be larger than {{maxSize}}',
    disk_full: 'This device’s storage is full',
    storage: 'The file could not be read',
  },
  conflicts: {
    title_one: 'This name is already in the draft',
    title_other: '{{count}} names are already in the draft',
    text: 'If you keep both, the new file gets a number.',
    staleSignature:
      'The signature file in the draft belongs to the earlier version. After replacing it, sign the document again.',
    replace: 'Replace',
    keepBoth: 'Keep both',
  },
  court: {
    characters:
      'Courts do not take spaces, brackets or other special characters in file names.',
    length: 'Courts take file names of at most {{limit}} characters.',
    duplicate: 'Courts do not take two files with the same name.',
    suggestion: 'Use <name>{{name}}</name>?',
    suggestions_one: 'Use <name>{{name}}</name> and repair 1 more name?',
    suggestions_other:
      'Use <name>{{name}}</name> and repair {{count}} more names?',
    repair_one: 'Rename',
    repair_other: 'Rename all',
    noAttachment:
      'No file is attached. Courts expect the filing itself as a PDF.',
    wrongFormat_one:
      '{{name}} is not a PDF. Courts take PDF, and TIFF only beside a PDF.',
    wrongFormat_other:
      '{{count}} files, such as {{name}}, are not PDFs. Courts take PDF, and TIFF only beside a PDF.',
    emptyFile_one: '{{name}} is empty.',
    emptyFile_other: '{{count}} files, such as {{name}}, are empty.',
  },
  review: {
    title: 'Check and send',
    from: 'From your mailbox {{name}}',
    reference: 'Their reference: {{reference}}',
    noFiles: 'No attachments',
    appealNote:
      'You are replying to {{name}}. An appeal usually goes to the higher court.',
    changeRecipient: 'Change recipient',
    offlineNote:
      'This device seems to be offline. If so, the message stays in Drafts and is not sent.',
    confirm: 'Send now',
  },
  send: {
    action: 'Send',
    cancel: 'Cancel sending',
    connecting: 'Connecting…',
    uploading: 'Uploading files…',
    posting: 'Delivering…',
    checkAgain: 'Check again',
    stillUnknown: 'Delivery could not be checked yet.',
    delivered: 'Message delivered',
  },
  status: {
    draft: 'Draft',
    sending: 'Sending…',
    unsent: 'Not sent',
    unknown: 'Delivery unknown',
    sent: 'Delivered',
  },
  unknownText:
    'The server did not answer, so the message may have arrived. Siegelpost finds out as soon as it has a connection. Until then it cannot be edited, discarded or sent again.',
  sendErrors: {
    offline: 'Sending requires a connection',
    cancelled: 'You cancelled sending.',
    interrupted: 'Siegelpost was closed before the message left.',
    voided: 'The message did not reach the server. It is safe to send again.',
    server_unavailable:
      'The server is not available right now. Send again in a moment.',
    reauthentication_failed: '$t(common.errors.reauthentication_failed)',
    certificate_expired: '$t(common.errors.certificate_expired)',
    certificate_revoked: '$t(common.errors.certificate_revoked)',
    mailbox_closed: 'Your mailbox has been closed and can no longer send.',
    too_large:
      'The attachments are over the server’s limit. Remove some files.',
    upload_quota_exceeded:
      'Other devices are uploading too much to this mailbox right now. Send again in a moment.',
    refused: 'The server did not accept the message. Check it and send again.',
    disk_full: 'This device’s storage is full. Free up space and send again.',
    storage: 'The message could not be saved on the device. Send again.',
    recipient_unreachable:
      '{{name}} cannot receive mail: the mailbox is closed or has no valid certificate. Nobody got this message.',
    upload_offline:
      'Sending requires a connection. The upload of {{name}} continues when you send again.',
    upload_failed: '{{name}} could not be uploaded. Send again.',
    file_corrupt:
      '{{name}} is damaged on this device. Remove it and attach it again.',
    forwarded_file_missing:
      '{{name}} is no longer available, because its message was deleted. Remove it to send the rest.',
  },
  unsentNote:
    'This message was not sent. It stays in Drafts and leaves only when you tap Send.',
  saveFailure: {
    title: 'This draft is not saved',
    retry: 'Save again',
    disk_full:
      'This device’s storage is full. Free up space before you close Siegelpost.',
    storage: 'Your latest changes would be lost if Siegelpost closed now.',
  },
  leave: {
    title: 'Keep this draft?',
    text: 'It stays in Drafts on this device.',
    unsentText: 'It has not been sent, and leaves only when you tap Send.',
    keep: 'Keep draft',
    discard: 'Discard draft',
    continue: 'Continue editing',
  },
  drafts: {
    emptyText: 'Drafts are saved as you type and stay on this device.',
    noRecipient: '(No recipient)',
    discardNamed: 'Discard draft {{subject}}',
    discardTitle: 'Discard this draft?',
    discardText: '“{{subject}}” has not been sent. This cannot be undone.',
    unsent_one: '1 message not sent',
    unsent_other: '{{count}} messages not sent',
    unknown_one: 'Delivery unknown for 1 message',
    unknown_other: 'Delivery unknown for {{count}} messages',
    sending_one: 'Sending 1 message…',
    sending_other: 'Sending {{count}} messages…',
    corrupt_one: '1 draft is damaged',
    corrupt_other: '{{count}} drafts are damaged',
  },
  corrupt: {
    draftTitle: 'A draft could not be read',
    draftText:
      'It was damaged on this device. If you had tapped Send, look in Sent before you write it again.',
    filesTitle: 'Attachments were lost',
    filesText:
      'The files of “{{subject}}” were damaged on this device. Attach them again.',
  },
  delivery: {
    stored_one: 'Stored in the recipient’s Siegelpost mailbox',
    stored_other: 'Stored in the recipients’ Siegelpost mailboxes',
    pending: 'Awaiting receipt',
    confirmed: 'Receipt confirmed',
    rejected: 'Receipt rejected',
    match_one: 'The file matches what you attached',
    matchBoth: 'Both files match what you attached',
    match_other: 'All {{count, number}} files match what you attached',
    mismatch:
      'The delivered files differ from what you attached. Open and check them.',
    unchecked:
      'This device has no record of the attached files. The report lists their checksums.',
    report: 'Delivery report (PDF)',
  },
  incoming: {
    title_one: 'Attach 1 file',
    title_other: 'Attach {{count}} files',
    failedTitle: 'No file arrived',
    failed_one: '{{name}} could not be read. Share it again.',
    failed_other:
      '{{count}} files, such as {{name}}, could not be read. Share them again.',
    mailbox: 'Send from',
    destination: 'Attach to',
    reply: 'Reply to {{name}}',
    drafts: 'Or to a draft',
  },
};
