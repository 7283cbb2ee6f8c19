/**
 * A restored database assigns its change numbers again. The random `nonce`
 * distinguishes a cursor of the lost history from a current one.
 */
export interface FeedPosition {
  change_number: number;
  nonce: string;
}

export function formatCursor(position: FeedPosition): string {
  return `${position.change_number}-${position.nonce}`;
}

export function parseCursor(cursor: string): FeedPosition | null {
  const [, changeNumber, nonce] = /^(\d{1,9})-([0-9a-f]+)$/.exec(cursor) ?? [];
  return nonce ? { change_number: Number(changeNumber), nonce } : null;
}
