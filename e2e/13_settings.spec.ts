import { expect, test } from './support/test';

const NEW_PIN = '135791';

test('the chosen theme survives a restart', async ({ page, app }) => {
  await app.start();
  await app.getButton('Settings').click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await app.restart();

  await expect(app.getHeading('Enter your PIN')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('a changed PIN unlocks after a restart', async ({ page, app }) => {
  await app.start();
  await app.getButton('Settings').click();

  await app.getButton('Change PIN').click();
  await app.enterPin();
  await expect(app.getHeading('Choose a new PIN')).toBeVisible();
  await app.enterPin(NEW_PIN);
  await app.enterPin(NEW_PIN);
  await expect(page.getByText('PIN changed')).toBeVisible();

  await app.restart();
  // As with a hardware keyboard.
  await page.getByLabel(/^PIN, /).pressSequentially(NEW_PIN);
  await expect(app.getButton(/^Inbox/)).toBeVisible();
});

test('clearing the cache offline warns, wipes the mail and keeps the mailbox', async ({
  page,
  app,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await app.start();
  await expect(app.getButton('Inbox, 1 unread')).toBeVisible();
  await device.setOffline(true);
  await app.getButton('Settings').click();

  await app.getButton('Clear cache').click();
  const sheet = page.getByRole('dialog', { name: 'Clear the cache?' });
  await expect(sheet).toContainText('Mail cannot be loaded right now');
  await sheet.getByRole('button', { name: 'Clear cache' }).click();
  await expect(page.getByText('Cache cleared')).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton(/^Inbox/).click();
  await expect(app.getHeading('Inbox')).toBeVisible();
  await expect(page.getByText('Urteil')).toHaveCount(0);
});
