import { listIndexedMessages } from '../../../src/core/sync/messageIndex';
import {
  createMessageFile,
  type FileSource,
} from '../../../src/models/attachments';
import { selectActiveAccount } from '../../../src/reducers/accounts';
import { openPreview } from '../../../src/reducers/attachments';
import { loadMessageContent, selectMail } from '../../../src/reducers/mail';
import { selectDrafts } from '../../../src/reducers/outbox';
import { selectThemePreference } from '../../../src/reducers/settings';
import { createFakes } from '../../support/testContext';
import { restartAndUnlock } from '../../support/testStore';
// Written by release 1.0.0, less the certificate. Never regenerate it.
import storage from './version1.json';

async function openStoredApp() {
  const { device } = createFakes();
  device.network.setConnected(false);
  for (const [key, row] of Object.entries(storage.rows)) {
    device.keyValueStore.rows.set(key, row);
  }
  for (const [key, item] of Object.entries(storage.secureItems)) {
    device.secureStore.items.set(key, item);
  }
  for (const [path, base64] of Object.entries(storage.files)) {
    device.files.putFile(path, Buffer.from(base64, 'base64'));
  }
  const { dispatch, getState } = await restartAndUnlock(device);
  const state = getState();
  const account = selectActiveAccount(state)!;
  const readFileText = async (source: FileSource) => {
    const { signal } = new AbortController();
    const { path } = await dispatch(openPreview(account.id, source, signal));
    return Buffer.from(await device.files.readFile(path)).toString();
  };
  return {
    account,
    dispatch,
    state,
    mail: selectMail(state, account.id),
    readFileText,
  };
}

test('the PIN unlocks the app', async () => {
  const { state } = await openStoredApp();
  expect(state.lock).toMatchObject({ isPinSet: true, isLocked: false });
});

test('the account and the theme open', async () => {
  const { account, state } = await openStoredApp();
  expect(account.displayName).toBe('Dr. Anna Berger');
  expect(selectThemePreference(state)).toBe('dark');
});

test('a pending answer and a notice open', async () => {
  const { mail } = await openStoredApp();
  expect(mail).toMatchObject({
    pendingActions: [
      { kind: 'ackConfirm', payload: { receivedOn: '2026-03-10' } },
    ],
    notices: [{ action: { subject: 'Ladung' } }],
  });
});

test('a cached message opens with its text and file', async () => {
  const { account, dispatch, mail, readFileText } = await openStoredApp();
  const [message] = listIndexedMessages(mail.messages);
  const content = await dispatch(loadMessageContent(account.id, message!.id));
  const file = createMessageFile(message!.id, content.attachments[0]!);

  expect([message!.subject, content.body, await readFileText(file)]).toEqual([
    'Endurteil',
    'Anbei das Urteil.',
    '%PDF-1.7 Urteil',
  ]);
});

test('a draft opens with its file', async () => {
  const { account, readFileText, state } = await openStoredApp();
  const { draft, attachments } = selectDrafts(state, account.id)[0]!;

  expect(draft).toMatchObject({ subject: 'Berufung', body: 'Größe § 511' });
  expect(
    await readFileText({ type: 'draft', attachment: attachments[0]! }),
  ).toBe('%PDF-1.7 Berufung');
});

test('a favourite opens', async () => {
  const { account, state } = await openStoredApp();
  expect(state.directory[account.id]?.favourites).toMatchObject([
    { name: 'Landgericht Köln' },
  ]);
});
