import { expect, test } from './support/test';

test('swipes mark, move and trash a row, and Undo brings it back', async ({
  app,
  mail,
  court,
  lawyer,
}) => {
  const archive = await lawyer.createFolder('Archiv');
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await court.sendMail([lawyer], { subject: 'Ladung' });
  await app.start();
  await mail.openFolder('Inbox');

  await mail.swipeRow(mail.getRow('Ladung'), 'right');
  await expect(mail.getRow('Ladung')).toHaveAccessibleName(/^Landgericht/);
  await expect(mail.getRow('Ladung')).toBeEnabled();

  await mail.swipeRow(mail.getRow('Ladung'), 'left');
  await mail.getButton('Move to Trash').click();
  await expect(mail.getRow('Ladung')).toBeHidden();
  await mail.getButton('Undo').click();

  await mail.swipeRow(mail.getRow('Ladung'), 'left');
  await mail.getButton('Move').click();
  await mail.getFolder('Archiv').click();
  await expect
    .poll(() => lawyer.findMessage('Ladung'))
    .toMatchObject({ folderId: archive.id, read: true });

  await mail.openMessage('Urteil');
});

test('deleting from Trash asks first and warns of an unanswered receipt', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  await court.sendMail([lawyer], { subject: 'Ladung' });
  for (const { id } of await lawyer.listMessages('inbox')) {
    await lawyer.applyAction(id, 'trash');
  }
  await app.start();
  await mail.openFolder('Trash');
  await mail.getRow('Urteil').hover();
  await page.mouse.down();
  await expect(mail.getHeading('1 selected')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: 'Ladung' }).click();
  await app.checkAccessibility();

  await mail.getButton('Delete').click();
  await expect(
    page.getByRole('dialog', { name: 'Delete 2 messages permanently?' }),
  ).toContainText('still waiting for your answer');
  await mail.getButton('Delete permanently').click();

  await expect(mail.getHeading('No messages in this folder')).toBeVisible();
  expect(await lawyer.listMessages('trash')).toEqual([]);
});

test('a list is filtered, and the search covers all folders offline', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], { subject: 'Urteil', requestAck: true });
  await court.sendMail([lawyer], { subject: 'Ladung' });
  await court.sendMail([lawyer], {
    subject: 'Beschluss',
    ownReference: '12 O 4711/26',
  });
  const judgment = await lawyer.findMessage('Urteil');
  await lawyer.applyAction(judgment.id, 'read', { read: true });
  await lawyer.applyAction((await lawyer.findMessage('Beschluss')).id, 'trash');
  await app.start();
  await mail.openFolder('Inbox');
  const rows = mail.getButton(/Landgericht München I,/);

  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(rows).toHaveText([/Ladung/]);
  await page.getByRole('radio', { name: 'Receipt requested' }).click();
  await expect(rows).toHaveText([/Urteil/]);

  await mail.getButton('Search mailbox').click();
  await page.getByRole('searchbox').fill('muenchen');
  await expect(rows).toHaveCount(3);
  await device.setOffline(true);
  await page.getByRole('searchbox').fill('12o4711/26');
  await expect(rows).toHaveText([/Beschluss/]);
  await app.checkAccessibility();
  await page.getByRole('searchbox').fill('12o4711/27');
  await expect(mail.getHeading('No messages found')).toBeVisible();
});

test('a subfolder is created, renamed, and deleted only when empty', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  const inboxId = await lawyer.getFolderId('inbox');
  const archive = await lawyer.createFolder('Archiv', inboxId);
  await court.sendMail([lawyer], { subject: 'Urteil' });
  const { id } = await lawyer.findMessage('Urteil');
  await lawyer.applyAction(id, 'move', { folderId: archive.id });
  await app.start();
  const nameField = page.getByRole('textbox', { name: 'Folder name' });
  const deleteFolder = async (name: string) => {
    await mail.getButton(`Options for ${name}`).click();
    await mail.getButton('Delete folder').click();
    await mail.getHeading(`Delete “${name}”?`).waitFor();
    await mail.getButton('Delete folder').click();
  };

  await mail.getButton('Edit folders').click();
  await mail.getButton('Options for Inbox').click();
  await mail.getButton('New subfolder').click();
  await nameField.fill('archiv');
  await mail.getButton('Create folder').click();
  await expect(page.getByRole('alert')).toContainText('already a folder');
  await app.checkAccessibility();
  await nameField.fill('Mietrecht');
  await mail.getButton('Create folder').click();

  await mail.getButton('Options for Mietrecht').click();
  await mail.getButton('Rename folder').click();
  await nameField.fill('Baurecht');
  await mail.getButton('Save').click();

  await deleteFolder('Archiv');
  await expect(page.getByRole('alert')).toContainText('not empty');
  await deleteFolder('Baurecht');
  await expect(page.getByText('Folder deleted')).toBeVisible();
  await expect(mail.getFolder('Baurecht')).toBeHidden();
  await expect(mail.getFolder('Archiv')).toBeVisible();
});
