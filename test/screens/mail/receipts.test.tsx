import { screen } from '@testing-library/react-native';

import { flushUpdates } from '../../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  pressButton,
  pressOption,
  renderMessage,
  setConnected,
} from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

const CONFIRM_ROUTE = 'POST /messages/:id/ack/confirm';
const REASON_LABEL = 'Reason (required)';

async function renderReceiptRequest() {
  const fakes = createFakes();
  const { id } = fakes.server.lawyer.addMessage({
    subject: 'Urteil',
    read: true,
    ackState: 'pending',
    sentAt: '2026-03-08T09:00:00.000Z',
  });
  await renderMessage(fakes, /Urteil/);
  return { ...fakes, messageId: id };
}

async function confirmReceipt() {
  await pressButton('Confirm receipt');
  await pressButton('Confirm as of 10 March');
}

test('online, an answer on its way is not shown as "not sent"', async () => {
  const { server } = await renderReceiptRequest();
  server.holdResponses(CONFIRM_ROUTE);

  await confirmReceipt();

  expect(getHeading('Confirmed · sending')).toBeOnTheScreen();
  expect(
    screen.queryByText(/not sent/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('without a reply, the arrival of the answer is called uncertain', async () => {
  const { server } = await renderReceiptRequest();
  server.dropRequests(CONFIRM_ROUTE);

  await confirmReceipt();

  expect(screen.getByText(/^It is not certain that/)).toBeOnTheScreen();
});

test.each(['Confirm receipt', 'Reject'])(
  'offline, the sheet of "%s" says when the answer leaves',
  async buttonName => {
    await setConnected(await renderReceiptRequest(), false);

    await pressButton(buttonName);

    expect(screen.getByText(/next open and connected/)).toBeOnTheScreen();
  },
);

test('a full disk keeps the sheet open and the receipt unanswered', async () => {
  const { device, server } = await renderReceiptRequest();
  device.disk.isFull = true;

  await confirmReceipt();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(getButton('Confirm as of 10 March')).toBeEnabled();
  expect(server.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('refuses an answer to a receipt that was answered under the sheet', async () => {
  const { device, server, messageId } = await renderReceiptRequest();
  await pressButton('Confirm receipt');
  server.lawyer.updateMessage(messageId, {
    ackState: 'rejected',
    ackRejectReason: 'Unvollständig',
  });
  await flushUpdates(() => device.clock.advance(30_000));

  await pressButton('Confirm as of 10 March');

  expect(screen.getByText(/no longer open/)).toBeOnTheScreen();
});

test('an official ground starts the reason', async () => {
  await renderReceiptRequest();
  await pressButton('Reject');

  await pressOption('radio', 'The certificate check failed.');

  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(
    'The certificate check failed. ',
  );
  expect(screen.getByText('29 / 500')).toBeOnTheScreen();
});

test.each([
  ['only spaces', '   '],
  ['501 characters', 'x'.repeat(501)],
])('a reason of %s cannot be submitted', async (_description, reason) => {
  await renderReceiptRequest();
  await pressButton('Reject');

  await enterText(REASON_LABEL, reason);

  expect(getButton('Reject receipt')).toBeDisabled();
});

test('a typed reason is still there after the sheet was closed', async () => {
  await renderReceiptRequest();
  await pressButton('Reject');
  await enterText(REASON_LABEL, 'Seite 3 fehlt');
  await pressButton('Cancel');

  await pressButton('Reject');

  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(
    'Seite 3 fehlt',
  );
});

test('discarding an untried answer reopens the receipt', async () => {
  await setConnected(await renderReceiptRequest(), false);
  await confirmReceipt();
  await pressButton('Offline, 1 receipt answer not sent');
  await pressButton(/^Discard: Confirm receipt as of 10 Mar 2026/);

  await pressButton('Discard answer');
  await pressButton('Back');

  expect(getHeading('Receipt requested')).toBeOnTheScreen();
});

test('discarding a tried answer warns that it may have arrived', async () => {
  const { server } = await renderReceiptRequest();
  server.failRequests(CONFIRM_ROUTE, 'unavailable');
  await confirmReceipt();
  await pressButton('Server problem, 1 receipt answer not sent');

  await pressButton(/^Discard: /);

  expect(screen.getByText(/may have arrived/)).toBeOnTheScreen();
});

test('an answer that leaves under the discard sheet cannot be discarded', async () => {
  const fakes = await renderReceiptRequest();
  await setConnected(fakes, false);
  await confirmReceipt();
  await pressButton(/^Offline/);
  await pressButton(/^Discard: /);

  await setConnected(fakes, true);

  expect(getHeading('This answer is no longer waiting')).toBeOnTheScreen();
});
