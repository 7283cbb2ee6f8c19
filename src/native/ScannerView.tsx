import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import type { ScannerViewProps } from '../device/camera';

export function ScannerView({
  isActive,
  onCodeScanned,
  onUnavailable,
}: ScannerViewProps): ReactNode {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => {
      const text = codes.find(code => code.value)?.value;
      if (text) {
        onCodeScanned(text);
      }
    },
  });

  useEffect(() => {
    if (!device) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  return (
    device && (
      <Camera
        device={device}
        isActive={isActive}
        codeScanner={codeScanner}
        onError={onUnavailable}
        // A SurfaceView ignores the stack's transitions.
        androidPreviewViewType="texture-view"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
