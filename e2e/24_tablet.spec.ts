import { expect, test } from './support/test';
import { LANDSCAPE, PORTRAIT } from './support/viewports';

const SPLIT_SCREEN = { width: 390, height: 834 };

test.use({ viewport: LANDSCAPE });

test('rotating and resizing keep the open message and both scroll positions', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendManyMails(lawyer, 60, index => ({
    subject: `Akte ${index}`,
    body: `${'Die Klage wird abgewiesen.\n'.repeat(148)}Rechtsmittelbelehrung`,
  }));
  await app.start();
  await expect(mail.getHeading('No message selected')).toBeVisible();
  await mail.getRow('Akte 58').hover();
  await page.mouse.wheel(0, 2_000);
  await mail.openMessage('Akte 28');
  const lastLine = page.getByText('Rechtsmittelbelehrung', { exact: true });
  await lastLine.scrollIntoViewIfNeeded();

  await page.setViewportSize(PORTRAIT);
  await expect(mail.getRow('Akte 28')).toHaveAccessibleName(/selected$/);
  await app.checkAccessibility();

  await page.setViewportSize(LANDSCAPE);
  await lastLine.scrollIntoViewIfNeeded();
  await app.checkAccessibility();
  await page.setViewportSize(SPLIT_SCREEN);
  await expect(mail.getButton('Back')).toBeVisible();
  await expect(lastLine).toBeInViewport();

  await page.setViewportSize(LANDSCAPE);
  await expect(mail.getRow('Akte 28')).toBeInViewport();
  await expect(lastLine).toBeInViewport();
});

test('the folder rail opens subfolders, and new mail appears in view', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await lawyer.createFolder('Berufung', await lawyer.getFolderId('inbox'));
  await court.sendManyMails(lawyer, 30, index => ({
    subject: `Akte ${index}`,
  }));
  await page.setViewportSize(PORTRAIT);
  await app.start();

  await mail.getFolder('All folders').click();
  await mail.openFolder('Berufung');
  await expect(mail.getHeading('No messages in this folder')).toBeVisible();

  await mail.openFolder('Inbox');
  await court.sendMail([lawyer], { subject: 'Urteil' });
  await mail.getButton('Refresh').click();
  await expect(mail.getRow('Urteil')).toBeInViewport({ ratio: 0.9 });
});

test('a scrolled list that is emptied and then resized shows new mail', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendManyMails(lawyer, 30, index => ({
    subject: `Akte ${index}`,
  }));
  await app.start();
  await mail.getRow('Akte 28').hover();
  await page.mouse.wheel(0, 2_000);
  await mail.openMessage('Akte 3');
  await mail.getButton('Select messages').click();
  await mail.getButton('Select all').click();
  await expect(
    page.getByRole('checkbox', { name: 'Akte 3,' }),
  ).toBeInViewport();
  await mail.getButton('Move to Trash').first().click();
  await mail.getHeading('No messages in this folder').waitFor();
  await page.setViewportSize(SPLIT_SCREEN);
  await mail.getButton('Back').waitFor();

  await court.sendMail([lawyer], { subject: 'Urteil' });
  await mail.getButton('Refresh').click();

  await expect(mail.getRow('Urteil')).toBeInViewport();
});
