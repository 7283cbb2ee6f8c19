import { Mailbox } from '../../src/core/mailbox/mailbox';
import { createAppContext } from '../../src/core/mailbox/mailboxContext';
import type { FakeDevice } from '../fakes/device/fakeDevice';
import type { FakeMailbox } from '../fakes/server/fakeMailbox';
import { getCredentials } from './testContext';

/** Loaded from the device's storage, but not started. */
export async function openMailbox(
  device: FakeDevice,
  serverMailbox: FakeMailbox,
): Promise<Mailbox> {
  const appContext = createAppContext(device.services);
  await appContext.serverClock.load();
  const mailbox = new Mailbox(appContext, getCredentials(serverMailbox));
  await mailbox.load();
  return mailbox;
}
