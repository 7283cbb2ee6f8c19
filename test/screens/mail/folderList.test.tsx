import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import {
  enterText,
  getButton,
  pressButton,
  queryButton,
  setConnected,
} from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

test('A2: counts unopened receipt requests of all folders, Trash too', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  lawyer.addMessage({ ackState: 'pending' });
  lawyer.addMessage({
    ackState: 'pending',
    folderId: lawyer.folderIds.trash,
    sentAt: '2026-03-07T09:00:00.000Z',
  });

  await renderUnlockedApp(fakes);

  expect(
    getButton('2 receipts to answer, Oldest arrived 3 days ago'),
  ).toBeOnTheScreen();
});

test('a collapsed folder counts the unread messages of its subfolders', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const subfolder = lawyer.addFolder('Berufung', lawyer.folderIds.inbox);
  lawyer.addMessage();
  lawyer.addMessage({ folderId: subfolder.id });
  await renderUnlockedApp(fakes);

  await pressButton('Subfolders of Inbox');

  expect(queryButton(/^Berufung/)).toBeNull();
  expect(getButton('Inbox, 2 unread')).toBeOnTheScreen();
});

test('the time of the last update does not advance offline', async () => {
  const fakes = createFakes();
  await renderUnlockedApp(fakes);
  await setConnected(fakes, false);

  await flushUpdates(() => fakes.device.clock.advance(120_000));

  expect(screen.getByText('Updated 10:00')).toBeOnTheScreen();
});

test('names Berlin time on a device in another time zone', async () => {
  const fakes = createFakes();
  fakes.device.timeZone = 'America/New_York';

  await renderUnlockedApp(fakes);

  expect(screen.getByText('Updated 10:00 (Berlin)')).toBeOnTheScreen();
});

test('shows the offline banner when calls fail on a connected network', async () => {
  const fakes = createFakes();
  await renderUnlockedApp(fakes);
  fakes.server.holdRequests('GET /changes');

  await pressButton(/Update now/);
  await flushUpdates(() => fakes.device.clock.advance(20_000));

  expect(getButton('Offline, Showing saved mail')).toBeOnTheScreen();
});

test('keeps a folder name that is too long, with the error at its field', async () => {
  const name = 'x'.repeat(256);
  await renderUnlockedApp(createFakes());
  await pressButton('Edit folders');
  await pressButton('New folder');
  await enterText('Folder name', name);

  await pressButton('Create folder');

  expect(screen.getByText(/at most 255 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue(name);
});

test('refuses to edit folders offline', async () => {
  const fakes = createFakes();
  await renderUnlockedApp(fakes);
  await setConnected(fakes, false);
  await pressButton('Edit folders');

  await pressButton('New folder');

  expect(
    screen.getByText('Changing folders requires a connection'),
  ).toBeOnTheScreen();
});

test('"Dismiss all" deletes every notice in one write', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const ids = range(3).map(() => lawyer.addMessage().id);
  await renderUnlockedApp(fakes);
  await pressButton(/^Inbox/);
  await pressButton('Select messages');
  await pressButton('Select all');
  ids.forEach(id => lawyer.removeMessage(id));
  await pressButton('Move to Trash');
  await pressButton('3 actions were not carried out');
  const removeRows = jest.spyOn(fakes.device.keyValueStore, 'removeMany');

  await pressButton('Dismiss all');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  expect(removeRows).toHaveBeenCalledTimes(1);
});
