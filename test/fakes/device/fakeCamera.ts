import type { Camera, ScannerViewProps } from '../../../src/device/camera';
import { FakeView } from './fakeView';

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  openedSettingsCount = 0;
  readonly view = new FakeView<ScannerViewProps>();
  readonly ScannerView = this.view.Component;

  scanCode(text: string): void {
    const { isActive, onCodeScanned } = this.view.getProps();
    if (isActive) {
      onCodeScanned(text);
    }
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  hasPermission(): boolean {
    return this.isPermissionGranted;
  }

  async openSystemSettings(): Promise<void> {
    this.openedSettingsCount++;
  }
}
