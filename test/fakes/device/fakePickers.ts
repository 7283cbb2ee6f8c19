import type { ImportedFiles, Pickers } from '../../../src/device/pickers';
import type { FileFixture } from '../fileFixture';
import type { MemoryFiles } from './memoryFiles';

interface Selection {
  fixtures: FileFixture[] | Promise<FileFixture[]>;
  failedFileNames: string[];
}

/** A picker for which no selection is queued is cancelled. */
export class FakePickers implements Pickers {
  private readonly selections: Selection[] = [];

  constructor(private readonly files: MemoryFiles) {}

  /** With a promise, the picker stays open until that promise resolves. */
  queueSelection(
    fixtures: Selection['fixtures'],
    failedFileNames: string[] = [],
  ): void {
    this.selections.push({ fixtures, failedFileNames });
  }

  async pickFiles(): Promise<ImportedFiles> {
    const selection = this.selections.shift();
    const fixtures = (await selection?.fixtures) ?? [];
    return {
      files: fixtures.map(fixture => this.files.addSystemCopy(fixture)),
      failedFileNames: selection?.failedFileNames ?? [],
    };
  }

  pickPhotos(): Promise<ImportedFiles> {
    return this.pickFiles();
  }
}
