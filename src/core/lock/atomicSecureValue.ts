import { compact, maxBy } from 'es-toolkit';

import type { SecureStore } from '../../device/secureStore';

interface Slot<Value> {
  generation: number;
  value: Value;
}

/**
 * A JSON value in the secure store that survives an interrupted write. An iOS
 * write deletes the item before it adds it, so writes alternate between two
 * items and never touch the one that holds the current value.
 * Call `read` or `remove` before the first `write`, and do not overlap calls.
 */
export class AtomicSecureValue<Value> {
  private generation = 0;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly name: string,
  ) {}

  async read(): Promise<Value | null> {
    const slots = compact([await this.readSlot(0), await this.readSlot(1)]);
    const current = maxBy(slots, slot => slot.generation);
    this.generation = current?.generation ?? 0;
    return current?.value ?? null;
  }

  async write(value: Value): Promise<void> {
    const generation = this.generation + 1;
    const slot: Slot<Value> = { generation, value };
    await this.secureStore.set(
      this.getSlotName(generation),
      JSON.stringify(slot),
    );
    this.generation = generation;
  }

  /** Deletes the value that the last `write` superseded. */
  removePrevious(): Promise<void> {
    return this.secureStore.remove(this.getSlotName(this.generation + 1));
  }

  async remove(): Promise<void> {
    await this.secureStore.remove(this.getSlotName(0));
    await this.secureStore.remove(this.getSlotName(1));
  }

  private async readSlot(generation: number): Promise<Slot<Value> | null> {
    const json = await this.secureStore.get(this.getSlotName(generation));
    return json ? (JSON.parse(json) as Slot<Value>) : null;
  }

  private getSlotName(generation: number): string {
    return `${this.name}/${generation % 2}`;
  }
}
