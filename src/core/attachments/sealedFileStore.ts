import { sumBy } from 'es-toolkit';

import { getMailboxDirectory } from '../mailbox/mailboxStorage';
import { CorruptFileError } from './errors';
import { FileKeys } from './fileKeys';
import {
  type FileServices,
  getChunkCount,
  readFileIfPresent,
  SealedFile,
  type SealedFileInfo,
} from './sealedFile';

const KEY_ENTRY_NAME = 'key';
const FILE_KEY_LENGTH = 32;

interface StoreContext {
  services: FileServices;
  accountId: string;
  dataKey: Uint8Array;
}

/** One mailbox's sealed files: a directory each, with the wrapped key and the chunks. */
export class SealedFileStore {
  private readonly services: FileServices;
  private readonly rootDirectory: string;
  private readonly fileKeys: FileKeys;

  constructor({ services, accountId, dataKey }: StoreContext) {
    this.services = services;
    this.rootDirectory = `${getMailboxDirectory(services.files, accountId)}/files`;
    this.fileKeys = new FileKeys(services, dataKey);
  }

  async createFile(info: SealedFileInfo): Promise<SealedFile> {
    const { cryptography, encoding, files } = this.services;
    const directory = this.getDirectory(info.fileId);
    const key = cryptography.getRandomBytes(FILE_KEY_LENGTH);
    await files.createDirectory(directory);
    await files.writeFile(
      `${directory}/${KEY_ENTRY_NAME}`,
      encoding.encodeUtf8(this.fileKeys.wrapKey(info.fileId, key)),
    );
    return new SealedFile(this.services, directory, info, key);
  }

  /** Rejects with `CorruptFileError` if the key is absent or not authentic. */
  async openFile(info: SealedFileInfo): Promise<SealedFile> {
    const { encoding, files } = this.services;
    const directory = this.getDirectory(info.fileId);
    const wrappedKey = await readFileIfPresent(
      files,
      `${directory}/${KEY_ENTRY_NAME}`,
    );
    const key =
      wrappedKey &&
      this.fileKeys.unwrapKey(info.fileId, encoding.decodeUtf8(wrappedKey));
    if (!key) {
      throw new CorruptFileError(info.fileId, KEY_ENTRY_NAME);
    }
    return new SealedFile(this.services, directory, info, key);
  }

  /** Checks that the key and all chunks exist, without decrypting them. */
  async hasAllEntries({ fileId, sizeBytes }: SealedFileInfo): Promise<boolean> {
    const { files } = this.services;
    const entries = await files.listDirectory(this.getDirectory(fileId));
    return entries.length === getChunkCount(sizeBytes) + 1;
  }

  async getStoredBytes(fileId: string): Promise<number> {
    const { files } = this.services;
    const entries = await files.listDirectory(this.getDirectory(fileId));
    return sumBy(entries, entry => entry.sizeBytes);
  }

  async listFileIds(): Promise<string[]> {
    const entries = await this.services.files.listDirectory(this.rootDirectory);
    return entries.map(entry => entry.name);
  }

  removeFile(fileId: string): Promise<void> {
    return this.services.files.remove(this.getDirectory(fileId));
  }

  private getDirectory(fileId: string): string {
    return `${this.rootDirectory}/${fileId}`;
  }
}
