import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { enableBiometrics } from '../../../src/reducers/lock';
import type { AppStore } from '../../../src/reducers/store';
import { storeDraft } from '../../support/accountSteps';
import {
  failPinAttempts,
  spendTimeInBackground,
  WRONG_PIN,
} from '../../support/lockSteps';
import { enterPin, flushUpdates, renderApp } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/screenSteps';
import { createFakes, type Fakes } from '../../support/testContext';
import {
  APP_PIN,
  createUnlockedStore,
  getAccountId,
} from '../../support/testStore';

const RESET_BUTTON_NAME = 'Forgot your PIN? Reset the app';

let server: Fakes['server'];
let device: Fakes['device'];
/** The run of the app before the one that a test renders. */
let previousStore: AppStore;

beforeEach(async () => {
  ({ server, device } = createFakes());
  previousStore = await createUnlockedStore({ server, device });
});

test('the delete key removes the last digit', async () => {
  await renderApp(device);
  await enterPin('123');

  await pressButton('Delete last digit');

  expect(screen.getByLabelText('PIN, 2 of 6 digits entered')).toBeOnTheScreen();
});

test('a wrong PIN says how many attempts are left', async () => {
  await renderApp(device);

  await enterPin(WRONG_PIN);

  expect(screen.getByText(/^Wrong PIN. 4 attempts left/)).toBeOnTheScreen();
});

test('an attempt that cannot be stored is explained', async () => {
  await renderApp(device);
  device.disk.isFull = true;

  await enterPin(APP_PIN);

  expect(screen.getByText(/Check that there is free space/)).toBeOnTheScreen();
});

test('the fifth wrong PIN starts a countdown from 60 s', async () => {
  await failPinAttempts(previousStore, device, 4);
  await renderApp(device);

  await enterPin(WRONG_PIN);
  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();

  await flushUpdates(() => device.clock.advance(59 * SECOND_MS));
  expect(screen.getByText('Try again in 1 s')).toBeOnTheScreen();
  expect(getButton('1')).toBeDisabled();
});

test('nine wrong PINs do not offer the reset', async () => {
  await failPinAttempts(previousStore, device, 9);

  await renderApp(device);

  expect(screen.getByText('Try again in 16 min 0 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: RESET_BUTTON_NAME })).toBeNull();
});

test('the reset says what has not been sent', async () => {
  await storeDraft(
    previousStore,
    getAccountId(previousStore, server.lawyer),
    'Berufung',
  );
  await failPinAttempts(previousStore, device, 10);
  await renderApp(device);

  await pressButton(RESET_BUTTON_NAME);

  expect(
    screen.getByText('Not sent yet, and will be lost: 1 draft.'),
  ).toBeOnTheScreen();
});

test('the lock hides the mailbox from screen readers', async () => {
  await renderApp(device);
  await enterPin(APP_PIN);
  expect(screen.getByText('Dr. Anna Berger')).toBeOnTheScreen();

  await flushUpdates(() => spendTimeInBackground(device, 6 * MINUTE_MS));

  expect(screen.queryByText('Dr. Anna Berger')).toBeNull();
});

describe('after a biometric prompt failed', () => {
  beforeEach(async () => {
    device.biometrics.enrolledKind = 'face';
    await previousStore.dispatch(
      enableBiometrics({ title: 'Enable', cancelLabel: 'Cancel' }),
    );
    device.biometrics.isRecognized = false;
    await renderApp(device);
    device.biometrics.isRecognized = true;
  });

  test('the PIN unlocks', async () => {
    await enterPin(APP_PIN);

    expect(getButton(/^Inbox/)).toBeOnTheScreen();
  });

  test('the keypad’s biometrics key prompts again', async () => {
    await pressButton('Unlock with biometrics');

    expect(getButton(/^Inbox/)).toBeOnTheScreen();
  });

  test('another 6 minutes in the background prompt again', async () => {
    await flushUpdates(() => spendTimeInBackground(device, 6 * MINUTE_MS));

    expect(
      await screen.findByRole('button', { name: /^Inbox/ }),
    ).toBeOnTheScreen();
  });

  test('the prompt does not reopen when it returns the focus to the app', async () => {
    await flushUpdates(() => device.appLifecycle.setState('inactive'));
    await flushUpdates(() => device.appLifecycle.setState('active'));

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});
