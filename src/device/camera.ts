import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isActive: boolean;
  /** Can fire many times a second for the same QR code. */
  onCodeScanned: (text: string) => void;
  /** The device has no camera, or the camera failed to start. */
  onUnavailable: () => void;
}

export interface Camera {
  /** Prompts if the system allows it; resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): boolean;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
