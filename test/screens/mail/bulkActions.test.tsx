import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import {
  getButton,
  pressButton,
  setConnected,
} from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';

async function selectMessages(folderType: 'inbox' | 'trash', count: number) {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const folderId = lawyer.folderIds[folderType];
  // The texts of old, read messages are not prefetched.
  const sentAt = '2020-01-01T09:00:00.000Z';
  range(count).forEach(() =>
    lawyer.addMessage({ folderId, sentAt, read: true }),
  );
  await renderUnlockedApp(fakes);
  await pressButton(new RegExp(`^${folderType}`, 'i'));
  await pressButton('Select messages');
  await pressButton('Select all');
  return fakes;
}

/** Returns a function that lets the write proceed. */
function blockNextWrite({ device: { keyValueStore } }: Fakes) {
  const setMany = keyValueStore.setMany.bind(keyValueStore);
  let unblock = () => {};
  const unblocked = new Promise<void>(resolve => (unblock = resolve));
  jest
    .spyOn(keyValueStore, 'setMany')
    .mockImplementationOnce(rows => unblocked.then(() => setMany(rows)));
  return () => flushUpdates(unblock);
}

test('a bulk move shows that it is running, and then offers Undo', async () => {
  const fakes = await selectMessages('inbox', 200);
  await setConnected(fakes, false);
  const unblockWrite = blockNextWrite(fakes);

  await pressButton('Move to Trash');
  expect(screen.getByText('Updating 200 messages…')).toBeOnTheScreen();
  await unblockWrite();

  await screen.findByText('200 messages moved to Trash');
  expect(getButton('Undo')).toBeOnTheScreen();
});

test('a bulk action without a toast of its own leaves no indicator', async () => {
  const fakes = await selectMessages('inbox', 200);
  await setConnected(fakes, false);

  await pressButton('Mark as unread');

  await screen.findByLabelText('Select messages');
  expect(screen.queryByText('Updating 200 messages…')).toBeNull();
});

test('a bulk deletion shows that it is running', async () => {
  const fakes = await selectMessages('trash', 5);
  await pressButton('Delete');
  const unblockWrite = blockNextWrite(fakes);

  await pressButton('Delete permanently');
  expect(screen.getByText('Deleting 5 messages…')).toBeOnTheScreen();
  await unblockWrite();

  expect(await screen.findByText('5 messages deleted')).toBeOnTheScreen();
});
