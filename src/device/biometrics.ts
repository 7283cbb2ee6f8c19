export type BiometricsKind = 'face' | 'fingerprint';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** `failure` includes a cancelled prompt. */
export type BiometricResult = 'success' | 'failure' | 'enrolment_changed';

export interface Biometrics {
  /** Resolves with null if nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricsKind | null>;
  /** Creates a key that the system invalidates when the enrolment changes. */
  createKey(): Promise<void>;
  deleteKey(): Promise<void>;
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}
