import { type TransferCode, transferCodeSchema } from '@siegelpost/contract';
import { attempt } from 'es-toolkit';

/** Returns null for any text that is not a transfer code. */
export function parseTransferCode(text: string): TransferCode | null {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return transferCodeSchema.safeParse(json).data ?? null;
}
