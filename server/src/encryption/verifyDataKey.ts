import type { Database } from '../database/tables';
import { OperatorError } from '../operatorError';
import type { DataCipher } from './dataCipher';

const LABEL = 'data-key-check';

/** The first start binds the database to its key; later starts must match. */
export async function verifyDataKey(
  db: Database,
  cipher: DataCipher,
): Promise<void> {
  await db
    .insertInto('data_key_check')
    .values({ encrypted_value: cipher.encryptJson(LABEL, true) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom('data_key_check')
    .select('encrypted_value')
    .executeTakeFirstOrThrow();
  try {
    cipher.decryptJson(LABEL, row.encrypted_value);
  } catch {
    throw new OperatorError(
      'DATA_KEY is not the key that this database is encrypted with. Set the key that was used at its first start.',
    );
  }
}
