import type {
  BiometricPrompt,
  BiometricResult,
  Biometrics,
  BiometricsKind,
} from '../../../src/device/biometrics';

export class FakeBiometrics implements Biometrics {
  enrolledKind: BiometricsKind | null = null;
  /** Whether a prompt recognizes the user. */
  isRecognized = true;
  hasValidKey = false;
  readonly prompts: BiometricPrompt[] = [];

  /** A face or finger is added in the system's settings. */
  changeEnrolment(): void {
    this.hasValidKey = false;
  }

  async getEnrolledKind(): Promise<BiometricsKind | null> {
    return this.enrolledKind;
  }

  async createKey(): Promise<void> {
    this.hasValidKey = true;
  }

  async deleteKey(): Promise<void> {
    this.hasValidKey = false;
  }

  async authenticate(prompt: BiometricPrompt): Promise<BiometricResult> {
    if (!this.hasValidKey) {
      return 'enrolment_changed';
    }
    this.prompts.push(prompt);
    return this.isRecognized ? 'success' : 'failure';
  }
}
