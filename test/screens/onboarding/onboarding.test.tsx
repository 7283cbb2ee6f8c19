import { screen } from '@testing-library/react-native';

import { enterPin, flushUpdates, renderApp } from '../../support/renderApp';
import { enterText, getButton, pressButton } from '../../support/screenSteps';
import {
  CERTIFICATE_PIN,
  createTransferCode,
} from '../../support/testCertificates';
import { createFakes, type Fakes } from '../../support/testContext';
import { APP_PIN, createUnlockedStore } from '../../support/testStore';

let server: Fakes['server'];
let device: Fakes['device'];
let code: string;

function scanCode(text: string) {
  return flushUpdates(() => device.camera.scanCode(text));
}

async function openScanner() {
  await renderApp(device);
  await pressButton('Add mailbox');
}

async function submitCertificatePin(pin: string) {
  await enterText('Certificate PIN', pin);
  await pressButton('Continue');
}

async function openPinSetup() {
  await openScanner();
  await scanCode(code);
  await submitCertificatePin(CERTIFICATE_PIN);
  await screen.findByText('Choose an app PIN');
}

beforeEach(async () => {
  ({ server, device } = createFakes());
  code = await createTransferCode(server, server.lawyer);
});

describe('Welcome', () => {
  beforeEach(() => renderApp(device));

  test('names the transfer page', () => {
    expect(screen.getByText(`${server.url}/transfer`)).toBeOnTheScreen();
  });

  test('says that the app is not connected to beA', () => {
    expect(
      screen.getByText(/Not connected to the official beA/),
    ).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  test('links to the system settings if the camera is denied', async () => {
    device.camera.isPermissionGranted = false;
    await openScanner();

    await pressButton('Open settings');

    expect(device.camera.openedSettingsCount).toBe(1);
  });

  test('restarts a camera that failed', async () => {
    await openScanner();
    await flushUpdates(() => device.camera.view.getProps().onUnavailable());
    expect(device.camera.view.isMounted()).toBe(false);

    await pressButton('Try again');

    expect(device.camera.view.isMounted()).toBe(true);
  });

  test('checks a code once, however often the camera reports it', async () => {
    server.failRequests(/transfers/, 'unavailable');
    await openScanner();

    await scanCode(code);
    await scanCode(code);

    expect(server.getRequests(/transfers/)).toHaveLength(1);
  });

  test('retries a code that was scanned offline', async () => {
    await openScanner();
    server.isOffline = true;
    await scanCode(code);
    await screen.findByText(/^No connection/);

    server.isOffline = false;
    await pressButton('Try again');

    expect(screen.getByLabelText('Certificate PIN')).toBeOnTheScreen();
  });

  test('stops the camera under Certificate PIN', async () => {
    await openScanner();

    await scanCode(code);

    expect(device.camera.view.getProps().isActive).toBe(false);
  });

  test('accepts the same code again after going back', async () => {
    await openScanner();
    await scanCode(code);
    await pressButton('Back');

    await scanCode(code);

    expect(screen.getByLabelText('Certificate PIN')).toBeOnTheScreen();
  });
});

describe('Certificate PIN', () => {
  beforeEach(async () => {
    await openScanner();
    await scanCode(code);
  });

  test('keeps the typed PIN when there is no connection', async () => {
    server.isOffline = true;

    await submitCertificatePin(CERTIFICATE_PIN);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Certificate PIN')).toHaveDisplayValue(
      CERTIFICATE_PIN,
    );
  });

  test('masks the PIN until it is revealed', async () => {
    expect(screen.getByLabelText('Certificate PIN')).toHaveProp(
      'secureTextEntry',
      true,
    );

    await pressButton('Show PIN');

    expect(screen.getByLabelText('Certificate PIN')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('App PIN setup', () => {
  test('starts again if the two PINs differ', async () => {
    await openPinSetup();

    await enterPin(APP_PIN);
    await enterPin('111111');

    expect(screen.getByText(/did not match/)).toBeOnTheScreen();
    expect(screen.getByText('Choose an app PIN')).toBeOnTheScreen();
  });

  test('skips the biometrics offer if nothing is enrolled', async () => {
    await openPinSetup();

    await enterPin(APP_PIN);
    await enterPin(APP_PIN);

    expect(getButton(/^Inbox/)).toBeOnTheScreen();
  });

  test.each([
    ['Use biometrics', true],
    ['Not now', false],
  ])(
    'ends on the folder list after "%s"',
    async (buttonName, isKeyExpected) => {
      device.biometrics.enrolledKind = 'fingerprint';
      await openPinSetup();
      await enterPin(APP_PIN);
      await enterPin(APP_PIN);

      await pressButton(buttonName);

      expect(getButton(/^Inbox/)).toBeOnTheScreen();
      expect(device.biometrics.hasValidKey).toBe(isKeyExpected);
    },
  );
});

describe('a failed start', () => {
  beforeEach(() => createUnlockedStore({ server, device }));

  test('can be retried if the secure store was unavailable', async () => {
    device.secureStore.isUnavailable = true;
    await renderApp(device);

    device.secureStore.isUnavailable = false;
    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('leads to a new setup if the keys are lost', async () => {
    device.secureStore.loseKeys();
    await renderApp(device);
    expect(screen.getByText('Set up Siegelpost again')).toBeOnTheScreen();

    await pressButton('Set up again');
    await pressButton('Reset and remove everything');

    expect(getButton('Add mailbox')).toBeOnTheScreen();
  });
});
