import { noop } from 'es-toolkit';

import type {
  BiometricPrompt,
  Biometrics,
  BiometricsKind,
} from '../../device/biometrics';
import type { KeyValueStore } from '../../device/keyValueStore';
import { PlainRecord } from '../settings/plainRecord';
import { SnapshotPublisher } from '../state/snapshotPublisher';

/** `enrolment_changed` is off, with a reason that the user has yet to see. */
type BiometricsSetting = 'on' | 'off' | 'enrolment_changed';

export interface BiometricUnlockState {
  /** What the device has enrolled; null if nothing. */
  biometricsKind: BiometricsKind | null;
  biometricsSetting: BiometricsSetting;
}

export class BiometricUnlock extends SnapshotPublisher<BiometricUnlockState> {
  private readonly record: PlainRecord<BiometricsSetting>;

  constructor(
    private readonly device: Biometrics,
    keyValueStore: KeyValueStore,
  ) {
    super({ biometricsKind: null, biometricsSetting: 'off' });
    this.record = new PlainRecord(keyValueStore, 'lock/v1/biometrics');
  }

  async load(): Promise<void> {
    this.publish({ biometricsSetting: (await this.record.read()) ?? 'off' });
    await this.refreshKind();
  }

  /** Never rejects: a sensor that fails counts as absent. */
  async refreshKind(): Promise<void> {
    const biometricsKind = await this.device
      .getEnrolledKind()
      .catch(() => null);
    this.publish({ biometricsKind });
  }

  /** Prompts once; resolves with false, and stays off, if that fails. */
  async enable(prompt: BiometricPrompt): Promise<boolean> {
    await this.device.createKey();
    if ((await this.device.authenticate(prompt)) !== 'success') {
      await this.disable();
      return false;
    }
    await this.saveSetting('on');
    return true;
  }

  async disable(): Promise<void> {
    await this.saveSetting('off');
    // A key that remains unlocks nothing while the setting is off.
    await this.device.deleteKey().catch(noop);
  }

  /** Never rejects. A changed enrolment turns the setting off. */
  async authenticate(prompt: BiometricPrompt): Promise<boolean> {
    if (this.getSnapshot().biometricsSetting !== 'on') {
      return false;
    }
    const result = await this.device
      .authenticate(prompt)
      .catch(() => 'failure');
    if (result === 'enrolment_changed') {
      this.publish({ biometricsSetting: result });
      // Best effort: the key stays invalid, so the next prompt reports it again.
      await this.record.write(result).catch(noop);
    }
    return result === 'success';
  }

  /** Never rejects. Call once the user has seen why the setting went off. */
  async acknowledgeEnrolmentChange(): Promise<void> {
    if (this.getSnapshot().biometricsSetting === 'enrolment_changed') {
      await this.disable().catch(noop);
    }
  }

  private async saveSetting(
    biometricsSetting: BiometricsSetting,
  ): Promise<void> {
    await this.record.write(biometricsSetting);
    this.publish({ biometricsSetting });
  }
}
