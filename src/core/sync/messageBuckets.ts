import type { MessageSummary } from '@siegelpost/contract';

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

/** The manifest after `contents` are written, newest bucket first. */
export function updateManifest(
  manifest: readonly BucketInfo[],
  contents: BucketContents,
): BucketInfo[] {
  const infoById = new Map(manifest.map(info => [info.id, info]));
  for (const [id, rows] of contents) {
    if (rows.length > 0) {
      infoById.set(id, describeBucket(id, rows));
    } else {
      infoById.delete(id);
    }
  }
  return [...infoById.values()].sort((a, b) => {
    if (a.newestSentAt === b.newestSentAt) {
      return a.id - b.id;
    }
    return a.newestSentAt > b.newestSentAt ? -1 : 1;
  });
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
