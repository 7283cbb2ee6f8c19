import { createPdfFile } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, app, court, lawyer }) => {
  await court.sendMail([lawyer], {
    subject: 'AW: Endurteil',
    body: 'Anliegend das Urteil.',
    ownReference: '12 O 4711/26',
    otherReference: '204/26 JB',
    files: [await createPdfFile('Endurteil.pdf')],
  });
  await app.start();
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await page.getByRole('button', { name: /AW: Endurteil/ }).click();
});

test('a reply reaches the sender with the references the right way round @tablet', async ({
  compose,
  court,
}) => {
  await compose.getButton('Reply').click();
  await expect(compose.getField('Their reference')).toHaveValue('12 O 4711/26');
  await compose.sendMessage();

  await expect(compose.deliveredHeading).toBeVisible();
  expect(await court.findMessage('Re: Endurteil')).toMatchObject({
    ownReference: '12 O 4711/26',
    otherReference: '204/26 JB',
    body: expect.stringContaining('> Anliegend das Urteil.'),
  });
});

test('a reply to a court offers to change the recipient for an appeal', async ({
  app,
  compose,
  court,
}) => {
  await compose.getButton('Reply').click();
  await compose.getButton('Send').click();
  await expect(compose.reviewSheet).toContainText('goes to the higher court');
  await app.checkAccessibility();

  await compose.getButton('Change recipient').click();
  await compose.pickFromDirectory('Oberlandesgericht München');
  await compose.getButton('Send').click();

  await expect(compose.reviewSheet).toContainText('Oberlandesgericht München');
  await expect(compose.reviewSheet).not.toContainText(court.name);
});

test('a forward carries the attachments without transferring them', async ({
  page,
  compose,
  colleague,
}) => {
  await page.route(/\/api\/attachments/, route => route.abort());

  await compose.getButton('Forward').click();
  await compose.addRecipient(colleague.name);
  await compose.sendMessage();

  await expect(compose.deliveredHeading).toBeVisible();
  expect(await colleague.findMessage('Fwd: Endurteil')).toMatchObject({
    attachments: [{ fileName: 'Endurteil.pdf' }],
  });
});
