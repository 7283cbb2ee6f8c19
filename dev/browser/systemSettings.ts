import type { BiometricsKind } from '../../src/device/biometrics';
import { SYSTEM_SETTINGS_KEY } from '../controlProtocol';
import { createObservableValue } from './observableValue';

/** The state of the simulated device. It survives a restart of the app. */
export interface SystemSettings {
  isOffline: boolean;
  isCameraAllowed: boolean;
  biometricsKind: BiometricsKind | null;
  /** Increases whenever a face or finger is enrolled. */
  biometricsEnrolment: number;
  isDiskFull: boolean;
  /** Null follows the browser. */
  languageTag: string | null;
  wallClockOffsetMs: number;
}

const DEFAULT_SETTINGS: SystemSettings = {
  isOffline: false,
  isCameraAllowed: true,
  biometricsKind: 'face',
  biometricsEnrolment: 1,
  isDiskFull: false,
  languageTag: null,
  wallClockOffsetMs: 0,
};

function readStoredSettings(): SystemSettings {
  const json = localStorage.getItem(SYSTEM_SETTINGS_KEY) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as object) };
}

export const systemSettings = createObservableValue(readStoredSettings());

// The panel and the framed app are two documents with one localStorage.
window.addEventListener('storage', () =>
  systemSettings.set(readStoredSettings()),
);

export function updateSystemSettings(changes: Partial<SystemSettings>): void {
  const settings = { ...readStoredSettings(), ...changes };
  localStorage.setItem(SYSTEM_SETTINGS_KEY, JSON.stringify(settings));
  systemSettings.set(settings);
}
