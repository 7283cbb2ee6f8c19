type Shards<Value> = readonly (ReadonlyMap<string, Value> | undefined)[];

const SHARD_DIGIT_COUNT = 3;
const NO_SHARDS = new Array<undefined>(16 ** SHARD_DIGIT_COUNT).fill(undefined);

/** Keys that do not end in hex digits share the first shard. */
function getShardIndex(key: string): number {
  return Number(`0x${key.slice(-SHARD_DIGIT_COUNT)}`) || 0;
}

/**
 * An immutable map with UUIDs as keys. An update copies only the shards that
 * it touches, where `new Map(map)` would copy every entry.
 */
export class ShardedMap<Value> {
  constructor(private readonly shards: Shards<Value> = NO_SHARDS) {}

  get(key: string): Value | undefined {
    return this.shards[getShardIndex(key)]?.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  /** Returns a new map. A null value in `changes` deletes its key. */
  applyChanges(changes: ReadonlyMap<string, Value | null>): ShardedMap<Value> {
    const shards = this.shards.slice();
    const copies = new Map<number, Map<string, Value>>();
    changes.forEach((value, key) => {
      const index = getShardIndex(key);
      const copy = copies.get(index) ?? new Map(shards[index]);
      copies.set(index, copy);
      shards[index] = copy;
      if (value === null) {
        copy.delete(key);
      } else {
        copy.set(key, value);
      }
    });
    return new ShardedMap(shards);
  }
}
