import {
  discardLostAccounts,
  removeAccount,
  resetApp,
  selectAccounts,
  selectActiveAccount,
  selectAppPhase,
  selectLostAccountCount,
  selectStartFailure,
  startApp,
} from '../../../src/reducers/accounts';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../../src/reducers/enrolment';
import { selectIsLocked } from '../../../src/reducers/lock';
import { selectDraftCount } from '../../../src/reducers/outbox';
import type { AppStore } from '../../../src/reducers/store';
import {
  deleteSecureItems,
  replaceLawyerCertificate,
  storeDraft,
} from '../../support/accountSteps';
import {
  CERTIFICATE_PIN,
  createTransferCode,
} from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  createUnlockedStore,
  getAccountId,
  restartAndUnlock,
  startStore,
} from '../../support/testStore';

let server: Fakes['server'];
let device: Fakes['device'];
let store: AppStore;
let lawyerId: string;

beforeEach(async () => {
  ({ server, device } = createFakes());
  store = await createUnlockedStore({ server, device }, [
    server.lawyer,
    server.firm,
  ]);
  lawyerId = getAccountId(store, server.lawyer);
});

test('a reinstall wipes the keychain items that survived it', async () => {
  device.keyValueStore.rows.clear();

  store = await startStore(device);

  expect(selectAppPhase(store.getState())).toBe('onboarding');
  expect(device.secureStore.items.size).toBe(0);
});

test('a second start of a running app does not lock it', async () => {
  await store.dispatch(startApp());

  expect(selectIsLocked(store.getState())).toBe(false);
});

test('the app starts on a full disk', async () => {
  device.disk.isFull = true;

  store = await startStore(device);

  expect(selectAppPhase(store.getState())).toBe('mail');
});

describe.each([
  [
    'key-value store',
    (isFailing: boolean) => (device.keyValueStore.isUnreadable = isFailing),
  ],
  [
    'secure store',
    (isFailing: boolean) => (device.secureStore.isUnavailable = isFailing),
  ],
])('while the %s cannot be read', (_name, setFailing) => {
  beforeEach(async () => {
    setFailing(true);
    store = await startStore(device);
  });

  test('the start fails as temporary', () => {
    expect(selectStartFailure(store.getState())).toBe('unavailable');
  });

  test('a later retry finds every account, locked', async () => {
    setFailing(false);

    await store.dispatch(startApp());

    expect(selectAccounts(store.getState())).toHaveLength(2);
    expect(selectIsLocked(store.getState())).toBe(true);
  });
});

describe.each([
  ['lost its hardware key', () => device.secureStore.loseKeys()],
  ['is empty after a restore', () => device.secureStore.items.clear()],
  ['lost the PIN', () => deleteSecureItems(device, 'pinHash/')],
  ['lost every data key', () => deleteSecureItems(device, 'dataKey/')],
])('a secure store that %s', (_situation, causeLoss) => {
  beforeEach(async () => {
    causeLoss();
    store = await startStore(device);
  });

  test('fails the start as keys_lost', () => {
    expect(selectStartFailure(store.getState())).toBe('keys_lost');
  });

  test('can be set up again', async () => {
    await store.dispatch(resetApp());

    expect(selectAppPhase(store.getState())).toBe('onboarding');
  });
});

test('a lost attempt counter does not keep the PIN from unlocking', async () => {
  await restartAndUnlock(device);
  device.secureStore.loseKeys();
  for (const [name, value] of device.secureStore.items) {
    if (!name.startsWith('pinAttempts/')) {
      await device.secureStore.set(name, value);
    }
  }

  store = await restartAndUnlock(device);

  expect(selectAppPhase(store.getState())).toBe('mail');
  expect(selectIsLocked(store.getState())).toBe(false);
});

describe('after one of two data keys was lost', () => {
  beforeEach(async () => {
    deleteSecureItems(device, `dataKey/v1/${lawyerId}`);
    store = await restartAndUnlock(device);
  });

  test('the other mailbox is active, and the loss is reported', () => {
    expect(selectActiveAccount(store.getState())?.mailboxSafeId).toBe(
      server.firm.safeId,
    );
    expect(selectLostAccountCount(store.getState())).toBe(1);
  });

  test('setting the mailbox up again ends the report', async () => {
    await store.dispatch(
      scanTransferCode(await createTransferCode(server, server.lawyer)),
    );
    await store.dispatch(submitCertificatePin(CERTIFICATE_PIN));

    expect(selectLostAccountCount(store.getState())).toBe(0);
  });

  test('its rows stay until the user discards them', async () => {
    expect(device.dumpStorage()).toContain(`mailbox/${lawyerId}/`);

    await store.dispatch(discardLostAccounts());

    expect(device.dumpStorage()).not.toContain(`mailbox/${lawyerId}/`);
  });

  test('removing the other mailbox leads to a clean onboarding', async () => {
    await store.dispatch(removeAccount(getAccountId(store, server.firm)));

    store = await startStore(device);

    expect(selectAppPhase(store.getState())).toBe('onboarding');
  });
});

describe('after only the certificates were lost', () => {
  beforeEach(async () => {
    await storeDraft(store, lawyerId, 'Berufung');
    deleteSecureItems(device, 'certificate/');
    store = await restartAndUnlock(device);
  });

  test('the account reports the loss', () => {
    expect(selectActiveAccount(store.getState())?.isCertificateLost).toBe(true);
  });

  test('setting it up again keeps its drafts', async () => {
    await replaceLawyerCertificate(store, server);

    expect(selectActiveAccount(store.getState())?.isCertificateLost).toBe(
      false,
    );
    expect(selectDraftCount(store.getState(), lawyerId)).toBe(1);
  });
});
