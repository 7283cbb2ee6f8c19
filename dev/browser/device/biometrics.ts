import type { Biometrics } from '../../../src/device/biometrics';
import { showSystemDialog } from '../system/systemDialog';
import { systemSettings } from '../systemSettings';
import { runInLifecycleState } from './appLifecycle';

/** Holds the enrolment for which the key was created. */
const KEY_STORAGE_KEY = 'preview/v1/biometricKey';

function getEnrolment(): string {
  const { biometricsKind, biometricsEnrolment } = systemSettings.get();
  return `${biometricsKind}/${biometricsEnrolment}`;
}

export const biometrics: Biometrics = {
  getEnrolledKind: () => Promise.resolve(systemSettings.get().biometricsKind),

  createKey() {
    localStorage.setItem(KEY_STORAGE_KEY, getEnrolment());
    return Promise.resolve();
  },

  deleteKey() {
    localStorage.removeItem(KEY_STORAGE_KEY);
    return Promise.resolve();
  },

  async authenticate({ title, cancelLabel }) {
    if (localStorage.getItem(KEY_STORAGE_KEY) !== getEnrolment()) {
      return 'enrolment_changed';
    }
    const isFace = systemSettings.get().biometricsKind === 'face';
    const choice = await runInLifecycleState('inactive', () =>
      showSystemDialog({
        title: 'Biometric prompt',
        icon: isFace ? 'face-recognition' : 'fingerprint',
        lines: [title],
        choices: ['Recognise me', 'Fail to recognise'],
        cancelLabel,
      }),
    );
    return choice === 'Recognise me' ? 'success' : 'failure';
  },
};
