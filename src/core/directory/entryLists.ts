import type { DirectoryEntry, DirectoryKind } from '@siegelpost/contract';

/** Of two entries with one SAFE-ID, the later is kept, at the earlier's index. */
export function indexBySafeId(
  entries: readonly DirectoryEntry[],
): Map<string, DirectoryEntry> {
  return new Map(entries.map(entry => [entry.safeId, entry]));
}

/** Updates `shown` in place and appends the rest, so that no row moves. */
export function mergeEntries(
  shown: readonly DirectoryEntry[],
  incoming: readonly DirectoryEntry[],
): DirectoryEntry[] {
  return [...indexBySafeId([...shown, ...incoming]).values()];
}

/** Without `kind`, every entry passes. */
export function hasKind(
  entry: DirectoryEntry,
  kind: DirectoryKind | undefined,
): boolean {
  return kind === undefined || entry.kind === kind;
}
