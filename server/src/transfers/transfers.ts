import type { Transfer } from '@siegelpost/contract';

import type { ServerContext } from '../context';
import { addDuration, MINUTE_MS } from '../durations';
import { generateSecret, hashSecret } from '../encryption/secrets';
import { ApiError } from '../http/apiError';
import { findMailbox } from '../mailboxes/findMailbox';

const TRANSFER_LIFETIME_MS = 10 * MINUTE_MS;

function getContentLabel(transferId: string): string {
  return `transfer/${transferId}`;
}

export async function createTransfer(
  context: ServerContext,
  safeId: string,
  ciphertext: string,
): Promise<Transfer> {
  const mailbox = await findMailbox(context, safeId);
  if (!mailbox) {
    throw new ApiError('invalid_value', 'No mailbox has this safeId', {
      field: 'safeId',
    });
  }
  const id = generateSecret();
  const expiresAt = addDuration(context.getCurrentTime(), TRANSFER_LIFETIME_MS);
  await context.db
    .insertInto('transfers')
    .values({
      id_hash: hashSecret(id),
      encrypted_content: context.cipher.encryptJson(
        getContentLabel(id),
        ciphertext,
      ),
      expires_at: expiresAt,
    })
    .execute();
  return { id, safeId: mailbox.safe_id, expiresAt: expiresAt.toISOString() };
}

/** Deletes the transfer and resolves with its ciphertext. */
export async function consumeTransfer(
  context: ServerContext,
  id: string,
): Promise<string> {
  const row = await context.db
    .deleteFrom('transfers')
    .where('id_hash', '=', hashSecret(id))
    .where('expires_at', '>', context.getCurrentTime())
    .returning('encrypted_content')
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('not_found', 'The transfer is unknown, expired or used');
  }
  return context.cipher.decryptJson(
    getContentLabel(id),
    row.encrypted_content,
  ) as string;
}
