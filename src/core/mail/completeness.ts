import type { MailState } from '../../models/mail';

/** Whether a message that is absent from `mail` is absent from the mailbox. */
export function isMailboxComplete(mail: MailState): boolean {
  return mail.folders.length > 0 && mail.incompleteFolderIds.length === 0;
}
