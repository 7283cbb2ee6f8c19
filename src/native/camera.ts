import { Linking } from 'react-native';
import { Camera as VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../device/camera';
import { ScannerView } from './ScannerView';

export const camera: Camera = {
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) === 'granted',
  hasPermission: () => VisionCamera.getCameraPermissionStatus() === 'granted',
  openSystemSettings: () => Linking.openSettings(),
  ScannerView,
};
