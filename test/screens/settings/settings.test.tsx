import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/constants/time';
import { confirmReceipt, trashMessages } from '../../../src/reducers/mail';
import { storeDraft } from '../../support/accountSteps';
import { spendTimeInBackground, WRONG_PIN } from '../../support/lockSteps';
import {
  enterPin,
  flushUpdates,
  renderApp,
  renderUnlockedApp,
} from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
} from '../../support/testStore';

let server: Fakes['server'];
let device: Fakes['device'];

beforeEach(() => {
  ({ server, device } = createFakes());
});

describe('Settings', () => {
  beforeEach(async () => {
    await renderUnlockedApp({ server, device });
    await pressButton('Settings');
  });

  test('shows the version', () => {
    expect(screen.getByText('Siegelpost 1.0.0')).toBeOnTheScreen();
  });

  test('does not offer biometrics if nothing is enrolled', () => {
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('Change PIN counts a wrong current PIN', async () => {
    await pressButton('Change PIN');

    await enterPin(WRONG_PIN);

    expect(screen.getByText(/^Wrong PIN. 4 attempts left/)).toBeOnTheScreen();
  });

  test('Change PIN asks for the current PIN again after a lock', async () => {
    await pressButton('Change PIN');
    await enterPin(APP_PIN);

    await flushUpdates(() => spendTimeInBackground(device, 6 * MINUTE_MS));
    await enterPin(APP_PIN);

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test('the removal sheet names the mailbox', async () => {
    await pressButton(/Dr. Anna Berger/);

    await pressButton('Remove mailbox');

    expect(
      screen.getByText(/drafts of Dr. Anna Berger are deleted/),
    ).toBeOnTheScreen();
  });

  test('a cancelled removal keeps the mailbox', async () => {
    await pressButton(/Dr. Anna Berger/);

    await pressButton('Remove mailbox');
    await pressButton('Cancel');

    expect(screen.getByText(server.lawyer.safeId)).toBeOnTheScreen();
  });

  test('removing the last mailbox shows Welcome without a crash', async () => {
    await pressButton(/Dr. Anna Berger/);

    await pressButton('Remove mailbox');
    await pressButton('Remove mailbox');

    expect(screen.getByText(/^Your secure mailbox/)).toBeOnTheScreen();
    expect(device.reportedCrashes).toEqual([]);
  });
});

test('removing a mailbox first says what has not been sent', async () => {
  const message = server.lawyer.addMessage({ ackState: 'pending' });
  const store = await createUnlockedStore({ server, device });
  const accountId = getAccountId(store, server.lawyer);
  device.network.setConnected(false);
  await store.dispatch(confirmReceipt(accountId, message.id, '2026-03-10'));
  await store.dispatch(trashMessages(accountId, [message.id]));
  await storeDraft(store, accountId, 'Berufung');
  await renderApp(device);
  await enterPin(APP_PIN);

  await pressButton('Settings');
  await pressButton(/Dr. Anna Berger/);
  await pressButton('Remove mailbox');

  expect(
    screen.getByText(
      'Not sent yet, and will be lost: 1 receipt answer, 1 draft, 1 change to a message.',
    ),
  ).toBeOnTheScreen();
});
