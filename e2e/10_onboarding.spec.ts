import { revokeCertificate } from '../server/src/certificates/certificates';
import { DAY_MS } from '../src/constants/time';
import { expect, test } from './support/test';

const INVALID_CODE_TEXT =
  'Code invalid or expired — generate a new one in the web application';

test('Acceptance check 1: a valid code and certificate PIN lead to the PIN setup and the folder list', async ({
  page,
  app,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await app.open();

  await app.getButton('Add mailbox').click();
  await expect(
    page.getByText('Hold the QR code inside the frame'),
  ).toBeVisible();

  await device.scanCode(await lawyer.createTransferCode());
  await expect(page.getByText(lawyer.safeId)).toBeVisible();

  await app.enterCertificatePin(lawyer.certificatePin);
  await expect(app.getHeading('Choose an app PIN')).toBeVisible();

  await app.setUpPin();
  await expect(
    page.getByRole('button', { name: `Active: ${lawyer.name}` }),
  ).toBeVisible();
  await expect(app.getButton(/^Inbox, 1 unread/)).toBeVisible();
});

test('Acceptance check 2: a denied camera shows an explanation with a link to the settings', async ({
  page,
  app,
  device,
}) => {
  await device.updateSettings({ isCameraAllowed: false });
  await app.open();

  await app.getButton('Add mailbox').click();
  await expect(app.getHeading('Camera access is turned off')).toBeVisible();
  await app.checkAccessibility();

  await app.getButton('Open settings').click();
  await device.allowCameraInSettings();
  await expect(
    page.getByText('Hold the QR code inside the frame'),
  ).toBeVisible();
});

test('setting up and syncing call no other host', async ({ page, app }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await app.start();

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

test.describe('on the scanner', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.getButton('Add mailbox').click();
  });

  test('an expired code and a wrong certificate PIN store nothing and allow a retry', async ({
    page,
    app,
    device,
    lawyer,
  }) => {
    await device.scanCode(await lawyer.createTransferCode({ isExpired: true }));
    await expect(page.getByText(INVALID_CODE_TEXT)).toBeVisible();

    await device.scanCode(await lawyer.createTransferCode());
    await app.enterCertificatePin('wrong');
    await expect(page.getByRole('alert')).toContainText(
      'Wrong certificate PIN',
    );
    expect(await device.listKeychainItems()).toEqual({});

    await app.enterCertificatePin(lawyer.certificatePin);
    await expect(app.getHeading('Choose an app PIN')).toBeVisible();
  });

  test('each reason for which the backend refuses a certificate has its own message', async ({
    page,
    app,
    backend,
    device,
    colleague,
    firm,
    lawyer,
  }) => {
    const expectRefusal = async (
      code: string,
      pin: string,
      expectedText: string,
    ) => {
      await device.scanCode(code);
      await app.enterCertificatePin(pin);
      await expect(page.getByRole('alert')).toContainText(expectedText);
      await app.getButton('Back').click();
    };
    await revokeCertificate(backend.context, lawyer.credentials.fingerprint);
    backend.clock.advance(22 * DAY_MS);
    const colleagueCode = await colleague.createTransferCode();

    await expectRefusal(
      colleagueCode.replace(colleague.safeId, firm.safeId),
      colleague.certificatePin,
      'not registered for this mailbox',
    );
    await expectRefusal(
      await lawyer.createTransferCode(),
      lawyer.certificatePin,
      'This certificate was revoked',
    );
    await expectRefusal(
      await firm.createTransferCode(),
      firm.certificatePin,
      'This certificate has expired',
    );
  });
});
