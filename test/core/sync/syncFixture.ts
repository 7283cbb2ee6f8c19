import type { Mailbox } from '../../../src/core/mailbox/mailbox';
import type { Fakes } from '../../support/testContext';
import { openMailbox } from '../../support/testMailbox';
import { flushPromises } from '../../support/waiting';

/** The fake clock's day in Berlin. */
export const TODAY = '2026-03-10';

/** Starts the app anew on the device's storage and lets it sync. */
export async function startMailbox({ device, server }: Fakes) {
  device.restartApp();
  const mailbox = await openMailbox(device, server.lawyer);
  mailbox.start();
  await flushPromises();
  return mailbox;
}

export async function setConnected({ device }: Fakes, isConnected: boolean) {
  device.network.setConnected(isConnected);
  await flushPromises();
}

export function getMail(mailbox: Mailbox) {
  return mailbox.sync.getSnapshot();
}

export function getRow(mailbox: Mailbox, messageId: string) {
  return getMail(mailbox).messages.byId.get(messageId);
}

export function getUnreadCount(mailbox: Mailbox, folderId: string) {
  return getMail(mailbox).folders.find(({ id }) => id === folderId)
    ?.unreadCount;
}

/** Alters one ciphertext character in the first row whose key has `keyPart`. */
export function corruptRow({ device }: Fakes, keyPart: string) {
  const { rows } = device.keyValueStore;
  const [key, row] = [...rows].find(([rowKey]) => rowKey.includes(keyPart))!;
  rows.set(
    key,
    row.slice(0, 10) + (row[10] === 'A' ? 'B' : 'A') + row.slice(11),
  );
}
