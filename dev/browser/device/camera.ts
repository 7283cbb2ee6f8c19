import type { Camera } from '../../../src/device/camera';
import { showSystemDialog } from '../system/systemDialog';
import { systemSettings, updateSystemSettings } from '../systemSettings';
import { runInLifecycleState } from './appLifecycle';
import { ScannerView } from './ScannerView';

async function showCameraSettings(): Promise<void> {
  const choice = await showSystemDialog({
    title: 'System settings',
    icon: 'camera-outline',
    lines: ['Siegelpost has no access to the camera.'],
    choices: ['Allow camera'],
  });
  if (choice) {
    updateSystemSettings({ isCameraAllowed: true });
  }
}

export const camera: Camera = {
  requestPermission: () => Promise.resolve(camera.hasPermission()),
  hasPermission: () => systemSettings.get().isCameraAllowed,
  openSystemSettings: () =>
    runInLifecycleState('background', showCameraSettings),
  ScannerView,
};
