import { delay } from 'es-toolkit';

import { MINUTE_MS } from '../../../src/constants/time';
import { systemSettings, updateSystemSettings } from '../systemSettings';
import { runInLifecycleState } from './appLifecycle';
import { advanceClock } from './clock';
import { codeInView } from './codeInView';
import { files, listDescendants } from './files';
import { shareFilesWithApp } from './shareTarget';
import { otherAppFiles } from './sharing';
import { listKeychainItems, listRows } from './stores';

/** A phone also lets an app run briefly before it suspends it. */
const SUSPEND_DELAY_MS = 300;

function spendMinutesInBackground(minuteCount: number): Promise<void> {
  return runInLifecycleState('background', async () => {
    await delay(SUSPEND_DELAY_MS);
    advanceClock(minuteCount * MINUTE_MS);
  });
}

function changeBiometricsEnrolment(): void {
  updateSystemSettings({
    biometricsEnrolment: systemSettings.get().biometricsEnrolment + 1,
  });
}

async function listFiles(): Promise<{ path: string; sizeBytes: number }[]> {
  return (await listDescendants(''))
    .filter(inode => !inode.isDirectory)
    .map(({ path, sizeBytes }) => ({ path, sizeBytes }));
}

/** How the preview's panel and the end-to-end flows operate the device. */
export const deviceControls = {
  advanceClock,
  changeBiometricsEnrolment,
  listFiles,
  listKeychainItems,
  listRows,
  otherAppFiles,
  readFile: (path: string) => files.readFile(path),
  shareFilesWithApp,
  showCodeToCamera: codeInView.set,
  spendMinutesInBackground,
  updateSystemSettings,
};

export type DeviceControls = typeof deviceControls;

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}
