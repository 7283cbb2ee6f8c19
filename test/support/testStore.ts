import {
  selectAccounts,
  startApp,
  switchAccount,
} from '../../src/reducers/accounts';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../src/reducers/enrolment';
import { setUpPin, unlockWithPin } from '../../src/reducers/lock';
import { type AppStore, createStore } from '../../src/reducers/store';
import type { FakeDevice } from '../fakes/device/fakeDevice';
import type { FakeMailbox } from '../fakes/server/fakeMailbox';
import { CERTIFICATE_PIN, createTransferCode } from './testCertificates';
import type { Fakes } from './testContext';
import { flushPromises } from './waiting';

export const APP_PIN = '246813';

/** A cold start with whatever the device's storage holds. */
export async function startStore(device: FakeDevice): Promise<AppStore> {
  const store = createStore(device.restartApp());
  await store.dispatch(startApp());
  await flushPromises();
  return store;
}

export async function restartAndUnlock(device: FakeDevice): Promise<AppStore> {
  const store = await startStore(device);
  await store.dispatch(unlockWithPin(APP_PIN));
  await flushPromises();
  return store;
}

export function getAccountId(
  store: AppStore,
  { safeId }: { safeId: string },
): string {
  const account = selectAccounts(store.getState()).find(
    ({ mailboxSafeId }) => mailboxSafeId === safeId,
  );
  if (!account) {
    throw new Error(`Mailbox is not enrolled: safeId=${safeId}`);
  }
  return account.id;
}

/** Enrols and syncs `mailboxes`, and activates the first. */
export async function createUnlockedStore(
  { server, device }: Fakes,
  mailboxes: FakeMailbox[] = [server.lawyer],
): Promise<AppStore> {
  const store = await startStore(device);
  const [firstMailbox] = mailboxes;
  for (const mailbox of mailboxes) {
    const code = await createTransferCode(server, mailbox);
    await store.dispatch(scanTransferCode(code));
    await store.dispatch(submitCertificatePin(CERTIFICATE_PIN));
    if (mailbox === firstMailbox) {
      await store.dispatch(setUpPin(APP_PIN));
    }
  }
  if (firstMailbox) {
    await store.dispatch(switchAccount(getAccountId(store, firstMailbox)));
  }
  await flushPromises();
  return store;
}
