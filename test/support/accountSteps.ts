import type { Credentials } from '../../dev/certificates/certificates';
import {
  scanTransferCode,
  submitCertificatePin,
} from '../../src/reducers/enrolment';
import { createDraft, saveDraft, updateDraft } from '../../src/reducers/outbox';
import type { AppStore } from '../../src/reducers/store';
import type { FakeDevice } from '../fakes/device/fakeDevice';
import type { FakeServer } from '../fakes/server/fakeServer';
import { CERTIFICATE_PIN, createTransferCode } from './testCertificates';
import { getAccountId } from './testStore';
import { flushPromises } from './waiting';

export async function storeDraft(
  store: AppStore,
  accountId: string,
  subject: string,
): Promise<void> {
  const draftId = store.dispatch(createDraft(accountId, {}));
  store.dispatch(updateDraft(accountId, draftId, { subject }));
  await store.dispatch(saveDraft(accountId, draftId));
}

export async function replaceLawyerCertificate(
  store: AppStore,
  server: FakeServer,
  credentials?: Credentials,
): Promise<void> {
  const code = await createTransferCode(server, server.lawyer, credentials);
  await store.dispatch(
    scanTransferCode(code, getAccountId(store, server.lawyer)),
  );
  await store.dispatch(submitCertificatePin(CERTIFICATE_PIN));
  await flushPromises();
}

export function listSecureItems(
  device: FakeDevice,
  namePrefix: string,
): string[] {
  return [...device.secureStore.items.keys()].filter(name =>
    name.startsWith(namePrefix),
  );
}

export function deleteSecureItems(
  device: FakeDevice,
  namePrefix: string,
): void {
  listSecureItems(device, namePrefix).forEach(name =>
    device.secureStore.items.delete(name),
  );
}
