import type { ImportedFiles } from '../../../src/device/pickers';
import type { ShareTarget } from '../../../src/device/shareTarget';
import type { FileFixture } from '../fileFixture';
import { FakeEventSource } from './fakeEventSource';
import type { MemoryFiles } from './memoryFiles';

export class FakeShareTarget
  extends FakeEventSource<ImportedFiles>
  implements ShareTarget
{
  private launchFiles: ImportedFiles | null = null;

  constructor(private readonly files: MemoryFiles) {
    super();
  }

  /** Without a listener, these are the files that launch the app. */
  receiveFiles(fixtures: FileFixture[], failedFileNames: string[] = []): void {
    const files = fixtures.map(fixture => this.files.addSystemCopy(fixture));
    if (this.listeners.size > 0) {
      this.emitEvent({ files, failedFileNames });
    } else {
      this.launchFiles = { files, failedFileNames };
    }
  }

  async getLaunchFiles(): Promise<ImportedFiles> {
    const imported = this.launchFiles ?? { files: [], failedFileNames: [] };
    this.launchFiles = null;
    return imported;
  }
}
