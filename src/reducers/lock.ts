import { INITIAL_LOCK_STATE, type LockState } from '../core/lock/appLock';
import type { BiometricPrompt } from '../device/biometrics';
import type { RootState } from './rootReducer';
import { createSnapshotSlice } from './snapshotSlice';
import { createCoreThunk } from './thunks';

export const lockSlice = createSnapshotSlice<LockState>(
  'lock',
  INITIAL_LOCK_STATE,
);

export function selectLock(state: RootState): LockState {
  return state.lock;
}

/** False while no account is loaded, since there is nothing to unlock. */
export function selectIsLocked(state: RootState): boolean {
  return state.lock.isLocked && state.accounts.isLoaded;
}

export function selectIsConcealed(state: RootState): boolean {
  return state.lock.isConcealed;
}

export const setUpPin = createCoreThunk(({ lock }, pin: string) =>
  lock.setUpPin(pin),
);

export const verifyPin = createCoreThunk(({ lock }, pin: string) =>
  lock.verifyPin(pin),
);

export const changePin = createCoreThunk(
  ({ lock }, currentPin: string, newPin: string) =>
    lock.changePin(currentPin, newPin),
);

export const unlockWithPin = createCoreThunk(({ lock }, pin: string) =>
  lock.unlockWithPin(pin),
);

export const unlockWithBiometrics = createCoreThunk(
  ({ lock }, prompt: BiometricPrompt) => lock.unlockWithBiometrics(prompt),
);

export const enableBiometrics = createCoreThunk(
  ({ lock }, prompt: BiometricPrompt) => lock.biometrics.enable(prompt),
);

export const disableBiometrics = createCoreThunk(({ lock }) =>
  lock.biometrics.disable(),
);
