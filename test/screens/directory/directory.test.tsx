import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';

let fakes: Fakes;

beforeEach(() => {
  fakes = createFakes();
});

async function selectEntry(name: string) {
  fireEvent.press(
    await screen.findByRole('checkbox', { name: `Select ${name}` }),
  );
}

async function openDirectory() {
  await renderUnlockedApp(fakes);
  await pressButton('Directory');
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search the directory'), text);
}

test('a row reads as one sentence with kind, firm and address', async () => {
  await openDirectory();

  typeQuery('Weidner');

  expect(
    await screen.findByRole('button', {
      name: 'Jonas Weidner, Lawyer, Kanzlei Weidner, Neuer Wall 40, 20354 Hamburg',
    }),
  ).toBeOnTheScreen();
});

test('the only result is not picked for the lawyer', async () => {
  await openDirectory();

  typeQuery('LG Köln');

  expect(
    await screen.findByRole('checkbox', { name: 'Select Landgericht Köln' }),
  ).not.toBeChecked();
});

test('a pick can be taken back after its row is gone', async () => {
  await openDirectory();
  typeQuery('LG Köln');
  await selectEntry('Landgericht Köln');
  typeQuery('');

  await pressButton('Remove recipient Landgericht Köln');

  expect(screen.queryByRole('button', { name: /^Write to/ })).toBeNull();
});

test('a recipient of the draft cannot be added twice', async () => {
  await openDirectory();
  typeQuery('LG Köln');
  await selectEntry('Landgericht Köln');
  await pressButton('Write to 1 recipient');
  await pressButton('Add recipient');

  typeQuery('LG Köln');

  expect(await screen.findByText('Already a recipient')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('S9: a recent recipient whose mailbox is closed is named and cannot be picked', async () => {
  const { lawyer, colleague } = fakes.server;
  lawyer.addMessage({
    folderId: lawyer.folderIds.sent,
    receivedAt: null,
    recipients: [
      {
        safeId: colleague.safeId,
        displayName: 'Jonas Weidner',
        kind: 'lawyer',
        city: null,
      },
    ],
  });
  colleague.isClosed = true;

  await openDirectory();

  expect(
    screen.getByRole('button', {
      name: 'Jonas Weidner, Lawyer, Cannot receive mail',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('no results come with advice', async () => {
  await openDirectory();

  typeQuery('Xylander');

  expect(await screen.findByText(/^Try only the surname/)).toBeOnTheScreen();
});

test('a filter that hides every result can be lifted', async () => {
  await openDirectory();
  fireEvent.press(screen.getByRole('radio', { name: 'Notaries' }));
  typeQuery('Weidner');

  await pressButton('Search all kinds');

  expect(
    await screen.findByRole('checkbox', { name: 'Select Jonas Weidner' }),
  ).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await openDirectory();
  fakes.server.failRequests('GET /directory', 'unavailable', { times: 1 });
  typeQuery('Weidner');

  await pressButton('Try again');

  expect(
    await screen.findByRole('checkbox', { name: 'Select Jonas Weidner' }),
  ).toBeOnTheScreen();
});

test('offline without saved courts, the screen does not claim to search them', async () => {
  fakes.server.failRequests('GET /directory/courts', 'unavailable');
  await openDirectory();

  await flushUpdates(() => fakes.device.network.setConnected(false));

  expect(
    screen.getByText(/^Only favourites and recent correspondents/),
  ).toBeOnTheScreen();
});
