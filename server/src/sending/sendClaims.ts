import type { ServerContext } from '../context';

interface ClaimKey {
  mailboxId: number;
  clientId: string;
}

type ClaimResult =
  | { outcome: 'claimed'; messageId: string }
  | { outcome: 'alreadySent' | 'alreadyVoid' };

/**
 * The first send or settlement of a client id to commit decides it for ever.
 * A concurrent claim waits on the primary key until that transaction ends.
 */
export async function claimClientId(
  { db }: ServerContext,
  { mailboxId, clientId }: ClaimKey,
  purpose: 'send' | 'void',
): Promise<ClaimResult> {
  const claim = await db
    .insertInto('send_claims')
    .values({
      mailbox_id: mailboxId,
      client_id: clientId,
      is_void: purpose === 'void',
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('message_id')
    .executeTakeFirst();
  if (claim) {
    return { outcome: 'claimed', messageId: claim.message_id };
  }
  const existing = await db
    .selectFrom('send_claims')
    .select('is_void')
    .where('mailbox_id', '=', mailboxId)
    .where('client_id', '=', clientId)
    .executeTakeFirstOrThrow();
  return { outcome: existing.is_void ? 'alreadyVoid' : 'alreadySent' };
}

/** Resolves with whether it was sent. If not, it can never be sent. */
export async function settleSend(
  context: ServerContext,
  key: ClaimKey,
): Promise<boolean> {
  const { outcome } = await claimClientId(context, key, 'void');
  return outcome === 'alreadySent';
}
