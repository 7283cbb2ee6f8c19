import type { Page } from '@playwright/test';
import { transferCodeSchema } from '@siegelpost/contract';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import type { DevMailbox } from '../dev/backend/devMailbox';
import { checkAccessibility } from './support/accessibility';
import { expect, test } from './support/test';

const PAGE_PATH = '/api/transfer';

async function submitForm(page: Page, safeId: string, fileBytes: Buffer) {
  await page.getByLabel('SAFE-ID').fill(safeId);
  await page.getByLabel('Certificate file').setInputFiles({
    name: 'Zertifikat.p12',
    mimeType: 'application/x-pkcs12',
    buffer: fileBytes,
  });
  await page.getByRole('button', { name: 'Show QR code' }).click();
}

function submitCertificate(page: Page, mailbox: DevMailbox) {
  return submitForm(page, mailbox.safeId, mailbox.getCertificateFile());
}

async function readQrCode(page: Page) {
  const screenshot = await page
    .getByRole('img', { name: 'QR code' })
    .screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? '';
}

function getError(page: Page) {
  return page.getByRole('alert').getByRole('paragraph');
}

test('the QR code of the transfer page sets a mailbox up', async ({
  page,
  app,
  device,
  lawyer,
}) => {
  await page.goto(PAGE_PATH);
  await submitCertificate(page, lawyer);
  const codeText = await readQrCode(page);
  await checkAccessibility(page);

  await app.open();
  await page.getByRole('button', { name: 'Add mailbox' }).click();
  await device.scanCode(codeText);
  await app.enterCertificatePin(lawyer.certificatePin);
  await app.setUpPin();

  await expect(
    page.getByRole('button', { name: `Active: ${lawyer.name}` }),
  ).toBeVisible();
});

test('neither the key nor the plain file leaves the browser', async ({
  page,
  lawyer,
}) => {
  let sentText = '';
  page.on('request', request => {
    sentText += `${request.url()} ${request.postData()}\n`;
  });

  await page.goto(PAGE_PATH);
  await submitCertificate(page, lawyer);
  const { key } = transferCodeSchema.parse(JSON.parse(await readQrCode(page)));

  expect(sentText).toContain('"ciphertext"');
  expect(sentText).not.toContain(key);
  expect(sentText).not.toContain(
    lawyer.getCertificateFile().toString('base64', 0, 300),
  );
});

test('a code expires after ten minutes, whatever the computer’s date, and can be renewed', async ({
  page,
  lawyer,
}) => {
  await page.clock.install({ time: '2020-01-01' });
  await page.goto(PAGE_PATH);
  await submitCertificate(page, lawyer);
  const firstCodeText = await readQrCode(page);
  await expect(page.getByRole('timer')).toHaveText(/Valid for 9:\d\d/);

  await page.clock.fastForward('10:00');
  await expect(page.getByRole('heading')).toHaveText('This code has expired');
  await page.getByRole('button', { name: 'Create a new code' }).click();

  const secondCodeText = await readQrCode(page);
  expect(secondCodeText).toContain(lawyer.safeId);
  expect(secondCodeText).not.toBe(firstCodeText);
});

test('the transfer page explains each failure and keeps the input', async ({
  page,
  context,
  lawyer,
}) => {
  const certificateFile = lawyer.getCertificateFile();
  const submitButton = page.getByRole('button', { name: 'Show QR code' });
  await page.goto(PAGE_PATH);

  await submitButton.click();
  await expect(getError(page)).toHaveText('Enter the SAFE-ID of your mailbox.');

  await submitForm(page, 'DE.BRAK.unknown', certificateFile);
  await expect(getError(page)).toContainText('No mailbox has this SAFE-ID');
  await expect(page.getByLabel('SAFE-ID')).toBeFocused();

  await submitForm(
    page,
    lawyer.safeId,
    Buffer.from(lawyer.credentials.certificatePem),
  );
  await expect(getError(page)).toContainText('not a certificate file');
  await checkAccessibility(page);

  await submitForm(
    page,
    lawyer.safeId,
    Buffer.concat([certificateFile], 30_000),
  );
  await expect(getError(page)).toContainText('This file is too large');

  await context.setOffline(true);
  await submitCertificate(page, lawyer);
  await expect(getError(page)).toContainText('The server cannot be reached');

  await context.setOffline(false);
  await submitButton.click();
  expect(await readQrCode(page)).toContain(lawyer.safeId);
});
