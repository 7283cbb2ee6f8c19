import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { HOUR_MS } from '../../constants/time';
import type { PlainFile } from '../../device/files';
import type { Services } from '../../device/services';
import type { IncomingBatch } from '../../models/attachments';
import { SerialQueue } from '../state/serialQueue';
import { SystemCopies } from './systemCopies';

const MAX_COPY_AGE_MS = HOUR_MS;
const PURPOSES = ['preview', 'share'] as const;

export type CopyPurpose = (typeof PURPOSES)[number];

type PlainCopyServices = Pick<
  Services,
  'clock' | 'files' | 'pickers' | 'shareTarget' | 'sharing'
>;

/**
 * The one owner of unencrypted files: those that the app decrypts into
 * `plain/PURPOSE/ACCOUNT/TIME_UUID/`, and those that it receives.
 */
export class PlainCopies {
  /** Keeps a sweep from removing a directory that is created while it runs. */
  private readonly queue = new SerialQueue();
  private readonly systemCopies: SystemCopies;
  private readonly dialogDirectories = new Set<string>();
  private launchFiles: Promise<IncomingBatch> | null = null;

  constructor(private readonly services: PlainCopyServices) {
    this.systemCopies = new SystemCopies(services);
  }

  /** Resolves with the path of a new, empty directory for decrypted files. */
  createDirectory(purpose: CopyPurpose, accountId: string): Promise<string> {
    const { clock, files } = this.services;
    return this.queue.run(async () => {
      const name = `${clock.getWallTime()}_${createUuid()}`;
      const directory = this.getPath(purpose, accountId, name);
      await files.createDirectory(directory);
      return directory;
    });
  }

  /** A directory that cannot be removed now is left to a later sweep. */
  removeDirectory(directory: string): Promise<void> {
    return this.removePath(directory).catch(noop);
  }

  /** The caller passes the files to `releaseFiles` when it is done with them. */
  pickFiles(): Promise<IncomingBatch> {
    return this.systemCopies.holdFiles(this.services.pickers.pickFiles());
  }

  pickPhotos(): Promise<IncomingBatch> {
    return this.systemCopies.holdFiles(this.services.pickers.pickPhotos());
  }

  /** Reports the files that launched the app, and those that other apps share later. */
  receiveSharedFiles(listener: (batch: IncomingBatch) => void): void {
    this.holdLaunchFiles().then(listener, noop);
    this.services.shareTarget.subscribe(imported => {
      void this.systemCopies
        .holdFiles(Promise.resolve(imported))
        .then(listener);
    });
  }

  releaseFiles(files: readonly PlainFile[]): Promise<void> {
    return this.systemCopies.releaseFiles(files);
  }

  /** Never rejects: what remains is removed by the next sweep. */
  async sweepAtStart(): Promise<void> {
    await Promise.allSettled([
      this.removePath(this.getPath()),
      this.holdLaunchFiles(),
    ]);
    await this.systemCopies.sweep(0).catch(noop);
  }

  /** Other apps read a shared file late, so it stays for an hour. Never rejects. */
  async sweepExpired(): Promise<void> {
    await this.removeExpiredShares().catch(noop);
    await this.systemCopies.sweep(MAX_COPY_AGE_MS).catch(noop);
  }

  /** Runs the system dialog that offers the copies in `directory`. */
  async runDialog<Result>(
    directory: string,
    openDialog: () => Promise<Result>,
  ): Promise<Result> {
    if (this.services.sharing.dialogsCoverLock) {
      this.dialogDirectories.add(directory);
    }
    return openDialog().finally(() => this.dialogDirectories.delete(directory));
  }

  /** Removes previews, and what an open dialog could pass on without the PIN. */
  async removeAtLock(): Promise<void> {
    for (const path of [...this.dialogDirectories, this.getPath('preview')]) {
      await this.removeDirectory(path);
    }
  }

  async removeForAccount(accountId: string): Promise<void> {
    for (const purpose of PURPOSES) {
      await this.removePath(this.getPath(purpose, accountId));
    }
  }

  /** Keeps only received files that have not been released yet. */
  async removeAll(): Promise<void> {
    await this.removePath(this.getPath());
    await this.systemCopies.sweep(0);
  }

  private holdLaunchFiles(): Promise<IncomingBatch> {
    this.launchFiles ??= this.systemCopies.holdFiles(
      this.services.shareTarget.getLaunchFiles(),
    );
    return this.launchFiles;
  }

  private async removeExpiredShares(): Promise<void> {
    const { clock, files } = this.services;
    for (const account of await files.listDirectory(this.getPath('share'))) {
      const directory = this.getPath('share', account.name);
      for (const { name } of await files.listDirectory(directory)) {
        // The absolute value also expires a copy after the clock was set back.
        const ageMs = Math.abs(clock.getWallTime() - parseInt(name, 10));
        if (ageMs >= MAX_COPY_AGE_MS) {
          await this.removeDirectory(`${directory}/${name}`);
        }
      }
    }
  }

  private removePath(path: string): Promise<void> {
    return this.queue.run(() => this.services.files.remove(path));
  }

  private getPath(...segments: string[]): string {
    return [this.services.files.cacheDirectory, 'plain', ...segments].join('/');
  }
}
