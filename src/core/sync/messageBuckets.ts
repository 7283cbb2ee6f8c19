import type { MessageSummary } from '@siegelpost/contract';
import { isEqual, partition, sortBy } from 'es-toolkit';

import { isOpenReceipt, type MessageChanges } from './messageIndex';

/** Fixed, so that the bytes written per change do not grow with the mailbox. */
const BUCKET_CAPACITY = 50;

/** Describes a stored bucket well enough to decide when to load it. */
export interface BucketInfo {
  id: number;
  newestSentAt: string;
  hasOpenReceipt: boolean;
}

/** The complete rows by bucket id; an empty list deletes the bucket. */
export type BucketContents = ReadonlyMap<number, readonly MessageSummary[]>;

function describeBucket(
  id: number,
  rows: readonly MessageSummary[],
): BucketInfo {
  return {
    id,
    newestSentAt: rows.reduce(
      (newest, { sentAt }) => (sentAt > newest ? sentAt : newest),
      '',
    ),
    hasOpenReceipt: rows.some(isOpenReceipt),
  };
}

/** Returns `manifest` itself if writing `contents` changes no entry. */
export function updateManifest(
  manifest: readonly BucketInfo[],
  contents: BucketContents,
): readonly BucketInfo[] {
  const [oldInfos, otherInfos] = partition(manifest, ({ id }) =>
    contents.has(id),
  );
  const newInfos = [...contents]
    .filter(([, rows]) => rows.length > 0)
    .map(([id, rows]) => describeBucket(id, rows));
  return isEqual(sortBy(oldInfos, ['id']), sortBy(newInfos, ['id']))
    ? manifest
    : [...otherInfos, ...newInfos];
}

/** Tracks which stored bucket holds which message. */
export class MessageBuckets {
  private readonly rowsByBucketId = new Map<
    number,
    readonly MessageSummary[]
  >();
  private readonly bucketIdByMessageId = new Map<string, number>();
  private lastBucketId = 0;

  getBucketId(messageId: string): number | undefined {
    return this.bucketIdByMessageId.get(messageId);
  }

  /** The buckets that `changes` rewrite. Call `setContents` once stored. */
  planChanges(changes: MessageChanges): BucketContents {
    const contents = new Map<number, readonly MessageSummary[]>();
    const getRows = (bucketId: number): readonly MessageSummary[] =>
      contents.get(bucketId) ?? this.rowsByBucketId.get(bucketId) ?? [];
    let openBucketId = this.lastBucketId;

    for (const [messageId, newRow] of changes) {
      const bucketId = this.getBucketId(messageId);
      if (bucketId !== undefined) {
        const otherRows = getRows(bucketId).filter(row => row.id !== messageId);
        contents.set(bucketId, newRow ? [...otherRows, newRow] : otherRows);
      } else if (newRow) {
        if (getRows(openBucketId).length >= BUCKET_CAPACITY) {
          openBucketId++;
        }
        contents.set(openBucketId, [...getRows(openBucketId), newRow]);
      }
    }
    return contents;
  }

  setContents(contents: BucketContents): void {
    for (const [bucketId, rows] of contents) {
      this.rowsByBucketId
        .get(bucketId)
        ?.forEach(row => this.bucketIdByMessageId.delete(row.id));
      rows.forEach(row => this.bucketIdByMessageId.set(row.id, bucketId));
      this.rowsByBucketId.set(bucketId, rows);
      this.lastBucketId = Math.max(this.lastBucketId, bucketId);
    }
  }
}
