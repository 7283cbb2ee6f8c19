import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../src/constants/time';
import { confirmReceipt } from '../../../src/reducers/mail';
import {
  deleteSecureItems,
  replaceLawyerCertificate,
} from '../../support/accountSteps';
import { enterPin, renderApp } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';
import { registerCertificate } from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
} from '../../support/testStore';

const ATTENTION_PATTERN = /Another mailbox needs attention/;

let server: Fakes['server'];
let device: Fakes['device'];

function enrolBothMailboxes() {
  return createUnlockedStore({ server, device }, [server.lawyer, server.firm]);
}

async function restartRenderedApp() {
  await renderApp(device);
  await enterPin(APP_PIN);
}

beforeEach(() => {
  ({ server, device } = createFakes());
});

describe('the switcher', () => {
  test('does not mark another mailbox for unread mail alone', async () => {
    server.firm.addMessage({ read: false });
    await enrolBothMailboxes();

    await restartRenderedApp();

    expect(
      getButton('Switch mailbox. Active: Dr. Anna Berger'),
    ).toBeOnTheScreen();
  });

  test('marks another mailbox with an open receipt', async () => {
    server.firm.addMessage({ ackState: 'pending' });
    await enrolBothMailboxes();

    await restartRenderedApp();

    expect(
      screen.getByRole('button', { name: ATTENTION_PATTERN }),
    ).toBeOnTheScreen();
  });

  test('marks another mailbox with an unsent answer, and counts it', async () => {
    const message = server.firm.addMessage({ ackState: 'pending', read: true });
    const store = await enrolBothMailboxes();
    device.network.setConnected(false);
    await store.dispatch(
      confirmReceipt(
        getAccountId(store, server.firm),
        message.id,
        '2026-03-10',
      ),
    );
    await restartRenderedApp();

    await pressButton(ATTENTION_PATTERN);

    expect(
      getButton('Berger & Kollegen, Nothing unread, 1 not sent'),
    ).toBeOnTheScreen();
  });
});

describe('the certificate banner', () => {
  test.each([
    [30, 'Certificate expires in 30 days'],
    [1, 'Certificate expires tomorrow'],
    [0.25, 'Certificate expires today'],
  ])('warns %d days before the expiry', async (dayCount, expectedText) => {
    const expiresAt = device.clock.getTrueTime() + dayCount * DAY_MS;
    const store = await enrolBothMailboxes();
    await replaceLawyerCertificate(
      store,
      server,
      registerCertificate(server.lawyer, expiresAt),
    );

    await restartRenderedApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Certificate expired', () => server.lawyer.certificates.expireAll()],
    ['Certificate revoked', () => server.lawyer.certificates.revokeAll()],
    [
      'Certificate missing on this device',
      () => deleteSecureItems(device, 'certificate/'),
    ],
  ])('shows "%s"', async (expectedText, causeFailure) => {
    await enrolBothMailboxes();
    causeFailure();

    await restartRenderedApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('retries a failed re-authentication', async () => {
    await enrolBothMailboxes();
    server.isUnauthorized = true;
    await restartRenderedApp();
    expect(screen.getByText('Could not sign in again')).toBeOnTheScreen();

    server.isUnauthorized = false;
    await pressButton('Try again');

    expect(screen.queryByText('Could not sign in again')).toBeNull();
  });

  test('offers to set up a mailbox whose data key is lost', async () => {
    const store = await enrolBothMailboxes();
    deleteSecureItems(device, `dataKey/v1/${getAccountId(store, server.firm)}`);
    await restartRenderedApp();

    await pressButton('Set up again');

    expect(screen.getByText('Scan QR code')).toBeOnTheScreen();
  });
});
