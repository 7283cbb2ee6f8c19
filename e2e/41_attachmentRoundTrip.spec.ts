import type { DeviceDriver } from './support/device';
import { createPdfFile, createTextFile } from './support/files';
import { expect, test } from './support/test';

/** The paths of all files on the device that hold an unencrypted PDF. */
async function findPlainCopies(device: DeviceDriver): Promise<string[]> {
  const plainPaths: string[] = [];
  for (const { path } of await device.listFiles()) {
    if ((await device.readFile(path)).includes('%PDF-')) {
      plainPaths.push(path);
    }
  }
  return plainPaths;
}

test('A file goes to another app, and its edited copy returns in a reply', async ({
  app,
  mail,
  compose,
  device,
  colleague,
  lawyer,
}) => {
  const fileName = 'Anlage #3 – 50% & mehr.pdf';
  const original = await createPdfFile(fileName);
  const edited = await createPdfFile(fileName, { pageCount: 2 });
  await colleague.sendMail([lawyer], {
    subject: 'Vergleich',
    files: [{ ...original, mimeType: 'application/octet-stream' }],
  });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Vergleich');
  await mail.getFileRow(fileName).click();

  await mail.getButton('Open in…').click();
  await expect(mail.getHeading('Bring your changes back')).toBeVisible();
  await app.checkAccessibility();
  await mail.getButton('Continue').click();
  expect(await device.acceptInOtherApp('Share sheet')).toEqual([original]);
  expect(await findPlainCopies(device)).toHaveLength(2);

  // The system ends the app while the lawyer edits the file.
  await app.restart();
  await device.shareFilesWithApp([edited]);
  await app.enterPin();
  await mail.getButton(/^Reply to Markus Muster/).click();
  await mail.getFileRow(fileName).click();
  await mail.getButton('Preview').click();
  await expect(mail.getButton(/^Page 1 of 2/)).toBeVisible();
  await mail.getButton('Close').click();
  await compose.sendMessage();
  await expect(compose.deliveredHeading).toBeVisible();

  const [attachment] = (await colleague.findMessage('Re: Vergleich'))
    .attachments;
  const download = await colleague.request(
    'GET',
    `/attachments/${attachment?.id}`,
  );
  expect(attachment?.fileName).toBe(fileName);
  expect(download.bytes).toEqual(edited.buffer);

  await app.restartAndUnlock();
  expect(await findPlainCopies(device)).toEqual([]);
});

test('Files that are saved for offline leave the app without a connection', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  const judgment = await createPdfFile('Urteil.pdf');
  const signature = createTextFile(
    'Urteil.pdf.p7s',
    'Signatur',
    'application/pkcs7-signature',
  );
  const minutes = await createPdfFile('Protokoll.pdf');
  const files = [judgment, signature, minutes];
  await court.sendMail([lawyer], { subject: 'Termin', files });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Termin');
  await mail.getButton(/^Save for offline/).click();
  await expect(page.getByText('All files are available offline')).toBeVisible();
  await device.setOffline(true);

  await mail.getButton('Open all in…').click();
  await mail.getButton('Continue').click();
  expect(await device.acceptInOtherApp('Share sheet')).toEqual(files);

  await mail.getButton('Actions for Urteil.pdf').click();
  await app.checkAccessibility();
  await mail.getButton(/^Open with A PDF reader/).click();
  expect(await device.acceptInOtherApp('Open with')).toEqual([judgment]);

  await mail.getButton('Actions for Protokoll.pdf').click();
  expect(minutes).toMatchObject(await device.saveFile(mail.getButton(/^Save/)));

  await mail.getButton('Actions for all attachments').click();
  await mail.getButton('Select files').click();
  await page.getByRole('checkbox', { name: /^Protokoll/ }).click();
  await app.checkAccessibility();
  await mail.getButton('Open in…').click();
  expect(await device.acceptInOtherApp('Share sheet')).toEqual([minutes]);
});

test('A PDF sent with a receipt request arrives byte for byte and is confirmed', async ({
  page,
  app,
  mail,
  compose,
  device,
  lawyer,
  colleague,
}) => {
  const brief = await createPdfFile('Schriftsatz.pdf', { pageCount: 3 });
  const switchMailbox = async (name: string) => {
    await mail.getButton('Back').click();
    await mail.getButton('Back').click();
    await mail.getButton(/^Switch mailbox/).click();
    await mail.getButton(new RegExp(`^${name}`)).click();
    await mail.getButton(/Update now/).click();
  };
  await app.start({ mailboxes: [lawyer, colleague] });

  await compose.startMessage(colleague.name, 'Zustellung');
  await page.getByRole('switch', { name: 'Request receipt' }).click();
  await device.pickFiles(mail.getButton('Add files'), [brief]);
  await expect(mail.getFileRow(brief.name)).toBeVisible();
  await compose.sendMessage();
  await expect(compose.deliveredHeading).toBeVisible();
  await expect(mail.getFileRow(brief.name)).toContainText(
    '· available offline',
  );

  await switchMailbox(colleague.name);
  await mail.openFolder('Inbox');
  await mail.openMessage('Zustellung');
  await mail.getFileRow(brief.name).click();
  await expect(mail.getButton(/^Page 1 of/)).toBeVisible();
  expect(brief).toMatchObject(await device.saveFile(mail.getButton('Save')));
  await mail.getButton('Close').click();
  await mail.getButton('Confirm receipt').click();
  await expect(page.getByText('Opened', { exact: true })).toBeVisible();
  await Promise.all([
    page.waitForResponse('**/ack/confirm'),
    mail.getButton(/^Confirm as of/).click(),
  ]);

  await switchMailbox(lawyer.name);
  await mail.getButton(/^Sent/).click();
  await expect(mail.getButton(/, Zustellung,.*Confirmed$/)).toBeVisible();
});
