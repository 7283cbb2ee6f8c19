import { listIndexedMessages } from '../../../src/core/sync/messageIndex';
import { selectAccounts } from '../../../src/reducers/accounts';
import { selectMail } from '../../../src/reducers/mail';
import {
  clearCache,
  getCacheSizeBytes,
  selectThemePreference,
  setThemePreference,
} from '../../../src/reducers/settings';
import type { AppStore } from '../../../src/reducers/store';
import type { FakeDevice } from '../../fakes/device/fakeDevice';
import { createFakes } from '../../support/testContext';
import {
  createUnlockedStore,
  restartAndUnlock,
  startStore,
} from '../../support/testStore';

const BODY_LENGTH = 50_000;

let device: FakeDevice;
let store: AppStore;

beforeEach(async () => {
  const fakes = createFakes();
  const mailboxes = [fakes.server.lawyer, fakes.server.firm];
  mailboxes.forEach(mailbox =>
    mailbox.addMessage({ body: 'x'.repeat(BODY_LENGTH) }),
  );
  device = fakes.device;
  store = await createUnlockedStore(fakes, mailboxes);
  device.network.setConnected(false);
});

test('the theme applies before unlocking after a restart', async () => {
  await store.dispatch(setThemePreference('dark'));

  store = await startStore(device);

  expect(selectThemePreference(store.getState())).toBe('dark');
});

test('a theme that cannot be saved is not applied', async () => {
  device.disk.isFull = true;

  await expect(store.dispatch(setThemePreference('dark'))).rejects.toThrow(
    'kind=disk_full',
  );
  expect(selectThemePreference(store.getState())).toBe('system');
});

test('the cache size covers every mailbox', async () => {
  expect(await store.dispatch(getCacheSizeBytes())).toBeGreaterThan(
    2 * BODY_LENGTH,
  );
});

test('clearing the cache empties every mailbox and keeps the accounts', async () => {
  await store.dispatch(clearCache());

  const state = (await restartAndUnlock(device)).getState();

  const messageCounts = selectAccounts(state).map(
    ({ id }) => listIndexedMessages(selectMail(state, id).messages).length,
  );
  expect(messageCounts).toEqual([0, 0]);
});

test('clearing the cache deletes decrypted copies', async () => {
  device.files.putFile(
    '/cache/plain/share/account/1_a/Urteil.pdf',
    new Uint8Array(1),
  );

  await store.dispatch(clearCache());

  expect(device.files.getContents('/cache').size).toBe(0);
});
