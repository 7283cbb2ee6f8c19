import { noop, range } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { Services } from '../../device/services';
import type { Account, MailboxProfile } from '../../models/account';
import { deleteMailboxStorage } from '../mailbox/mailboxStorage';
import { PlainRecord } from '../settings/plainRecord';
import { sealBytes, unsealBytes } from '../vault/sealedBytes';
import { AccountSecrets } from './accountSecrets';
import type { Certificate } from './certificate';

const REGISTRY_KEY = 'accounts/v1/registry';
const DATA_KEY_LENGTH = 32;

interface RegistryEntry extends Pick<Account, 'id' | 'addedAt' | 'colorIndex'> {
  certificateRef: string;
  /** The `MailboxProfile`, sealed with the account's data key, in base64. */
  sealedProfile: string;
}

/** Ids under which data may be stored although no entry refers to them. */
interface Orphan {
  accountId?: string;
  certificateRef: string;
}

interface Registry {
  entries: RegistryEntry[];
  orphans: Orphan[];
}

interface AccountKey {
  accountId: string;
  dataKey: Uint8Array;
}

export interface StoredAccount {
  account: Account;
  dataKey: Uint8Array;
}

const EMPTY_REGISTRY: Registry = { entries: [], orphans: [] };

function createAccount(
  { id, addedAt, colorIndex }: RegistryEntry,
  profile: MailboxProfile,
): Account {
  return { ...profile, id, addedAt, colorIndex, isCertificateLost: false };
}

function findFreeColorIndex(entries: RegistryEntry[]): number {
  const usedIndexes = entries.map(entry => entry.colorIndex);
  const isFree = (index: number): boolean => !usedIndexes.includes(index);
  return range(entries.length).find(isFree) ?? entries.length;
}

/**
 * Keeps accounts consistent across the secure store, the key-value store and
 * the file system. One write of the registry commits each change. Ids are
 * listed as orphans before their data is written and until it is deleted, so
 * `deleteOrphans` undoes or completes a change that was interrupted.
 * Callers must not overlap two changes.
 */
export class AccountStore {
  private readonly record: PlainRecord<Registry>;
  private readonly secrets: AccountSecrets;
  private registry = EMPTY_REGISTRY;

  constructor(private readonly services: Services) {
    this.record = new PlainRecord(services.keyValueStore, REGISTRY_KEY);
    this.secrets = new AccountSecrets(services);
  }

  async load(): Promise<void> {
    this.registry = (await this.record.read()) ?? EMPTY_REGISTRY;
    await this.deleteOrphans();
  }

  getAccountIds(): string[] {
    return this.registry.entries.map(entry => entry.id);
  }

  /** Resolves with null if the secure store lost the account's data key. */
  async readAccount(accountId: string): Promise<StoredAccount | null> {
    const entry = this.getEntry(accountId);
    const dataKey = await this.secrets.readDataKey(accountId);
    if (!dataKey) {
      return null;
    }
    const profile = await this.unsealProfile(entry, dataKey);
    return { account: createAccount(entry, profile), dataKey };
  }

  /** Resolves with null if the secure store lost the certificate. */
  readCertificate(accountId: string): Promise<Certificate | null> {
    return this.secrets.readCertificate(
      this.getEntry(accountId).certificateRef,
    );
  }

  async addAccount(
    profile: MailboxProfile,
    certificate: Certificate,
    addedAt: string,
  ): Promise<StoredAccount> {
    const id = createUuid();
    const certificateRef = createUuid();
    const dataKey = this.services.cryptography.getRandomBytes(DATA_KEY_LENGTH);
    const { entries, orphans } = this.registry;
    const entry: RegistryEntry = {
      id,
      addedAt,
      colorIndex: findFreeColorIndex(entries),
      certificateRef,
      sealedProfile: await this.sealProfile(id, dataKey, profile),
    };
    await this.writeRegistry({
      entries,
      orphans: [...orphans, { accountId: id, certificateRef }],
    });
    await this.secrets.writeDataKey(id, dataKey);
    await this.secrets.writeCertificate(certificateRef, certificate);
    await this.writeRegistry({ entries: [...entries, entry], orphans });
    return { account: createAccount(entry, profile), dataKey };
  }

  async updateProfile(
    { accountId, dataKey }: AccountKey,
    profile: MailboxProfile,
  ): Promise<void> {
    const sealedProfile = await this.sealProfile(accountId, dataKey, profile);
    const { entries, orphans } = this.registry;
    await this.writeRegistry({
      entries: entries.map(entry =>
        entry.id === accountId ? { ...entry, sealedProfile } : entry,
      ),
      orphans,
    });
  }

  /** Leaves the previous certificate as an orphan. */
  async replaceCertificate(
    { accountId, dataKey }: AccountKey,
    profile: MailboxProfile,
    certificate: Certificate,
  ): Promise<void> {
    const certificateRef = createUuid();
    const { entries, orphans } = this.registry;
    const oldEntry = this.getEntry(accountId);
    const newEntry: RegistryEntry = {
      ...oldEntry,
      certificateRef,
      sealedProfile: await this.sealProfile(accountId, dataKey, profile),
    };
    await this.writeRegistry({
      entries,
      orphans: [...orphans, { certificateRef }],
    });
    await this.secrets.writeCertificate(certificateRef, certificate);
    await this.writeRegistry({
      entries: entries.map(entry => (entry === oldEntry ? newEntry : entry)),
      orphans: [...orphans, { certificateRef: oldEntry.certificateRef }],
    });
  }

  /** Leaves the account's keys, rows and files as an orphan. */
  removeAccount(accountId: string): Promise<void> {
    const { entries, orphans } = this.registry;
    const { certificateRef } = this.getEntry(accountId);
    return this.writeRegistry({
      entries: entries.filter(entry => entry.id !== accountId),
      orphans: [...orphans, { accountId, certificateRef }],
    });
  }

  /** Never rejects: an orphan that cannot be deleted waits for the next start. */
  async deleteOrphans(): Promise<void> {
    for (const orphan of this.registry.orphans) {
      await this.deleteOrphan(orphan).catch(noop);
    }
  }

  private async deleteOrphan(orphan: Orphan): Promise<void> {
    await this.secrets.deleteCertificate(orphan.certificateRef);
    if (orphan.accountId) {
      await this.secrets.deleteDataKey(orphan.accountId);
      await deleteMailboxStorage(this.services, orphan.accountId);
    }
    const { entries, orphans } = this.registry;
    await this.writeRegistry({
      entries,
      orphans: orphans.filter(other => other !== orphan),
    });
  }

  private getEntry(accountId: string): RegistryEntry {
    const entry = this.registry.entries.find(({ id }) => id === accountId);
    if (!entry) {
      throw new Error(`Account is not in the registry: accountId=${accountId}`);
    }
    return entry;
  }

  private async writeRegistry(registry: Registry): Promise<void> {
    await this.record.write(registry);
    this.registry = registry;
  }

  private async sealProfile(
    accountId: string,
    dataKey: Uint8Array,
    profile: MailboxProfile,
  ): Promise<string> {
    const { encoding } = this.services;
    const sealed = await sealBytes(this.services, {
      key: dataKey,
      context: `${REGISTRY_KEY}/${accountId}`,
      data: encoding.encodeUtf8(JSON.stringify(profile)),
    });
    return encoding.encodeBase64(sealed);
  }

  private async unsealProfile(
    { id, sealedProfile }: RegistryEntry,
    dataKey: Uint8Array,
  ): Promise<MailboxProfile> {
    const { encoding } = this.services;
    const json = await unsealBytes(this.services, {
      key: dataKey,
      context: `${REGISTRY_KEY}/${id}`,
      data: encoding.decodeBase64(sealedProfile),
    });
    return JSON.parse(encoding.decodeUtf8(json)) as MailboxProfile;
  }
}
