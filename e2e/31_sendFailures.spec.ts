import { closeMailbox } from '../server/src/mailboxes/closeMailbox';
import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

test('offline, a send is refused and leaves only on another tap', async ({
  app,
  compose,
  device,
  court,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Einspruch');
  await device.setOffline(true);

  await compose.sendMessage();

  await expect(compose.getAlert('Sending requires a connection')).toBeVisible();
  await app.checkAccessibility();

  await compose.getButton('Close').click();
  await compose.getButton('Keep draft').click();
  await device.setOffline(false);
  await app.restartAndUnlock();
  await compose.getButton('1 message not sent').click();
  await app.checkAccessibility();
  await compose.getButton(/^Not sent, .*Einspruch/).click();
  expect(await court.listMessages('inbox')).toEqual([]);

  await compose.sendMessage();

  await expect(compose.deliveredHeading).toBeVisible();
  expect(await court.listMessages('inbox')).toHaveLength(1);
});

test('S1: after a lost reply, delivery is unknown until the connection returns', async ({
  page,
  app,
  compose,
  device,
  court,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Berufung');
  await page.route('**/api/messages', async route => {
    await route.fetch();
    await device.setOffline(true);
    await route.abort();
  });

  await compose.sendMessage();

  await expect(compose.getAlert('Delivery unknown')).toBeVisible();
  await expect(compose.getField('Subject')).not.toBeEditable();
  await expect(compose.getButton('Send')).toBeHidden();
  await app.checkAccessibility();

  await device.setOffline(false);

  await expect(compose.deliveredHeading).toBeVisible();
  expect(await court.listMessages('inbox')).toHaveLength(1);
});

test('S3, S9: a recipient whose mailbox was closed is named, and nobody gets the message', async ({
  app,
  compose,
  backend,
  court,
  colleague,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Vergleich');
  await compose.addRecipient(colleague.name);
  await closeMailbox(backend.context, colleague.safeId);

  await compose.sendMessage();

  await expect(
    compose.getAlert(`${colleague.name} cannot receive mail`),
  ).toBeVisible();
  expect(await court.listMessages('inbox')).toEqual([]);
});

test('an upload shows its progress and can be cancelled', async ({
  page,
  app,
  compose,
  device,
  court,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Klage');
  await device.pickFiles(compose.getButton('Add files'), [
    await createPdfFile('Klage.pdf'),
  ]);
  await page.route('**/api/attachments?*', () => undefined);

  await compose.sendMessage();
  await expect(
    page.getByRole('progressbar', { name: 'Uploading files' }),
  ).toBeVisible();
  await compose.getButton('Cancel sending').click();

  await expect(compose.getAlert('You cancelled sending')).toBeVisible();
  expect(await court.listMessages('inbox')).toEqual([]);
});
