import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

test('Acceptance check 5: a PDF sent to a directory contact appears in Sent', async ({
  page,
  app,
  compose,
  device,
  court,
}) => {
  const file = await createPdfFile('Berufung.pdf');
  await app.start();
  await compose.startMessage(court.name, 'Berufung Nordlicht');
  await device.pickFiles(compose.getButton('Add files'), [file]);
  await expect(compose.getButton(/^Berufung\.pdf/)).toBeVisible();

  await compose.getButton('Send').click();
  await compose.getButton('Send now').click();

  await expect(compose.deliveredHeading).toBeVisible();
  if (!app.isTablet) {
    await compose.getButton('Back').click();
  }
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await expect(compose.getButton(/^To .*Berufung Nordlicht/)).toBeVisible();
  const [attachment] = (await court.findMessage('Berufung Nordlicht'))
    .attachments;
  const { bytes } = await court.request(
    'GET',
    `/attachments/${attachment?.id}`,
  );
  expect(Buffer.from(bytes)).toEqual(file.buffer);
});

test('Acceptance check 6: without a recipient, the field shows an error and nothing is sent', async ({
  page,
  app,
  compose,
  lawyer,
}) => {
  await app.start();
  await compose.getButton('Compose').click();
  await compose.getField('Subject').fill('Fristverlängerung');

  await compose.getButton('Send').click();

  await expect(
    page.getByRole('group', { name: 'To' }).getByRole('alert'),
  ).toContainText('Add at least one recipient');
  await expect(compose.getField('Subject')).toHaveValue('Fristverlängerung');
  await expect(compose.reviewSheet).toBeHidden();
  expect(await lawyer.listMessages('sent')).toEqual([]);
  await app.checkAccessibility();
});

test('S4, S5: a draft and its file are whole after the app is killed', async ({
  page,
  app,
  compose,
  device,
  court,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Replik');
  await compose.getField('Message').pressSequentially('Namens des Klägers');
  await device.pickFiles(compose.getButton('Add files'), [
    await createPdfFile('Replik.pdf'),
  ]);
  await expect(compose.getButton(/^Replik\.pdf/)).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await app.restartAndUnlock();

  await compose.getButton(/^Drafts/).click();
  await compose.getButton(/^Draft, .*Replik/).click();
  await expect(compose.getField('Message')).toHaveValue('Namens des Klägers');
  await expect(compose.getButton(/^Replik\.pdf/)).toBeVisible();
});

test('typing in the middle of a text keeps the caret, also through a rotation', async ({
  page,
  app,
  compose,
}) => {
  await app.start();
  await compose.getButton('Compose').click();
  await compose.getField('Message').fill('Antrag.');
  await page.keyboard.press('ArrowLeft');

  await page.keyboard.type(' auf ');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.keyboard.type('Akteneinsicht');

  await expect(compose.getField('Message')).toHaveValue(
    'Antrag auf Akteneinsicht.',
  );
});

test('a file from another app replaces its earlier version in the open draft', async ({
  page,
  app,
  compose,
  device,
  court,
  lawyer,
  firm,
}) => {
  const newVersion = await createPdfFile('Klage.pdf', { pageCount: 3 });
  await app.start({ mailboxes: [lawyer, firm] });
  await compose.startMessage(court.name, 'Klageschrift');
  await device.pickFiles(compose.getButton('Add files'), [
    await createPdfFile('Klage.pdf'),
  ]);
  await expect(compose.getButton(/^Klage\.pdf/)).toBeVisible();

  await device.shareFilesWithApp([newVersion]);
  await expect(page.getByRole('radio', { name: lawyer.name })).toBeChecked();
  await app.checkAccessibility();
  await compose.getButton(/^Klageschrift/).click();
  await expect(compose.getButton('Keep both')).toBeVisible();
  await app.checkAccessibility();
  await compose.getButton('Replace').click();
  await compose.sendMessage();

  await expect(compose.deliveredHeading).toBeVisible();
  expect((await court.findMessage('Klageschrift')).attachments).toMatchObject([
    { fileName: 'Klage.pdf', sizeBytes: newVersion.buffer.length },
  ]);
});
