import { addDays, getLegalDay } from '@siegelpost/contract';

import { DAY_MS } from '../src/constants/time';
import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

test('Acceptance check 7: confirming a receipt changes the badge for good (A2, A3)', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], {
    subject: 'Urteil',
    requestAck: true,
    files: [await createPdfFile('Urteil.pdf')],
  });
  await app.start();
  await expect(mail.getButton(/^1 receipt to answer/)).toBeVisible();
  await mail.openFolder('Inbox');
  await expect(mail.getRow('Urteil')).toContainText('Receipt requested');
  await mail.openMessage('Urteil');
  await mail.getButton('Confirm receipt').click();
  await expect(page.getByRole('dialog')).toContainText('Not opened');

  await mail.getButton(/^Confirm as of/).click();

  await expect(mail.getHeading('Confirmed')).toBeVisible();
  await expect(mail.getButton('Confirm receipt')).toBeHidden();
  await expect(mail.getButton('Reject')).toBeHidden();
  expect(await lawyer.findMessage('Urteil')).toMatchObject({
    ackState: 'confirmed',
  });
  await mail.showPreviousPane();
  await court.sendMail([lawyer], { subject: 'Ladung' });
  await mail.getButton('Refresh').click();
  await expect(mail.getRow('Ladung')).toBeVisible();
  await expect(mail.getRow('Urteil')).toHaveText(/Confirmed$/);
});

test('Acceptance check 8: rejecting a receipt needs a reason', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Urteil');
  await mail.getButton('Reject').click();
  await expect(mail.getButton('Reject receipt')).toBeDisabled();
  await page.getByLabel('Reason (required)').fill('Seite 3 fehlt.');

  await mail.getButton('Reject receipt').click();

  await expect(mail.getHeading('Rejected')).toBeVisible();
  expect(await lawyer.findMessage('Urteil')).toMatchObject({
    ackState: 'rejected',
    ackRejectReason: 'Seite 3 fehlt.',
  });
});

test('A1: a date from arrival to today is picked offline and survives a restart', async ({
  page,
  app,
  mail,
  backend,
  device,
  court,
  lawyer,
}) => {
  const arrivalDay = addDays(getLegalDay(Date.now()), -2);
  backend.clock.set(new Date(`${arrivalDay}T10:00:00Z`));
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  backend.clock.reset();
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Urteil');
  await device.setOffline(true);
  await mail.getButton('Confirm receipt').click();
  await mail.getButton('Change date of receipt').click();
  const days = page.getByRole('radio');
  await expect(days).toHaveText([/Today/, /\d{4}$/, /Day of arrival/]);
  await app.checkAccessibility();
  await days.last().click();
  await mail.getButton(/^Confirm as of/).click();

  await expect(mail.getHeading('Confirmed · not sent')).toBeVisible();
  await mail.showPreviousPane();
  await expect(mail.getRow('Urteil')).toContainText('Confirmed · not sent');
  await app.restartAndUnlock();
  await mail.getButton('1 receipt answer not sent').click();
  await expect(mail.getButton(/^Discard: Confirm receipt/)).toBeVisible();

  await device.setOffline(false);

  await expect(mail.getHeading('Nothing is waiting')).toBeVisible();
  expect(await lawyer.findMessage('Urteil')).toMatchObject({
    ackState: 'confirmed',
    ackReceivedOn: arrivalDay,
  });
});

test('the open receipts of all folders are listed oldest first', async ({
  app,
  mail,
  backend,
  court,
  lawyer,
}) => {
  backend.clock.set(new Date(Date.now() - 3 * DAY_MS));
  await court.sendMail([lawyer], { subject: 'Ladung', requestAck: true });
  backend.clock.reset();
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  await lawyer.applyAction((await lawyer.findMessage('Ladung')).id, 'trash');
  await app.start();

  await mail.getButton(/^2 receipts to answer/).click();

  await expect(mail.getRow('Ladung')).toContainText('Trash');
  const older = await mail.getCenter(mail.getRow('Ladung'));
  const newer = await mail.getCenter(mail.getRow('Urteil'));
  expect(older.y).toBeLessThan(newer.y);
});
