import { chunk, noop, partition, range, sumBy } from 'es-toolkit';

import type { Services } from '../../device/services';
import { CancelledError } from '../state/cancellation';
import { SerialQueue } from '../state/serialQueue';
import { type CryptoServices, sealBytes, unsealBytes } from './sealedBytes';

const FORMAT_VERSION = 1;
const HEADER_PATTERN = new RegExp(`^${FORMAT_VERSION}:(\\d{1,3}):`);
/** Android cannot read back a row of about 2 MB. */
const MAX_PART_LENGTH = 900_000;
const PART_SEPARATOR = '#';
/** Marks a deleted row, so that one transaction can both write and delete. */
const TOMBSTONE = '';
const SIZE_BATCH_ROW_COUNT = 100;

export class CorruptRecordError extends Error {
  override readonly name = 'CorruptRecordError';

  constructor(key: string) {
    super(`Vault record cannot be decrypted: key=${key}`);
  }
}

/** JSON values by key; null deletes the record. */
export type VaultRecords = Record<string, object | null>;

type ReadResult<Value> = Value | CorruptRecordError | null;

type VaultServices = CryptoServices & Pick<Services, 'keyValueStore'>;

export function getVaultRowPrefix(accountId: string): string {
  return `mailbox/${accountId}/`;
}

function getPartRowKey(rowKey: string, partIndex: number): string {
  return partIndex === 0 ? rowKey : `${rowKey}${PART_SEPARATOR}${partIndex}`;
}

/**
 * One mailbox's sealed JSON records, of any size. Keys are stored in the clear,
 * so they must hold only ids. Operations take effect in call order.
 */
export class Vault {
  private readonly queue = new SerialQueue();
  private readonly rowPrefix: string;
  private rowKeys: Set<string> | null = null;
  private isClosed = false;

  constructor(
    private readonly services: VaultServices,
    accountId: string,
    private readonly dataKey: Uint8Array,
  ) {
    this.rowPrefix = getVaultRowPrefix(accountId);
  }

  /** Resolves with null if absent; rejects with `CorruptRecordError`. */
  async read<Value extends object>(key: string): Promise<Value | null> {
    const [record = null] = await this.readMany<Value>([key]);
    if (record instanceof CorruptRecordError) {
      throw record;
    }
    return record;
  }

  /** In the order of `keys`. An error stands in for each corrupt record. */
  readMany<Value extends object>(
    keys: readonly string[],
  ): Promise<ReadResult<Value>[]> {
    return this.queue.run(async () => {
      const firstRows = await this.services.keyValueStore.getMany(
        keys.map(key => this.rowPrefix + key),
      );
      const records: ReadResult<Value>[] = [];
      for (const key of keys) {
        const firstRow = firstRows[this.rowPrefix + key];
        records.push(
          firstRow ? await this.unsealRecord<Value>(key, firstRow) : null,
        );
      }
      return records;
    });
  }

  /** Writes and deletes all records in one transaction. */
  write(records: VaultRecords): Promise<void> {
    return this.queue.run(async () => {
      if (this.isClosed) {
        throw new CancelledError();
      }
      const rowKeys = await this.loadRowKeys();
      const rows: Record<string, string> = {};
      for (const [key, value] of Object.entries(records)) {
        const rowKey = this.rowPrefix + key;
        for (let i = 0; rowKeys.has(getPartRowKey(rowKey, i)); i++) {
          rows[getPartRowKey(rowKey, i)] = TOMBSTONE;
        }
        const parts = value ? await this.sealParts(rowKey, value) : [];
        parts.forEach((part, i) => (rows[getPartRowKey(rowKey, i)] = part));
      }
      await this.writeRows(rows, rowKeys);
    });
  }

  /** Can include a deleted key, for which `read` resolves with null. */
  listKeys(keyPrefix: string): Promise<string[]> {
    return this.queue.run(async () =>
      (await this.listRowKeys(keyPrefix))
        .filter(rowKey => !rowKey.includes(PART_SEPARATOR))
        .map(rowKey => rowKey.slice(this.rowPrefix.length)),
    );
  }

  /** The records that delete every key under `keyPrefix` when written. */
  async listDeletions(keyPrefix: string): Promise<VaultRecords> {
    const keys = await this.listKeys(keyPrefix);
    return Object.fromEntries(keys.map(key => [key, null]));
  }

  /** Deletes each record `keyPrefix + id` for which `isRetained(id)` is false. */
  async retainRecords(
    keyPrefix: string,
    isRetained: (id: string) => boolean,
  ): Promise<void> {
    const obsoleteKeys = (await this.listKeys(keyPrefix)).filter(
      key => !isRetained(key.slice(keyPrefix.length)),
    );
    await this.write(Object.fromEntries(obsoleteKeys.map(key => [key, null])));
  }

  async getSizeBytes(keyPrefix: string): Promise<number> {
    const rowKeys = await this.queue.run(() => this.listRowKeys(keyPrefix));
    let sizeBytes = 0;
    for (const batch of chunk(rowKeys, SIZE_BATCH_ROW_COUNT)) {
      const rows = await this.services.keyValueStore.getMany(batch);
      sizeBytes += sumBy(Object.values(rows), row => row?.length ?? 0);
    }
    return sizeBytes;
  }

  /** Finishes earlier writes and refuses later ones. */
  close(): Promise<void> {
    return this.queue.run(() => {
      this.isClosed = true;
      return Promise.resolve();
    });
  }

  private async loadRowKeys(): Promise<Set<string>> {
    this.rowKeys ??= new Set(
      (await this.services.keyValueStore.getAllKeys()).filter(rowKey =>
        rowKey.startsWith(this.rowPrefix),
      ),
    );
    return this.rowKeys;
  }

  private async listRowKeys(keyPrefix: string): Promise<string[]> {
    return [...(await this.loadRowKeys())].filter(rowKey =>
      rowKey.startsWith(keyPrefix, this.rowPrefix.length),
    );
  }

  private async unsealRecord<Value>(
    key: string,
    firstRow: string,
  ): Promise<Value | CorruptRecordError> {
    const { encoding } = this.services;
    const rowKey = this.rowPrefix + key;
    const base64 = await this.readParts(rowKey, firstRow);
    if (base64 === null) {
      return new CorruptRecordError(key);
    }
    try {
      const json = await unsealBytes(this.services, {
        key: this.dataKey,
        context: rowKey,
        data: encoding.decodeBase64(base64),
      });
      return JSON.parse(encoding.decodeUtf8(json)) as Value;
    } catch {
      return new CorruptRecordError(key);
    }
  }

  /** Resolves with null if `firstRow` has no valid header. */
  private async readParts(
    rowKey: string,
    firstRow: string,
  ): Promise<string | null> {
    const { keyValueStore } = this.services;
    const header = HEADER_PATTERN.exec(firstRow);
    if (!header) {
      return null;
    }
    const firstPart = firstRow.slice(header[0].length);
    const otherKeys = range(1, Number(header[1])).map(partIndex =>
      getPartRowKey(rowKey, partIndex),
    );
    if (otherKeys.length === 0) {
      return firstPart;
    }
    const otherRows = await keyValueStore.getMany(otherKeys);
    return firstPart + otherKeys.map(otherKey => otherRows[otherKey]).join('');
  }

  private async sealParts(rowKey: string, value: object): Promise<string[]> {
    const { encoding } = this.services;
    const base64 = encoding.encodeBase64(
      await sealBytes(this.services, {
        key: this.dataKey,
        context: rowKey,
        data: encoding.encodeUtf8(JSON.stringify(value)),
      }),
    );
    const offsets = range(0, base64.length, MAX_PART_LENGTH);
    const header = `${FORMAT_VERSION}:${offsets.length}:`;
    return offsets.map(
      offset =>
        (offset === 0 ? header : '') +
        base64.slice(offset, offset + MAX_PART_LENGTH),
    );
  }

  private async writeRows(
    rows: Record<string, string>,
    rowKeys: Set<string>,
  ): Promise<void> {
    const { keyValueStore } = this.services;
    const [deletedKeys, storedKeys] = partition(
      Object.keys(rows),
      key => rows[key] === TOMBSTONE,
    );
    if (storedKeys.length > 0) {
      await keyValueStore.setMany(rows);
    }
    if (deletedKeys.length > 0) {
      // After `setMany` the transaction is committed: tombstones read as absent.
      // Without it nothing is written, so deleting works on a full disk.
      const removal = keyValueStore.removeMany(deletedKeys);
      await (storedKeys.length > 0 ? removal.catch(noop) : removal);
    }
    storedKeys.forEach(key => rowKeys.add(key));
    deletedKeys.forEach(key => rowKeys.delete(key));
  }
}
