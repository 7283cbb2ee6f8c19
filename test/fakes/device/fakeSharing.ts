import type { PlainFile } from '../../../src/device/files';
import type { Sharing } from '../../../src/device/sharing';
import type { MemoryFiles } from './memoryFiles';

/** A file as the other app read it. */
type ReceivedFile = PlainFile & { bytes: Uint8Array };

export class FakeSharing implements Sharing {
  readonly sharedFiles: ReceivedFile[] = [];
  readonly savedFiles: ReceivedFile[] = [];
  readonly viewedFiles: ReceivedFile[] = [];
  dialogsCoverLock = true;
  isSaveCancelled = false;
  hasViewerApp = true;

  /** Set to null for iOS. */
  viewFile: Sharing['viewFile'] = async file => {
    if (!this.hasViewerApp) {
      return 'no_app';
    }
    this.viewedFiles.push(await this.readGrantedFile(file));
    return 'opened';
  };

  constructor(private readonly files: MemoryFiles) {}

  async shareFiles(files: PlainFile[]): Promise<void> {
    for (const file of files) {
      this.sharedFiles.push(await this.readGrantedFile(file));
    }
  }

  async saveFile(file: PlainFile): Promise<'saved' | 'cancelled'> {
    if (this.isSaveCancelled) {
      return 'cancelled';
    }
    this.savedFiles.push(await this.readGrantedFile(file));
    return 'saved';
  }

  private async readGrantedFile(file: PlainFile): Promise<ReceivedFile> {
    if (!file.path.startsWith(`${this.files.cacheDirectory}/`)) {
      throw new Error(`File is outside cacheDirectory: path=${file.path}`);
    }
    return { ...file, bytes: await this.files.readFile(file.path) };
  }
}
