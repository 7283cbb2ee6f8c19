import type { Page } from '@playwright/test';

import { DAY_MS } from '../src/constants/time';
import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

async function openMailboxPage(page: Page, mailboxName: string) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: mailboxName }).click();
  await expect(page.getByText('Fingerprint (SHA-256)')).toBeVisible();
}

async function openRemovalSheet(page: Page) {
  await page.getByRole('button', { name: 'Remove mailbox' }).click();
  return page.getByRole('dialog', { name: /^Remove / });
}

test('Acceptance check 11: switching the mailbox changes the header, the folders and the mail', async ({
  page,
  app,
  court,
  firm,
  lawyer,
}) => {
  await lawyer.createFolder('Arbeitsrecht');
  await firm.createFolder('Buchhaltung');
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await court.sendMail([firm], { subject: 'Ladung', requestAck: true });
  await app.start({ mailboxes: [lawyer, firm] });
  await expect(app.getButton(/^Arbeitsrecht/)).toBeVisible();

  await page
    .getByRole('button', { name: 'Another mailbox needs attention' })
    .click();
  const firmRow = page.getByRole('button', {
    name: `${firm.name}, 1 unread, 1 receipt to answer`,
  });
  await expect(firmRow).toBeVisible();
  await app.checkAccessibility();
  await firmRow.click();

  await expect(
    page.getByRole('button', { name: `Active: ${firm.name}` }),
  ).toBeVisible();
  await expect(app.getButton(/^Buchhaltung/)).toBeVisible();
  await expect(page.getByText('Arbeitsrecht')).toHaveCount(0);
  await app.getButton(/^Inbox/).click();
  await expect(app.getButton(/Ladung/)).toBeVisible();
  await expect(page.getByText('Urteil')).toHaveCount(0);
});

test('an expired certificate blocks syncing, keeps the cache and can be replaced', async ({
  page,
  app,
  backend,
  court,
  firm,
}) => {
  await court.sendMail([firm], { subject: 'Ladung' });
  await app.start({ mailboxes: [firm] });
  await expect(
    page.getByText(/^Certificate expires in 2\d days$/),
  ).toBeVisible();
  await expect(app.getButton('Inbox, 1 unread')).toBeVisible();

  backend.clock.advance(22 * DAY_MS);
  await app.restartAndUnlock();
  await expect(
    page.getByText('Certificate expired', { exact: true }),
  ).toBeVisible();
  await app.checkAccessibility();
  await app.getButton(/^Inbox/).click();
  await expect(app.getButton(/Ladung/)).toBeVisible();
  await app.getButton('Back').click();

  await app.getButton('Replace certificate').click();
  const renewedFirm = await backend.createMailbox({
    safeId: firm.safeId,
    name: firm.name,
  });
  await app.addMailbox(renewedFirm);

  await expect(page.getByText('Certificate replaced')).toBeVisible();
  await expect(app.getButton('Inbox, 1 unread')).toBeVisible();
  await expect(app.getButton('Replace certificate')).toBeHidden();
});

test('a mailbox that is already added offers to replace its certificate', async ({
  page,
  app,
  device,
  lawyer,
}) => {
  await app.start();
  await app.getButton('Settings').click();
  await app.getButton('Add mailbox').click();

  await device.scanCode(await lawyer.createTransferCode());
  await expect(page.getByRole('alert')).toContainText('already added');
  await app.checkAccessibility();
  await app.getButton('Replace certificate').click();
  await app.enterCertificatePin(lawyer.certificatePin);

  await expect(page.getByText('Certificate replaced')).toBeVisible();
  await expect(app.getHeading('Settings')).toBeVisible();
  await expect(page.getByRole('button', { name: lawyer.name })).toHaveCount(1);
});

test('removing the active mailbox activates the other', async ({
  page,
  app,
  firm,
  lawyer,
}) => {
  await app.start({ mailboxes: [lawyer, firm] });

  await openMailboxPage(page, lawyer.name);
  const sheet = await openRemovalSheet(page);
  await sheet.getByRole('button', { name: 'Remove mailbox' }).click();

  await expect(app.getHeading('Settings')).toBeVisible();
  await app.getButton('Back').click();
  await expect(
    page.getByRole('button', { name: `Active: ${firm.name}` }),
  ).toBeVisible();
});

test('removing the last mailbox deletes its data and returns to Welcome @tablet', async ({
  page,
  app,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], {
    requestAck: true,
    files: [await createPdfFile('Urteil.pdf')],
  });
  await app.start();
  await expect.poll(() => device.listFiles()).not.toEqual([]);

  await openMailboxPage(page, lawyer.name);
  const sheet = await openRemovalSheet(page);
  await expect(sheet).toBeVisible();
  await app.checkAccessibility();
  await sheet.getByRole('button', { name: 'Remove mailbox' }).click();

  await expect(app.getHeading(/^Your secure mailbox/)).toBeVisible();
  await expect.poll(() => device.listKeychainItems()).toEqual({});
  expect(await device.listFiles()).toEqual([]);
});
