import {
  createPdfFile,
  createPhotoFile,
  createTextFile,
} from './support/files';
import { expect, test } from './support/test';

test('Acceptance check 9: a message and its attachment open offline', async ({
  page,
  app,
  mail,
  device,
  court,
  lawyer,
}) => {
  await court.sendMail([lawyer], {
    subject: 'Zustellung',
    body: 'Anliegend das Urteil.',
    files: [
      await createPdfFile('Urteil.pdf'),
      await createPdfFile('Protokoll.pdf'),
    ],
  });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Zustellung');
  await mail.getFileRow('Urteil.pdf').click();
  await expect(mail.getPdfView()).toContainText('Urteil.pdf, Seite 1');

  await device.setOffline(true);
  await app.restartAndUnlock();
  await mail.openFolder('Inbox');
  await mail.openMessage('Zustellung');

  await expect(mail.getButton(/^Offline/)).toBeVisible();
  await expect(page.getByText('Anliegend das Urteil.')).toBeVisible();
  await expect(mail.getFileRow('Urteil.pdf')).toContainText(
    '· available offline',
  );
  await expect(mail.getFileRow('Protokoll.pdf')).toContainText(
    'Not available offline',
  );

  await mail.getFileRow('Urteil.pdf').click();
  await expect(mail.getPdfView()).toContainText('Urteil.pdf, Seite 1');
  await mail.getButton('Next file').click();
  await expect(mail.getHeading('Not available offline')).toBeVisible();
  await app.checkAccessibility();
});

test('A locked PDF opens with its password and jumps to a page', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  const options = { pageCount: 14, password: 'Akte4711' };
  const files = [await createPdfFile('Akte.pdf', options)];
  await court.sendMail([lawyer], { subject: 'Akteneinsicht', files });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Akteneinsicht');
  await mail.getFileRow('Akte.pdf').click();

  await page.getByLabel('Password').fill('falsch');
  await mail.getButton('Open PDF').click();
  await expect(page.getByText('That password is not correct.')).toBeVisible();
  await app.checkAccessibility();
  await page.getByLabel('Password').fill(options.password);
  await mail.getButton('Open PDF').click();

  await mail.getButton(/^Page 1 of 14/).click();
  await page.getByLabel('Page (1 to 14)').fill('9');
  await app.checkAccessibility();
  await mail.getButton('Go').click();
  await expect(
    mail.getPdfView().getByText('Akte.pdf, Seite 9'),
  ).toBeInViewport();
  await expect(mail.getButton(/^Page 9 of 14/)).toBeVisible();
});

test('A photo zooms, and files without a preview say why', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  const files = [
    await createPhotoFile('Schaden.png'),
    createTextFile('xjustiz_nachricht.xml', '<?xml version="1.0"?><a/>'),
    createTextFile('Defekt.pdf', '%PDF-1.7 abgeschnitten'),
  ];
  await court.sendMail([lawyer], { subject: 'Anlagen', files });
  await app.start();
  await mail.openFolder('Inbox');
  await mail.openMessage('Anlagen');
  await mail.getFileRow('Schaden.png').click();
  const photo = page.getByRole('img', { name: 'Schaden.png' }).first();
  const getZoom = async () =>
    ((await photo.boundingBox())?.width ?? 0) /
    (page.viewportSize()?.width ?? 1);

  await photo.dblclick({ delay: 30 });
  await expect.poll(getZoom).toBeCloseTo(3);
  await mail.getButton('Zoom out').click();
  await expect.poll(getZoom).toBeCloseTo(2);
  await app.checkAccessibility();

  await mail.getButton('Next file').click();
  await expect(mail.getHeading('Preview not available')).toBeVisible();
  await expect(page.getByText('XML data · 25 B')).toBeVisible();

  await mail.getButton('Next file').click();
  await expect(mail.getHeading('This PDF is damaged')).toBeVisible();
  await expect(mail.getButton('Open in…')).toBeEnabled();
  await app.checkAccessibility();
});
