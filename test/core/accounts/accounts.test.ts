import {
  removeAccount,
  resetApp,
  selectAccounts,
  selectActiveAccount,
  selectAppPhase,
  switchAccount,
} from '../../../src/reducers/accounts';
import { selectSession } from '../../../src/reducers/connection';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../../src/reducers/enrolment';
import { selectIsLocked } from '../../../src/reducers/lock';
import {
  confirmReceipt,
  refreshMailbox,
  selectMessage,
} from '../../../src/reducers/mail';
import { selectDraftCount } from '../../../src/reducers/outbox';
import {
  selectThemePreference,
  setThemePreference,
} from '../../../src/reducers/settings';
import type { AppStore } from '../../../src/reducers/store';
import {
  listSecureItems,
  replaceLawyerCertificate,
  storeDraft,
} from '../../support/accountSteps';
import {
  CERTIFICATE_PIN,
  createTransferCode,
  registerCertificate,
} from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
  restartAndUnlock,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

let server: Fakes['server'];
let device: Fakes['device'];
let store: AppStore;
let lawyerId: string;
let firmId: string;
let messageId: string;

function getActiveAccountId() {
  return selectActiveAccount(store.getState())?.id;
}

beforeEach(async () => {
  ({ server, device } = createFakes());
  messageId = server.lawyer.addMessage({
    ackState: 'pending',
    files: [{ fileName: 'Urteil.pdf' }],
  }).id;
  store = await createUnlockedStore({ server, device }, [
    server.lawyer,
    server.firm,
  ]);
  lawyerId = getAccountId(store, server.lawyer);
  firmId = getAccountId(store, server.firm);
});

describe('storage', () => {
  test.each(['Berger', 'DE.BRAK', 'PRIVATE KEY', 'CERTIFICATE'])(
    '%j is not readable outside the secure store',
    text => {
      expect(device.dumpStorage()).not.toContain(text);
    },
  );

  test.each([`"${APP_PIN}"`, CERTIFICATE_PIN])(
    'the PIN %s is stored nowhere',
    pin => {
      const secureValues = [...device.secureStore.items.values()];

      expect([device.dumpStorage(), ...secureValues].join()).not.toContain(pin);
    },
  );
});

describe('switching', () => {
  test('the active mailbox survives a restart', async () => {
    await store.dispatch(switchAccount(firmId));

    store = await restartAndUnlock(device);

    expect(getActiveAccountId()).toBe(firmId);
  });

  test('a draft stays in its own mailbox', async () => {
    await storeDraft(store, lawyerId, 'Berufung');
    await store.dispatch(switchAccount(firmId));

    const state = (await restartAndUnlock(device)).getState();

    expect(selectDraftCount(state, lawyerId)).toBe(1);
    expect(selectDraftCount(state, firmId)).toBe(0);
  });

  test('works on a full disk', async () => {
    device.disk.isFull = true;

    await store.dispatch(switchAccount(firmId));

    expect(getActiveAccountId()).toBe(firmId);
  });

  test('a new mailbox takes a free colour and leaves the others theirs', async () => {
    await store.dispatch(removeAccount(lawyerId));

    await store.dispatch(
      scanTransferCode(await createTransferCode(server, server.colleague)),
    );
    await store.dispatch(submitCertificatePin(CERTIFICATE_PIN));

    expect(selectAccounts(store.getState())).toMatchObject([
      { displayName: 'Berger & Kollegen', colorIndex: 1 },
      { displayName: 'Jonas Weidner', colorIndex: 0 },
    ]);
  });
});

describe('replacing a certificate', () => {
  test('stores the new expiry and fingerprint', async () => {
    const certificateExpiry = '2030-01-01T00:00:00.000Z';
    const credentials = registerCertificate(
      server.lawyer,
      Date.parse(certificateExpiry),
    );
    await replaceLawyerCertificate(store, server, credentials);

    store = await restartAndUnlock(device);

    expect(selectActiveAccount(store.getState())).toMatchObject({
      id: lawyerId,
      certificateExpiry,
      certificateFingerprint: credentials.fingerprint,
    });
  });

  test('deletes the previous certificate', async () => {
    const previousFingerprint = selectActiveAccount(
      store.getState(),
    )?.certificateFingerprint;

    await replaceLawyerCertificate(store, server);

    expect([...device.secureStore.items.values()].join()).not.toContain(
      previousFingerprint,
    );
  });

  test('keeps the cache and the drafts', async () => {
    await storeDraft(store, lawyerId, 'Berufung');
    await replaceLawyerCertificate(store, server);

    device.network.setConnected(false);
    store = await restartAndUnlock(device);

    expect(selectMessage(store.getState(), lawyerId, messageId)).toBeDefined();
    expect(selectDraftCount(store.getState(), lawyerId)).toBe(1);
  });

  test('sends the answer that an expired certificate held back', async () => {
    server.lawyer.certificates.expireAll();
    await store.dispatch(confirmReceipt(lawyerId, messageId, '2026-03-10'));
    await flushPromises();
    expect(server.lawyer.getMessage(messageId)?.ackState).toBe('pending');

    await replaceLawyerCertificate(store, server);

    expect(server.lawyer.getMessage(messageId)?.ackState).toBe('confirmed');
  });

  test('the next silent login uses the new certificate', async () => {
    server.lawyer.certificates.revokeAll();
    await replaceLawyerCertificate(store, server);

    server.expireSessions();
    await store.dispatch(refreshMailbox(lawyerId));

    expect(selectSession(store.getState(), lawyerId).failure).toBeNull();
  });
});

describe('removing a mailbox', () => {
  test('activates another if it was active', async () => {
    await store.dispatch(removeAccount(lawyerId));

    expect(getActiveAccountId()).toBe(firmId);
  });

  test('ends its session', async () => {
    await store.dispatch(removeAccount(lawyerId));
    await flushPromises();

    expect(server.sessions.byToken.size).toBe(1);
  });

  test('deletes its keys, and only those', async () => {
    await store.dispatch(removeAccount(lawyerId));

    expect(listSecureItems(device, 'dataKey/')).toEqual([
      `dataKey/v1/${firmId}`,
    ]);
    expect(listSecureItems(device, 'certificate/')).toHaveLength(1);
  });

  test('deletes its rows, its files and its decrypted copies', async () => {
    device.files.putFile(
      `/cache/plain/share/${lawyerId}/1_a/Urteil.pdf`,
      new Uint8Array(1),
    );

    await store.dispatch(removeAccount(lawyerId));
    await flushPromises();

    expect(device.dumpStorage()).not.toContain(`/${lawyerId}/`);
  });

  test('leaves a certificate that another mailbox shares usable', async () => {
    const credentials = registerCertificate(server.colleague);
    server.lawyer.certificates.addCertificate(credentials.certificatePem);
    await replaceLawyerCertificate(store, server, credentials);
    await store.dispatch(
      scanTransferCode(
        await createTransferCode(server, server.colleague, credentials),
      ),
    );
    const colleagueId = await store.dispatch(
      submitCertificatePin(CERTIFICATE_PIN),
    );

    await store.dispatch(removeAccount(colleagueId));
    store = await restartAndUnlock(device);

    expect(selectSession(store.getState(), lawyerId).failure).toBeNull();
  });

  test('returns to the onboarding without a PIN after the last one', async () => {
    await store.dispatch(removeAccount(lawyerId));
    await store.dispatch(removeAccount(firmId));

    expect(selectAppPhase(store.getState())).toBe('onboarding');
    expect(device.secureStore.items.size).toBe(0);
  });
});

describe('the full reset', () => {
  test('leaves the storage of a fresh installation', async () => {
    const freshDevice = createFakes().device;
    await startStore(freshDevice);
    device.files.putFile(
      `/cache/plain/share/${lawyerId}/1_a/Urteil.pdf`,
      new Uint8Array(1),
    );

    await store.dispatch(resetApp());
    await flushPromises();

    expect(device.dumpStorage()).toBe(freshDevice.dumpStorage());
    expect(device.secureStore.items.size).toBe(0);
  });

  test('ends every session', async () => {
    await store.dispatch(resetApp());
    await flushPromises();

    expect(server.sessions.byToken.size).toBe(0);
  });

  test('restores the default settings', async () => {
    await store.dispatch(setThemePreference('dark'));

    await store.dispatch(resetApp());

    expect(selectThemePreference(store.getState())).toBe('system');
  });

  test('never passes through an unlocked mailbox on its way from the lock', async () => {
    store = await startStore(device);
    const unlockedPhases = new Set<string>();
    store.subscribe(() => {
      if (!selectIsLocked(store.getState())) {
        unlockedPhases.add(selectAppPhase(store.getState()));
      }
    });

    await store.dispatch(resetApp());

    expect([...unlockedPhases]).toEqual(['starting', 'onboarding']);
  });
});
