import type { BiometricsKind } from '../../device/biometrics';
import type { IconName } from '../../styles/Icon';

export const BIOMETRICS_ICONS: Record<BiometricsKind, IconName> = {
  face: 'face-recognition',
  fingerprint: 'fingerprint',
};
