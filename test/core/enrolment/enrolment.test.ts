import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { getEnrolmentFailure } from '../../../src/core/enrolment/enrolmentError';
import {
  selectActiveAccount,
  selectAppPhase,
} from '../../../src/reducers/accounts';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../../src/reducers/enrolment';
import type { AppStore } from '../../../src/reducers/store';
import {
  CERTIFICATE_PIN,
  createTransferCode,
  registerCertificate,
} from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  createUnlockedStore,
  getAccountId,
  startStore,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

let server: Fakes['server'];
let device: Fakes['device'];
let store: AppStore;

function scanCode(text: string, replacedAccountId?: string) {
  return store
    .dispatch(scanTransferCode(text, replacedAccountId))
    .then(result => result.type, getEnrolmentFailure);
}

function submitPin(pin = CERTIFICATE_PIN) {
  return store
    .dispatch(submitCertificatePin(pin))
    .then(() => 'enrolled', getEnrolmentFailure);
}

function changeCode(text: string, changes: object) {
  return JSON.stringify({ ...(JSON.parse(text) as object), ...changes });
}

beforeEach(() => {
  ({ server, device } = createFakes());
});

describe('scanning on a fresh installation', () => {
  let code: string;

  beforeEach(async () => {
    store = await startStore(device);
    code = await createTransferCode(server, server.lawyer);
  });

  test('an expired code is invalid', async () => {
    await device.clock.advance(10 * MINUTE_MS);

    expect(await scanCode(code)).toBe('invalid_code');
  });

  test('a fresh code is accepted although the device’s clock is ahead', async () => {
    device.clock.setWallTime(device.clock.getTrueTime() + HOUR_MS);

    expect(await scanCode(code)).toBe('accepted');
  });

  test('a code that was used before a restart is invalid', async () => {
    await scanCode(code);
    store = await startStore(device);

    expect(await scanCode(code)).toBe('invalid_code');
  });

  test('a code can be scanned again while its transfer is in memory', async () => {
    await scanCode(code);

    expect(await scanCode(code)).toBe('accepted');
  });

  test('a code with another key is invalid', async () => {
    const key = Buffer.alloc(32).toString('base64');

    expect(await scanCode(changeCode(code, { key }))).toBe('invalid_code');
  });

  test('a scan without a connection can be repeated', async () => {
    device.network.setConnected(false);
    expect(await scanCode(code)).toBe('offline');

    device.network.setConnected(true);
    expect(await scanCode(code)).toBe('accepted');
  });
});

describe('the certificate PIN', () => {
  beforeEach(async () => {
    store = await startStore(device);
    await scanCode(await createTransferCode(server, server.lawyer));
  });

  test('the right PIN adds the mailbox with the backend’s metadata', async () => {
    await submitPin();

    expect(selectActiveAccount(store.getState())).toMatchObject({
      mailboxSafeId: server.lawyer.safeId,
      displayName: 'Dr. Anna Berger',
      certificateExpiry: '2028-03-01T00:00:00.000Z',
    });
  });

  test('the first mailbox leads to the PIN setup, also after a restart', async () => {
    await submitPin();
    expect(selectAppPhase(store.getState())).toBe('pinSetup');

    store = await startStore(device);
    expect(selectAppPhase(store.getState())).toBe('pinSetup');
  });

  test('the first sync reuses the enrolment’s session', async () => {
    await submitPin();
    await flushPromises();

    expect(server.getRequests('GET /changes')).not.toEqual([]);
    expect(server.getRequests('POST /session')).toHaveLength(1);
  });

  test('a wrong PIN stores nothing', async () => {
    expect(await submitPin('wrong')).toBe('wrong_pin');
    expect(device.secureStore.items.size).toBe(0);
  });

  test('a wrong PIN allows a retry, even after the code’s lifetime', async () => {
    await submitPin('wrong');
    await device.clock.advance(HOUR_MS);

    expect(await submitPin()).toBe('enrolled');
  });

  test.each([
    ['certificate_expired', () => server.lawyer.certificates.expireAll()],
    ['certificate_revoked', () => server.lawyer.certificates.revokeAll()],
    ['offline', () => device.network.setConnected(false)],
    ['server', () => server.failRequests('POST /session', 'unavailable')],
  ])(
    'a login that fails as %s stores nothing',
    async (expectedFailure, causeFailure) => {
      causeFailure();

      expect(await submitPin()).toBe(expectedFailure);
      expect(device.secureStore.items.size).toBe(0);
    },
  );

  test('another mailbox’s certificate is reported as not registered', async () => {
    const credentials = registerCertificate(server.colleague);
    await scanCode(
      await createTransferCode(server, server.lawyer, credentials),
    );

    expect(await submitPin()).toBe('certificate_not_registered');
  });

  test('a full disk is reported, and a retry succeeds once there is space', async () => {
    device.disk.isFull = true;
    expect(await submitPin()).toBe('storage');

    device.disk.isFull = false;
    expect(await submitPin()).toBe('enrolled');
  });

  test('neither the PIN nor the private key reaches the backend', async () => {
    await submitPin();

    const bodies = JSON.stringify(server.requests.map(request => request.json));
    expect(bodies).not.toContain(CERTIFICATE_PIN);
    expect(bodies).not.toContain('PRIVATE KEY');
  });
});

describe('scanning with a mailbox on the device', () => {
  beforeEach(async () => {
    store = await createUnlockedStore({ server, device });
  });

  test('its own code is reported as already added, in any letter case', async () => {
    const code = await createTransferCode(server, server.lawyer);
    const safeId = server.lawyer.safeId.toUpperCase();

    expect(await scanCode(changeCode(code, { safeId }))).toBe('already_added');
  });

  test('a code reported as already added can still replace the certificate', async () => {
    const code = await createTransferCode(server, server.lawyer);
    await scanCode(code);

    expect(await scanCode(code, getAccountId(store, server.lawyer))).toBe(
      'accepted',
    );
  });

  test('a replacement refuses the code of another mailbox', async () => {
    const code = await createTransferCode(server, server.firm);

    expect(await scanCode(code, getAccountId(store, server.lawyer))).toBe(
      'other_mailbox',
    );
  });

  test('a further mailbox becomes active without a PIN setup', async () => {
    await scanCode(await createTransferCode(server, server.firm));
    await submitPin();

    expect(selectAppPhase(store.getState())).toBe('mail');
    expect(selectActiveAccount(store.getState())?.mailboxSafeId).toBe(
      server.firm.safeId,
    );
  });
});
