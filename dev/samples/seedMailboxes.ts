import { difference } from 'es-toolkit';

import { addCertificate } from '../../server/src/certificates/certificates';
import {
  importMailboxes,
  type MailboxRecord,
} from '../../server/src/mailboxes/importMailboxes';
import type { DevBackend } from '../backend/devBackend';
import { CORRESPONDENTS } from './correspondents';

/** Creates the test logins and `directory`, all able to receive mail. */
export async function seedMailboxes(
  { context, keys, mailboxes }: DevBackend,
  directory: MailboxRecord[],
): Promise<void> {
  const records = [...CORRESPONDENTS, ...directory];
  await importMailboxes(context, records);

  const logins = Object.values(mailboxes);
  for (const { safeId, credentials } of logins) {
    await addCertificate(context, safeId, credentials.certificatePem);
  }
  const otherSafeIds = difference(
    records.map(record => record.safeId),
    logins.map(login => login.safeId),
  );
  await addCertificate(
    context,
    otherSafeIds,
    keys.sharedCredentials.certificatePem,
  );
}
