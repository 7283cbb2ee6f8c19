import { AttachmentsPage } from './support/attachmentsPage';
import {
  createPdfFile,
  createPhotoFile,
  createTextFile,
} from './support/files';
import { expect, test } from './support/test';

test('Acceptance check 9: a message and its attachment open offline', async ({
  page,
  app,
  device,
  court,
  lawyer,
}) => {
  const ui = new AttachmentsPage(page);
  await court.sendMail([lawyer], {
    subject: 'Zustellung',
    body: 'Anliegend das Urteil.',
    files: [
      await createPdfFile('Urteil.pdf'),
      await createPdfFile('Protokoll.pdf'),
    ],
  });
  await app.start();
  await ui.openMessage('Zustellung');
  await ui.getRow('Urteil.pdf').click();
  await expect(ui.pdf).toContainText('Urteil.pdf, Seite 1');

  await device.setOffline(true);
  await app.restartAndUnlock();
  await ui.openMessage('Zustellung');

  await expect(ui.getButton(/^Offline/)).toBeVisible();
  await expect(page.getByText('Anliegend das Urteil.')).toBeVisible();
  await expect(ui.getRow('Urteil.pdf')).toContainText('· available offline');
  await expect(ui.getRow('Protokoll.pdf')).toContainText(
    'Not available offline',
  );

  await ui.getRow('Urteil.pdf').click();
  await expect(ui.pdf).toContainText('Urteil.pdf, Seite 1');
  await ui.getButton('Next file').click();
  await expect(ui.getHeading('Not available offline')).toBeVisible();
  await app.checkAccessibility();
});

test('A locked PDF opens with its password and jumps to a page', async ({
  page,
  app,
  court,
  lawyer,
}) => {
  const ui = new AttachmentsPage(page);
  const options = { pageCount: 14, password: 'Akte4711' };
  const files = [await createPdfFile('Akte.pdf', options)];
  await court.sendMail([lawyer], { subject: 'Akteneinsicht', files });
  await app.start();
  await ui.openMessage('Akteneinsicht');
  await ui.getRow('Akte.pdf').click();

  await page.getByLabel('Password').fill('falsch');
  await ui.getButton('Open PDF').click();
  await expect(page.getByText('That password is not correct.')).toBeVisible();
  await app.checkAccessibility();
  await page.getByLabel('Password').fill(options.password);
  await ui.getButton('Open PDF').click();

  await ui.getButton(/^Page 1 of 14/).click();
  await page.getByLabel('Page (1 to 14)').fill('9');
  await app.checkAccessibility();
  await ui.getButton('Go').click();
  await expect(ui.pdf.getByText('Akte.pdf, Seite 9')).toBeInViewport();
  await expect(ui.getButton(/^Page 9 of 14/)).toBeVisible();
  await app.checkAccessibility();
});

test('A photo zooms, and files without a preview say why', async ({
  page,
  app,
  court,
  lawyer,
}) => {
  const ui = new AttachmentsPage(page);
  const files = [
    await createPhotoFile('Schaden.png'),
    createTextFile('xjustiz_nachricht.xml', '<?xml version="1.0"?><a/>'),
    createTextFile('Defekt.pdf', '%PDF-1.7 abgeschnitten'),
  ];
  await court.sendMail([lawyer], { subject: 'Anlagen', files });
  await app.start();
  await ui.openMessage('Anlagen');
  await ui.getRow('Schaden.png').click();
  const photo = page.getByRole('img', { name: 'Schaden.png' }).first();
  const getZoom = async () =>
    ((await photo.boundingBox())?.width ?? 0) /
    (page.viewportSize()?.width ?? 1);

  await photo.dblclick({ delay: 30 });
  await expect.poll(getZoom).toBeCloseTo(3);
  await ui.getButton('Zoom out').click();
  await expect.poll(getZoom).toBeCloseTo(2);
  await app.checkAccessibility();

  await ui.getButton('Next file').click();
  await expect(ui.getHeading('Preview not available')).toBeVisible();
  await expect(page.getByText('XML data · 25 B')).toBeVisible();

  await ui.getButton('Next file').click();
  await expect(ui.getHeading('This PDF is damaged')).toBeVisible();
  await expect(ui.getButton('Open in…')).toBeEnabled();
  await app.checkAccessibility();
});
