import { buffer } from 'node:stream/consumers';

import type { Locator, Page } from '@playwright/test';

import type { DeviceControls } from '../../dev/browser/device/deviceControls';
import type { SystemSettings } from '../../dev/browser/systemSettings';
import { SYSTEM_SETTINGS_KEY } from '../../dev/controlProtocol';
import type { SampleFile } from '../../dev/samples/sampleFile';

/** Operates the simulated phone around the app. */
export class DeviceDriver {
  readonly biometricPrompt: Locator;
  private initialSettings: Partial<SystemSettings> | null = {};

  constructor(private readonly page: Page) {
    this.biometricPrompt = this.getSystemDialog('Biometric prompt');
  }

  /** A cold start of the app, with whatever it has stored. */
  async launchApp(): Promise<void> {
    if (this.initialSettings) {
      await this.page.addInitScript(
        ({ key, json }) =>
          localStorage.setItem(key, localStorage.getItem(key) ?? json),
        {
          key: SYSTEM_SETTINGS_KEY,
          json: JSON.stringify(this.initialSettings),
        },
      );
      this.initialSettings = null;
    }
    await this.page.goto('/app.html');
  }

  /** Also works before the first launch. */
  async updateSettings(changes: Partial<SystemSettings>): Promise<void> {
    if (this.initialSettings) {
      Object.assign(this.initialSettings, changes);
      return;
    }
    await this.page.evaluate(
      settings => window.deviceControls.updateSystemSettings(settings),
      changes,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  scanCode(codeText: string): Promise<void> {
    return this.page.evaluate(
      text => window.deviceControls.showCodeToCamera(text),
      codeText,
    );
  }

  allowCameraInSettings(): Promise<void> {
    return this.getSystemDialog('System settings')
      .getByRole('button', { name: 'Allow camera' })
      .click();
  }

  answerBiometricPrompt(isRecognised: boolean): Promise<void> {
    const name = isRecognised ? 'Recognise me' : 'Fail to recognise';
    return this.biometricPrompt.getByRole('button', { name }).click();
  }

  changeBiometricsEnrolment(): Promise<void> {
    return this.page.evaluate(() =>
      window.deviceControls.changeBiometricsEnrolment(),
    );
  }

  spendMinutesInBackground(minuteCount: number): Promise<void> {
    return this.page.evaluate(
      count => window.deviceControls.spendMinutesInBackground(count),
      minuteCount,
    );
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate(
      duration => window.deviceControls.advanceClock(duration),
      durationMs,
    );
  }

  /** Clicks `button` and answers the picker that it opens. */
  async pickFiles(button: Locator, files: SampleFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles(files);
  }

  /** Clicks `button` and resolves with the file that the app saves. */
  async saveFile(button: Locator): Promise<Omit<SampleFile, 'mimeType'>> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      button.click(),
    ]);
    return {
      name: download.suggestedFilename(),
      buffer: await buffer(await download.createReadStream()),
    };
  }

  shareFilesWithApp(files: SampleFile[]): Promise<void> {
    return this.page.evaluate(
      sharedFiles =>
        window.deviceControls.shareFilesWithApp(
          sharedFiles.map(
            ({ name, type, bytes }) => new File([bytes], name, { type }),
          ),
        ),
      files.map(file => ({
        name: file.name,
        type: file.mimeType,
        bytes: new Uint8Array(file.buffer),
      })),
    );
  }

  /** Chooses the other app in the dialog; resolves with what it receives. */
  async acceptInOtherApp(
    dialogName: 'Share sheet' | 'Open with',
  ): Promise<SampleFile[]> {
    await this.page.evaluate(() => window.deviceControls.otherAppFiles.set([]));
    await this.getSystemDialog(dialogName)
      .getByRole('button', { name: 'Other app' })
      .click();
    await this.page.waitForFunction(
      () => window.deviceControls.otherAppFiles.get().length > 0,
    );
    const receivedFiles = await this.page.evaluate(() =>
      Promise.all(
        window.deviceControls.otherAppFiles.get().map(async file => ({
          name: file.name,
          mimeType: file.type,
          bytes: new Uint8Array(await file.arrayBuffer()),
        })),
      ),
    );
    return receivedFiles.map(({ bytes, ...file }) => ({
      ...file,
      buffer: Buffer.from(bytes),
    }));
  }

  listFiles(): ReturnType<DeviceControls['listFiles']> {
    return this.page.evaluate(() => window.deviceControls.listFiles());
  }

  async readFile(filePath: string): Promise<Buffer> {
    return Buffer.from(
      await this.page.evaluate(
        path => window.deviceControls.readFile(path),
        filePath,
      ),
    );
  }

  listRows(): Promise<Record<string, string>> {
    return this.page.evaluate(() => window.deviceControls.listRows());
  }

  listKeychainItems(): Promise<Record<string, string>> {
    return this.page.evaluate(() => window.deviceControls.listKeychainItems());
  }

  private getSystemDialog(name: string): Locator {
    return this.page.locator('#system').getByRole('dialog', { name });
  }
}
