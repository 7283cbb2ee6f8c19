import { screen } from '@testing-library/react-native';

import { flushUpdates } from '../../support/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  renderInbox,
  renderMessage,
  setConnected,
} from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

/** Read and older than 30 days, so its text is not fetched ahead. */
const UNCACHED_MESSAGE = {
  subject: 'Urteil',
  body: 'Die Klage wird abgewiesen.',
  read: true,
  sentAt: '2025-06-02T09:00:00.000Z',
};

test('opening a message marks it read', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ subject: 'Urteil' });

  await renderMessage(fakes, /Urteil/);

  expect(fakes.server.lawyer.getMessage(id).read).toBe(true);
});

test('a message whose text cannot be shown stays unread', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  fakes.server.failRequests('GET /messages/:id', 'unavailable');

  await renderMessage(fakes, /Urteil/);

  expect(getHeading('This message could not be loaded')).toBeOnTheScreen();
  expect(fakes.server.lawyer.getMessage(id).read).toBe(false);
});

test('"Mark as unread" returns to the list with the row unread', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderMessage(fakes, /Urteil/);
  await pressButton('More actions');

  await pressButton('Mark as unread');

  expect(getButton(/^Unread, .*Urteil/)).toBeOnTheScreen();
});

test('an uncached message is "Not available offline" without a request', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage(UNCACHED_MESSAGE);
  await renderInbox(fakes);
  fakes.server.holdRequests(/^GET/);
  await pressButton('Refresh');
  await flushUpdates(() => fakes.device.clock.advance(20_000));

  await pressButton(/Urteil/);

  expect(getHeading('Not available offline')).toBeOnTheScreen();
  expect(fakes.server.getRequests('GET /messages/:id')).toEqual([]);
});

test('an uncached message loads by itself on reconnect', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage(UNCACHED_MESSAGE);
  await renderInbox(fakes);
  await setConnected(fakes, false);
  await pressButton(/Urteil/);

  await setConnected(fakes, true);

  expect(screen.getByText(UNCACHED_MESSAGE.body)).toBeOnTheScreen();
});

test('"Try again" loads a message after a server error', async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage(UNCACHED_MESSAGE);
  fakes.server.failRequests('GET /messages/:id', 'unavailable', { times: 1 });
  await renderMessage(fakes, /Urteil/);

  await pressButton('Try again');

  expect(screen.getByText(UNCACHED_MESSAGE.body)).toBeOnTheScreen();
});

test('a cached message stays readable with an expired certificate', async () => {
  const fakes = createFakes();
  const { body } = fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderInbox(fakes);
  fakes.server.lawyer.certificates.expireAll();
  await pressButton('Refresh');

  await pressButton(/Urteil/);

  expect(screen.getByText(body)).toBeOnTheScreen();
  expect(getButton('Not signed in, 1 action waiting')).toBeOnTheScreen();
});

test('says so when the open message is deleted on another device', async () => {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderMessage(fakes, /Urteil/);

  fakes.server.lawyer.removeMessage(id);
  await flushUpdates(() => fakes.device.clock.advance(30_000));

  expect(getHeading('This message was deleted')).toBeOnTheScreen();
});

test('the sender row expands to the SAFE-ID and the exact arrival', async () => {
  const fakes = createFakes();
  const message = fakes.server.lawyer.addMessage({ subject: 'Urteil' });
  await renderMessage(fakes, /Urteil/);

  await pressButton(/^From Landgericht Köln/);

  expect(screen.getByText(message.senderSafeId)).toBeOnTheScreen();
  expect(screen.getByText('10 Mar 2026, 10:00:00 (Berlin)')).toBeOnTheScreen();
});
