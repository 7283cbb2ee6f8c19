import { HOUR_MS, MINUTE_MS } from '../src/constants/time';
import type { AppDriver } from './support/app';
import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

const WRONG_PIN = '000000';
const COUNTDOWN_PATTERN = /^Try again in \d+ s$/;

async function enterWrongPins(app: AppDriver, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await app.enterPin(WRONG_PIN);
  }
}

test('Acceptance check 3: five wrong PINs block entry for 60 s with a countdown', async ({
  page,
  app,
  device,
}) => {
  await app.start();
  await app.restart();

  await enterWrongPins(app, 5);
  await expect(page.getByText('Too many wrong attempts')).toBeVisible();
  await expect(app.getButton('1')).toBeDisabled();
  const countdown = page.getByText(COUNTDOWN_PATTERN);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await app.checkAccessibility();

  await device.advanceClock(MINUTE_MS);
  await app.enterPin();
  await expect(app.getButton(/^Inbox/)).toBeVisible();
});

test('Acceptance check 4: after 6 minutes in the background, biometrics open the last screen', async ({
  app,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await app.start({ biometrics: true });
  await app.getButton(/^Inbox/).click();
  await app.getButton(/Urteil/).click();
  const subject = app.getHeading('Urteil');
  await expect(subject).toBeVisible();

  await device.spendMinutesInBackground(6);
  await expect(device.biometricPrompt).toBeVisible();
  await expect(subject).toBeHidden();

  await device.answerBiometricPrompt(true);
  await expect(subject).toBeVisible();
});

test('L4: a file picked after 6 minutes in the picker is in the draft after unlocking', async ({
  page,
  app,
  device,
}) => {
  await app.start();
  await app.getButton('Compose').click();
  await page.getByLabel('Subject').fill('Berufung');
  const chooserPromise = page.waitForEvent('filechooser');
  await app.getButton('Add files').click();
  const chooser = await chooserPromise;

  await device.spendMinutesInBackground(6);
  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await chooser.setFiles(await createPdfFile('Berufung.pdf'));
  await app.enterPin();

  await expect(page.getByText('Berufung.pdf')).toBeVisible();
  await expect(page.getByLabel('Subject')).toHaveValue('Berufung');
});

test('an open sheet is neither shown nor read out while locked', async ({
  page,
  app,
  device,
  lawyer,
}) => {
  await app.start();
  await app.getButton(/^Switch mailbox/).click();
  await expect(page.getByRole('dialog', { name: 'Mailboxes' })).toBeVisible();

  await device.spendMinutesInBackground(6);

  await expect(app.getHeading('Enter your PIN')).toBeVisible();
  await expect(
    page.getByText(lawyer.name).filter({ visible: true }),
  ).toHaveCount(0);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(lawyer.name);
});

test('a changed enrolment turns biometrics off, with the reason, until they are turned on again', async ({
  page,
  app,
  device,
}) => {
  await app.start({ biometrics: true });
  await device.changeBiometricsEnrolment();

  await app.restart();
  await expect(page.getByRole('alert')).toContainText(
    'Biometric unlock was turned off',
  );
  await app.checkAccessibility();

  await app.enterPin();
  await app.getButton('Settings').click();
  const biometricsSwitch = page.getByRole('switch', {
    name: 'Unlock with biometrics',
  });
  await expect(biometricsSwitch).not.toBeChecked();

  await biometricsSwitch.click();
  await device.answerBiometricPrompt(true);
  await expect(biometricsSwitch).toBeChecked();
});

test('ten wrong PINs offer a reset that removes everything', async ({
  page,
  app,
  device,
}) => {
  await app.start();
  await app.restart();
  await enterWrongPins(app, 5);
  for (let attempt = 6; attempt <= 10; attempt++) {
    await expect(page.getByText('Too many wrong attempts')).toBeVisible();
    await device.advanceClock(HOUR_MS);
    await app.enterPin(WRONG_PIN);
  }

  await app.getButton('Forgot your PIN? Reset the app').click();
  await expect(
    page.getByRole('dialog', { name: 'Reset Siegelpost?' }),
  ).toBeVisible();
  await app.getButton('Reset and remove everything').click();

  await expect(app.getButton('Add mailbox')).toBeVisible();
  expect(await device.listKeychainItems()).toEqual({});
});
