import { createPdfFile, createTextFile } from './support/files';
import { expect, test } from './support/test';

test('S8: one tap repairs the names that a court refuses, and keeps the signature paired', async ({
  page,
  app,
  compose,
  device,
  court,
}) => {
  const name = `Urteil (Abschrift) ${'x'.repeat(80)}.pdf`;
  const repairedName = `Urteil_Abschrift_${'x'.repeat(63)}.pdf`;
  await app.start();
  await compose.startMessage(court.name, 'Berufung');
  await device.pickFiles(compose.getButton('Add files'), [
    await createPdfFile(name),
    createTextFile(`${name}.p7s`, 'Signatur'),
  ]);
  await compose.getButton('Send').click();
  await expect(compose.reviewSheet).toContainText(`Use ${repairedName}`);

  await compose.getButton('Rename all').click();
  await compose.getButton('Send now').click();

  await expect(
    page.getByText('Both files match what you attached'),
  ).toBeVisible();
  expect((await court.findMessage('Berufung')).attachments).toMatchObject([
    { fileName: repairedName },
    { fileName: `${repairedName}.p7s` },
  ]);
});

test('the sent message shows the time and the answer of each recipient @tablet', async ({
  page,
  app,
  compose,
  device,
  court,
  colleague,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Vergleich');
  await compose.addRecipient(colleague.name);
  await page.getByRole('switch', { name: 'Request receipt' }).click();
  await compose.sendMessage();
  await expect(page.getByText(/\(Berlin\).*Awaiting receipt$/)).toHaveCount(2);

  const courtCopy = await court.findMessage('Vergleich');
  const colleagueCopy = await colleague.findMessage('Vergleich');
  await court.applyAction(courtCopy.id, 'ack/confirm');
  await colleague.applyAction(colleagueCopy.id, 'ack/reject', {
    reason: 'Nicht mandatiert',
  });
  await device.spendMinutesInBackground(0);

  const arrivalTime = new Date(courtCopy.receivedAt ?? 0).toLocaleTimeString(
    'de-DE',
    { timeZone: 'Europe/Berlin' },
  );
  await expect(page.getByText(`${arrivalTime} (Berlin)`)).toHaveCount(2);
  await expect(
    page.getByText(/^Date of receipt: \d+ \w+ \d{4}$/),
  ).toBeVisible();
  await expect(page.getByText('Reason: Nicht mandatiert')).toBeVisible();
  await app.checkAccessibility();
});

test('the delivery report opens from the sent message', async ({
  app,
  compose,
  device,
  court,
}) => {
  await app.start();
  await compose.startMessage(court.name, 'Berufung');
  await compose.sendMessage();

  await compose.getButton('Delivery report (PDF)').click();

  const report = await device.saveFile(compose.getButton('Save'));
  expect(report.buffer.subarray(0, 5).toString()).toBe('%PDF-');
});
