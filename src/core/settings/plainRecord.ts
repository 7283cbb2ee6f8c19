import type { KeyValueStore } from '../../device/keyValueStore';

/** One unencrypted JSON row. Its key carries the version of its format. */
export class PlainRecord<Value> {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
  ) {}

  /** Resolves with null only when the row is certainly absent. */
  async read(): Promise<Value | null> {
    const json = (await this.keyValueStore.getMany([this.key]))[this.key];
    return json ? (JSON.parse(json) as Value) : null;
  }

  write(value: Value): Promise<void> {
    return this.keyValueStore.setMany({ [this.key]: JSON.stringify(value) });
  }

  remove(): Promise<void> {
    return this.keyValueStore.removeMany([this.key]);
  }
}
