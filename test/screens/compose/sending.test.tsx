import { screen } from '@testing-library/react-native';

import * as draftFields from '../../../src/containers/Compose/DraftFields';
import {
  SEND_ROUTE,
  SETTLE_ROUTE,
  UPLOAD_ROUTE,
} from '../../core/outbox/outboxFixture';
import { flushUpdates } from '../../support/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  queryButton,
  renderMessage,
  setConnected,
} from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  addFiles,
  getSheet,
  renderDraft,
  renderFolderList,
  sendMessage,
  storeDraft,
} from './composeSteps';

const REVIEW_TITLE = 'Check and send';

let fakes: Fakes;

beforeEach(() => {
  fakes = createFakes();
});

describe('the review sheet', () => {
  test('names the mailbox, the recipient with kind and town, and the files', async () => {
    await renderDraft(fakes);
    await addFiles(fakes, [{ fileName: 'Berufung.pdf' }]);

    await pressButton('Send');

    expect(screen.getByLabelText(REVIEW_TITLE)).toHaveTextContent(
      /Dr\. Anna Berger.*Landgericht Köln.*Court · Köln.*Berufung\.pdf/,
    );
  });

  test('sends nothing when cancelled', async () => {
    await renderDraft(fakes);

    await pressButton('Send');
    await pressButton('Cancel');

    expect(fakes.server.getRequests(SEND_ROUTE)).toEqual([]);
  });

  test('warns of a message to a court without a file', async () => {
    await renderDraft(fakes);

    await pressButton('Send');

    expect(screen.getByText(/^No file is attached/)).toBeOnTheScreen();
  });

  test('sends despite a warning about the format', async () => {
    await renderDraft(fakes);
    await addFiles(fakes, [{ fileName: 'Notiz.txt', content: 'Notiz' }]);
    await pressButton('Send');
    expect(
      getSheet(REVIEW_TITLE).getByText(/^Notiz\.txt is not a PDF/),
    ).toBeOnTheScreen();

    await pressButton('Send now');

    expect(getHeading('Delivered')).toBeOnTheScreen();
  });

  test('applies no court rules to a colleague', async () => {
    const recipients = [fakes.server.colleague.getRecipient()];
    await renderDraft(fakes, { recipients });
    await addFiles(fakes, [{ fileName: 'Notiz (1).txt', content: 'Notiz' }]);

    await pressButton('Send');

    expect(getSheet(REVIEW_TITLE).queryByText(/Courts/)).toBeNull();
  });

  test('mentions an appeal only on a reply to a court', async () => {
    await renderDraft(fakes);

    await pressButton('Send');

    expect(getSheet(REVIEW_TITLE).queryByText(/higher court/)).toBeNull();
  });

  test("drops the court's reference when its recipient is changed", async () => {
    fakes.server.lawyer.addMessage({
      subject: 'Urteil',
      otherReference: '12 O 4711/26',
    });
    await renderMessage(fakes, /Urteil/);
    await pressButton('Reply');
    await pressButton('Send');

    await pressButton('Change recipient');
    await pressButton('Back');

    expect(screen.getByLabelText('Their reference')).toHaveDisplayValue('');
  });
});

describe('a message that was refused offline', () => {
  beforeEach(async () => {
    await renderDraft(fakes);
    await setConnected(fakes, false);
    await sendMessage();
    await screen.findByText('Not sent');
  });

  test('says that sending requires a connection', () => {
    expect(screen.getByText('Sending requires a connection')).toBeOnTheScreen();
  });

  test('is counted on the folder list until it is discarded', async () => {
    await pressButton('Close');
    await pressButton('Keep draft');
    await pressButton('Back');
    await pressButton('1 message not sent');

    await pressButton('Discard draft Berufung');
    await pressButton('Discard draft');
    await pressButton('Back');

    expect(queryButton('1 message not sent')).toBeNull();
  });
});

describe('a message whose delivery is unknown', () => {
  let restoreSettling: () => void;

  beforeEach(async () => {
    await renderDraft(fakes);
    fakes.server.dropRequests(SEND_ROUTE);
    restoreSettling = fakes.server.dropRequests(SETTLE_ROUTE);
    await sendMessage();
  });

  test('cannot be discarded from Drafts', async () => {
    await pressButton('Close');

    expect(getButton(/^Delivery unknown, /)).toBeOnTheScreen();
    expect(queryButton(/^Discard draft/)).toBeNull();
  });

  test('is not called "not sent" on the folder list', async () => {
    await pressButton('Close');
    await pressButton('Back');

    expect(getButton('Delivery unknown for 1 message')).toBeOnTheScreen();
    expect(queryButton('1 message not sent')).toBeNull();
  });

  test('offers Send again once a check finds that it did not arrive', async () => {
    restoreSettling();

    await pressButton('Check again');

    expect(screen.getByText(/It is safe to send again/)).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });
});

test('a send that fails after the user left Compose is reported', async () => {
  await renderDraft(fakes);
  const releaseRequest = fakes.server.holdRequests(SEND_ROUTE);
  await sendMessage();
  await pressButton('Close');
  fakes.server.court.isClosed = true;

  await flushUpdates(releaseRequest);

  expect(screen.getByText('1 message not sent')).toBeOnTheScreen();
});

test('S9: a closed mailbox is named at the recipients field', async () => {
  await renderDraft(fakes);
  fakes.server.court.isClosed = true;

  await sendMessage();

  expect(screen.getByLabelText('To')).toHaveTextContent(
    /Remove Landgericht Köln or choose another mailbox/,
  );
});

test('a revoked certificate is given as the reason', async () => {
  await renderDraft(fakes);
  fakes.server.lawyer.certificates.revokeAll();

  await sendMessage();

  expect(screen.getByText(/^The certificate was revoked/)).toBeOnTheScreen();
});

test('a corrupt draft is reported on the folder list', async () => {
  const { accountId, draftId } = await storeDraft(fakes);
  const rowKey = `mailbox/${accountId}/outbox/item/${draftId}`;
  fakes.device.keyValueStore.rows.set(rowKey, 'corrupt');
  await renderFolderList(fakes);

  await pressButton('1 draft is damaged');

  expect(screen.getByText('A draft could not be read')).toBeOnTheScreen();
});

describe('offline, with a message whose text is not cached', () => {
  beforeEach(async () => {
    fakes.server.lawyer.addMessage({ subject: 'Urteil' });
    fakes.server.dropRequests('GET /messages/:id');
    await renderMessage(fakes, /Urteil/);
    await setConnected(fakes, false);
  });

  test('Reply opens without a quote', async () => {
    await pressButton('Reply');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Re: Urteil');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('Forward is refused, as it would lose the attachments', async () => {
    await pressButton('Forward');

    expect(
      screen.getByText(/Forwarding it requires a connection/),
    ).toBeOnTheScreen();
  });
});

test('the progress of an upload does not render the form', async () => {
  const { server } = fakes;
  const renderFields = jest.spyOn(draftFields, 'DraftFields');
  const content = Buffer.alloc(100);
  await renderDraft(fakes);
  await addFiles(
    fakes,
    ['K1.pdf', 'K2.pdf'].map(fileName => ({ fileName, content })),
  );
  const releaseFirstUpload = server.holdRequests(UPLOAD_ROUTE, { times: 1 });
  await sendMessage();
  server.holdRequests(UPLOAD_ROUTE);
  renderFields.mockClear();

  await flushUpdates(releaseFirstUpload);

  expect(screen.getByText('100 B of 200 B')).toBeOnTheScreen();
  expect(renderFields).not.toHaveBeenCalled();
});
