import { failRequests } from './support/failRequests';
import { expect, test } from './support/test';

test('Acceptance check 10: an offline move shows at once and reaches the server on reconnect', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  const inboxId = await lawyer.getFolderId('inbox');
  const target = await lawyer.createFolder('Berufung', inboxId);
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Urteil');
  await device.setOffline(true);

  await mail.getButton('Move').click();
  await expect(mail.getButton('Inbox, Current folder')).toBeDisabled();
  await page.getByRole('searchbox').fill('berufng');
  await expect(mail.getFolder('Sent')).toBeHidden();
  await mail.getFolder('Berufung').click();

  await expect(mail.getHeading('No messages in this folder')).toBeVisible();
  await expect(mail.getButton(/^Offline, \d actions? waiting/)).toBeVisible();
  await mail.showPreviousPane();
  await mail.openFolder('Berufung');
  await expect(mail.getRow('Urteil')).toBeVisible();
  expect((await lawyer.findMessage('Urteil')).folderId).toBe(inboxId);

  await device.setOffline(false);

  await expect
    .poll(() => lawyer.findMessage('Urteil'))
    .toMatchObject({ folderId: target.id });
  await expect(mail.getButton(/^Offline/)).toBeHidden();
});

test('500 messages moved offline show at once and replay in order', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  test.slow();
  await lawyer.createFolder('Archiv');
  await court.sendManyMails(lawyer, 500, index => ({
    subject: `Akte ${index}`,
  }));
  const messages = await lawyer.listMessages('inbox');
  const movePaths: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/move')) {
      movePaths.push(new URL(request.url()).pathname);
    }
  });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.getButton('Select messages').click();
  // The first sync delivers the inbox in pages.
  await expect(async () => {
    await mail.getButton('Select all').click();
    await expect(mail.getHeading('500 selected')).toBeVisible({
      timeout: 1_000,
    });
  }).toPass();
  await device.setOffline(true);

  await mail.getButton('Move').click();
  await mail.getFolder('Archiv').click();

  await expect(mail.getHeading('No messages in this folder')).toBeVisible();
  await mail.showPreviousPane();
  await expect(mail.getButton('Archiv, 500 unread')).toBeVisible();
  await expect(mail.getButton('Offline, 500 actions waiting')).toBeVisible();

  await device.setOffline(false);

  await expect
    .poll(async () => (await lawyer.listMessages('inbox')).length, {
      timeout: 120_000,
    })
    .toBe(0);
  expect(movePaths).toEqual(
    messages.map(({ id }) => `/api/messages/${id}/move`),
  );
});

test('a refused answer leaves a notice that lasts until it is dismissed', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  const { id } = await lawyer.findMessage('Urteil');
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Urteil');
  await device.setOffline(true);
  await mail.confirmReceipt();
  await mail.getHeading('Confirmed · not sent').waitFor();
  await lawyer.applyAction(id, 'ack/reject', { reason: 'Unvollständig' });

  await device.setOffline(false);

  const notice = page.getByRole('alert');
  await expect(notice).toContainText('Your confirmation was not accepted');
  await app.restartAndUnlock();
  await expect(notice).toContainText(
    '“Urteil” from Landgericht München I: The receipt stands as rejected.',
  );
  await app.checkAccessibility();
  await mail.getButton('Open message').click();
  await expect(mail.getHeading('Rejected')).toBeVisible();
  await mail.getButton('Dismiss').click();
  await expect(notice).toBeHidden();
});

test('O4: a failing action can be discarded or retried while new mail arrives', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await court.sendMail([lawyer], { subject: 'Ladung' });
  await app.start();
  await failRequests(page, '**/trash');
  await mail.openFolder('Inbox');
  await mail.getButton('Select messages').click();
  await mail.getButton('Select all').click();
  await mail.getButton('Move to Trash').click();
  await court.sendMail([lawyer], { subject: 'Beschluss' });
  await mail.getButton('Refresh').click();
  await expect(mail.getRow('Beschluss')).toBeVisible();

  await mail.getButton('Server problem, 2 actions waiting').click();
  await expect(page.getByText('Last attempt failed')).toBeVisible();
  await mail.getButton('Discard: Move to Trash, Urteil').click();
  await expect(mail.getButton(/^Discard: /)).toHaveCount(1);
  await page.unroute('**/trash');
  await mail.getButton('Retry').click();

  await expect(mail.getHeading('Nothing is waiting')).toBeVisible();
  expect(await lawyer.listMessages('trash')).toMatchObject([
    { subject: 'Ladung' },
  ]);
});
