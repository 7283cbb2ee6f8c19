const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** A seeded generator (SplitMix32), so that sample data can be reproduced. */
export class Random {
  constructor(private state: number) {}

  /** At least 0 and less than 1. */
  nextFloat(): number {
    this.state = (this.state + GOLDEN_RATIO_INCREMENT) >>> 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / UINT32_RANGE;
  }

  /** At least 0 and less than `bound`. */
  nextInteger(bound: number): number {
    return Math.floor(this.nextFloat() * bound);
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(items.length)] as Item;
  }

  /** Prefers early items by Zipf's law; a higher `rankOffset` flattens it. */
  pickZipfItem<Item>(items: readonly Item[], rankOffset: number): Item {
    const growth = (1 + items.length / rankOffset) ** this.nextFloat();
    return items[Math.floor(rankOffset * (growth - 1))] as Item;
  }
}
