import { differenceBy, unionBy } from 'es-toolkit';

import type { IncomingBatch, IncomingFile } from '../../models/attachments';
import { SnapshotPublisher } from '../state/snapshotPublisher';
import type { PlainCopies } from './plainCopies';

export const NO_INCOMING_FILES: IncomingBatch = {
  files: [],
  failedFileNames: [],
};

/** Files from other apps that wait until the user says where they go. */
export class IncomingFiles extends SnapshotPublisher<IncomingBatch> {
  private isStarted = false;

  constructor(private readonly plainCopies: PlainCopies) {
    super(NO_INCOMING_FILES);
  }

  /** Idempotent. */
  start(): void {
    if (!this.isStarted) {
      this.isStarted = true;
      this.plainCopies.receiveSharedFiles(batch => this.addBatch(batch));
    }
  }

  /** Deletes the plain copies of `files`; those that arrived since keep waiting. */
  removeFiles(files: readonly IncomingFile[]): Promise<void> {
    this.publish({
      files: differenceBy(this.getSnapshot().files, files, file => file.path),
      failedFileNames: [],
    });
    return this.plainCopies.releaseFiles(files);
  }

  discardFiles(): Promise<void> {
    return this.removeFiles(this.getSnapshot().files);
  }

  private addBatch(batch: IncomingBatch): void {
    const { files, failedFileNames } = this.getSnapshot();
    this.publish({
      files: unionBy(files, batch.files, file => file.path),
      failedFileNames: [...failedFileNames, ...batch.failedFileNames],
    });
  }
}
