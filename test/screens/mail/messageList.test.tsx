import { fireEvent, screen } from '@testing-library/react-native';

import * as messageRow from '../../../src/containers/Messages/list/MessageRow';
import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  renderInbox,
  setConnected,
} from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

function runRowAction(subject: RegExp, actionName: string) {
  return flushUpdates(() =>
    fireEvent(getButton(subject), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('a row reads as one sentence', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({
    subject: 'Urteil',
    otherReference: '12 O 4711/26',
    ackState: 'pending',
    files: [{ fileName: 'Urteil.pdf' }],
  });

  await renderInbox(fakes);

  expect(getButton(/Urteil/)).toHaveAccessibleName(
    'Unread, Landgericht Köln, Urteil, 12 O 4711/26, 10 Mar 2026, 10:00, 1 attachment, Receipt requested',
  );
});

test.each([
  ['2026-03-09T23:00:00.000Z', 'Today'],
  ['2026-03-09T22:59:00.000Z', 'Yesterday'],
  ['2026-03-02T09:00:00.000Z', 'Monday, 2 March'],
  ['2025-12-01T09:00:00.000Z', 'Monday, 1 December 2025'],
])('lists a message of %s under "%s"', async (sentAt, heading) => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ sentAt });

  await renderInbox(fakes);

  expect(getHeading(heading)).toBeOnTheScreen();
});

test('says that an empty folder is empty', async () => {
  await renderInbox(createFakes());

  expect(getHeading('No messages in this folder')).toBeOnTheScreen();
});

test('does not call a folder empty when its rows failed to load', async () => {
  const fakes = createFakes();
  fakes.server.failRequests('GET /messages', 'unavailable');

  await renderInbox(fakes);

  expect(getHeading('Your mail could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('No messages in this folder')).toBeNull();
});

test.each([true, false])(
  'marking a message read renders only its row with isConnected=%s',
  async isConnected => {
    const renderRow = jest.spyOn(messageRow, 'MessageRow');
    const fakes = createFakes();
    for (const subject of ['Urteil', 'Ladung', 'Beschluss']) {
      fakes.server.lawyer.addMessage({ subject });
    }
    await renderInbox(fakes);
    await setConnected(fakes, isConnected);
    await runRowAction(/Ladung/, 'Read');
    renderRow.mockClear();

    await runRowAction(/Urteil/, 'Read');

    const subjects = renderRow.mock.calls.map(([row]) => row.message.subject);
    expect(subjects).toEqual(['Urteil']);
  },
);

test('a refresh without changes renders no row', async () => {
  const renderRow = jest.spyOn(messageRow, 'MessageRow');
  const fakes = createFakes();
  fakes.server.lawyer.addMessage();
  await renderInbox(fakes);
  renderRow.mockClear();

  await pressButton('Refresh');

  expect(renderRow).not.toHaveBeenCalled();
});

test('a full disk leaves a trashed row in place and says why', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderInbox(fakes);
  fakes.device.disk.isFull = true;

  await runRowAction(/Urteil/, 'Trash');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(getButton(/Urteil/)).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

test('mail that arrives after "Select all" is not trashed with the rest', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  lawyer.addMessage();
  await renderInbox(fakes);
  await pressButton('Select messages');
  await pressButton('Select all');
  const newMessage = lawyer.addMessage();
  await flushUpdates(() => fakes.device.clock.advance(30_000));

  await pressButton('Move to Trash');

  expect(lawyer.listMessages(lawyer.folderIds.inbox)).toEqual([newMessage]);
});

test('refuses to delete permanently offline', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  lawyer.addMessage({ subject: 'Urteil', folderId: lawyer.folderIds.trash });
  await renderUnlockedApp(fakes);
  await pressButton(/^Trash/);
  await setConnected(fakes, false);

  await runRowAction(/Urteil/, 'Delete');

  expect(
    screen.getByText('Deleting permanently requires a connection'),
  ).toBeOnTheScreen();
});

test('says why a message that another device restored is not deleted', async () => {
  const fakes = createFakes();
  const { lawyer } = fakes.server;
  const { inbox, trash } = lawyer.folderIds;
  const { id } = lawyer.addMessage({ subject: 'Urteil', folderId: trash });
  await renderUnlockedApp(fakes);
  await pressButton(/^Trash/);
  lawyer.updateMessage(id, { folderId: inbox });

  await runRowAction(/Urteil/, 'Delete');
  await pressButton('Delete permanently');

  expect(screen.getByText(/not in Trash on the server/)).toBeOnTheScreen();
});

test('"Undo" does not cover the Compose screen', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderInbox(fakes);
  await runRowAction(/Urteil/, 'Trash');
  expect(getButton('Undo')).toBeOnTheScreen();

  await pressButton('Compose');

  expect(queryButton('Undo')).toBeNull();
});

test('"Undo" does not cover a Compose screen that a shared file opens', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderInbox(fakes);
  await runRowAction(/Urteil/, 'Trash');
  await flushUpdates(() =>
    fakes.device.shareTarget.receiveFiles([{ fileName: 'Vollmacht.pdf' }]),
  );

  await pressButton('New message');

  expect(queryButton('Undo')).toBeNull();
});

test('a keystroke that leaves the results as they are renders no row', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderInbox(fakes);
  await pressButton('Search mailbox');
  const renderRow = jest.spyOn(messageRow, 'MessageRow');

  await enterText('Sender, subject or reference', 'urt');

  expect(renderRow).not.toHaveBeenCalled();
});
