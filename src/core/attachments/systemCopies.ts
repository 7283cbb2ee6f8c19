import { noop } from 'es-toolkit';

import type { PlainFile } from '../../device/files';
import type { ImportedFiles } from '../../device/pickers';
import type { Services } from '../../device/services';
import type { IncomingBatch, IncomingFile } from '../../models/attachments';

/** The unencrypted copies that the pickers and the system put into the app's storage. */
export class SystemCopies {
  private readonly heldPaths = new Set<string>();
  /** A copy keeps its original's modification time, which says nothing of its age. */
  private firstSeenTimes = new Map<string, number>();
  private pendingImportCount = 0;

  constructor(private readonly services: Pick<Services, 'clock' | 'files'>) {}

  /** No sweep removes the files of `pendingImport` until they are released. */
  async holdFiles(
    pendingImport: Promise<ImportedFiles>,
  ): Promise<IncomingBatch> {
    this.pendingImportCount++;
    try {
      const imported = await pendingImport;
      const files: IncomingFile[] = [];
      const failedFileNames = [...imported.failedFileNames];
      for (const file of imported.files) {
        const sizeBytes = await this.services.files
          .getSize(file.path)
          .catch(() => null);
        if (sizeBytes === null) {
          failedFileNames.push(file.fileName);
        } else {
          this.heldPaths.add(file.path);
          files.push({ ...file, sizeBytes });
        }
      }
      return { files, failedFileNames };
    } finally {
      this.pendingImportCount--;
    }
  }

  /** A file that cannot be removed now is left to a later sweep. */
  async releaseFiles(files: readonly PlainFile[]): Promise<void> {
    for (const { path } of files) {
      this.heldPaths.delete(path);
      await this.services.files.remove(path).catch(noop);
    }
  }

  /** Removes the copies that are not held and were first seen `minAgeMs` ago. */
  async sweep(minAgeMs: number): Promise<void> {
    const now = this.services.clock.getWallTime();
    const paths = await this.listPaths();
    this.firstSeenTimes = new Map(
      paths.map(path => [path, this.firstSeenTimes.get(path) ?? now]),
    );
    for (const [path, firstSeenAt] of this.firstSeenTimes) {
      if (Math.abs(now - firstSeenAt) >= minAgeMs && !this.isInUse(path)) {
        await this.services.files.remove(path);
      }
    }
  }

  /** While an import is pending, any entry can turn out to be one of its files. */
  private isInUse(entryPath: string): boolean {
    return (
      this.pendingImportCount > 0 ||
      [...this.heldPaths].some(path => `${path}/`.startsWith(`${entryPath}/`))
    );
  }

  private async listPaths(): Promise<string[]> {
    const { files } = this.services;
    const paths: string[] = [];
    for (const { directory, namePattern } of files.systemCopyLocations) {
      for (const { name } of await files.listDirectory(directory)) {
        if (namePattern.test(name)) {
          paths.push(`${directory}/${name}`);
        }
      }
    }
    return paths;
  }
}
