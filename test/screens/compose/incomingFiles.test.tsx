import { screen } from '@testing-library/react-native';

import { SEND_ROUTE, SETTLE_ROUTE } from '../../core/outbox/outboxFixture';
import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import {
  getButton,
  pressButton,
  pressOption,
  queryButton,
  renderMessage,
} from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import { renderDraft, sendMessage } from './composeSteps';

let fakes: Fakes;

beforeEach(() => {
  fakes = createFakes();
});

async function receiveFile() {
  await flushUpdates(() =>
    fakes.device.shareTarget.receiveFiles([{ fileName: 'Vollmacht.pdf' }]),
  );
}

test('a file goes into a new message of the chosen mailbox', async () => {
  await renderUnlockedApp(fakes, [fakes.server.lawyer, fakes.server.firm]);
  await receiveFile();

  await pressOption('radio', 'Berger & Kollegen');
  await pressButton('New message');

  expect(screen.getByText('From Berger & Kollegen')).toBeOnTheScreen();
  expect(getButton(/^Vollmacht\.pdf, /)).toBeOnTheScreen();
});

test('a file goes into an existing draft', async () => {
  await renderDraft(fakes);
  await receiveFile();

  await pressButton('Berufung');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Berufung');
  expect(getButton(/^Vollmacht\.pdf, /)).toBeOnTheScreen();
});

test('a file goes into a reply to the message that a file last left from', async () => {
  const files = [{ fileName: 'Urteil.pdf' }, { fileName: 'Protokoll.pdf' }];
  fakes.server.lawyer.addMessage({ subject: 'Zustellung', files });
  await renderMessage(fakes, /Zustellung/);
  await pressButton('Open all in…');
  await pressButton('Continue');
  await receiveFile();

  await pressButton('Reply to Landgericht Köln');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Re: Zustellung');
  expect(getButton(/^Vollmacht\.pdf, /)).toBeOnTheScreen();
});

describe('after a file left from a mailbox that is no longer active', () => {
  beforeEach(async () => {
    const { firm, lawyer } = fakes.server;
    const files = [{ fileName: 'Urteil.pdf' }, { fileName: 'Protokoll.pdf' }];
    lawyer.addMessage({ subject: 'Zustellung', files });
    await renderUnlockedApp(fakes, [lawyer, firm]);
    await pressButton(/^Inbox/);
    await pressButton(/Zustellung/);
    await pressButton('Open all in…');
    await pressButton('Continue');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/^Switch mailbox/);
    await pressButton(/^Berger & Kollegen/);
  });

  test('the screen starts on that mailbox', async () => {
    await receiveFile();

    expect(
      screen.getByRole('radio', { name: 'Dr. Anna Berger' }),
    ).toBeChecked();
  });

  test('another mailbox can still be chosen', async () => {
    await receiveFile();

    await pressOption('radio', 'Berger & Kollegen');

    expect(
      screen.getByRole('radio', { name: 'Berger & Kollegen' }),
    ).toBeChecked();
  });

  test('an open draft keeps its mailbox active', async () => {
    await pressButton('Compose');

    await receiveFile();

    expect(
      screen.getByRole('radio', { name: 'Berger & Kollegen' }),
    ).toBeChecked();
  });
});

test('a message whose delivery is unknown is not offered', async () => {
  await renderDraft(fakes);
  fakes.server.dropRequests(SEND_ROUTE);
  fakes.server.dropRequests(SETTLE_ROUTE);
  await sendMessage();

  await receiveFile();

  expect(getButton('New message')).toBeOnTheScreen();
  expect(queryButton('Berufung')).toBeNull();
});

test('closing the screen deletes the plain copy', async () => {
  await renderUnlockedApp(fakes);
  await receiveFile();

  await pressButton('Close');

  expect(fakes.device.files.getContents('/tmp').size).toBe(0);
});

test('a file that the system could not copy is named', async () => {
  await renderUnlockedApp(fakes);

  await flushUpdates(() =>
    fakes.device.shareTarget.receiveFiles([], ['Akte.pdf']),
  );

  expect(screen.getByText(/^Akte\.pdf could not be read/)).toBeOnTheScreen();
});
