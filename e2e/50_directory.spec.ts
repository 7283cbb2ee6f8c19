import type { Page, Route } from '@playwright/test';
import { range } from 'es-toolkit';

import { closeMailbox } from '../server/src/mailboxes/closeMailbox';
import { importMailboxes } from '../server/src/mailboxes/importMailboxes';
import { expect, test } from './support/test';

function typeQuery(page: Page, text: string) {
  return page
    .getByRole('searchbox', { name: 'Search the directory' })
    .fill(text);
}

test('picks from two searches start a message that reaches both @tablet', async ({
  page,
  app,
  compose,
  backend,
  colleague,
}) => {
  await app.start();
  await app.getButton('Directory').click();

  await typeQuery(page, 'lg muenchen');
  await expect(
    page.getByText('Two courts have nearly this name.'),
  ).toBeVisible();
  await app.getEntryCheckbox('Landgericht München II').click();
  await app.checkAccessibility();
  await typeQuery(page, 'RA Marcus Mustre');
  await expect(app.getButton(/^Markus Muster, .*Similar$/)).toBeVisible();
  await app.getEntryCheckbox('Markus Muster').click();
  await app.getButton('Write to 2 recipients').click();
  await compose.getField('Subject').fill('Klage');
  await compose.sendMessage();

  await expect(compose.deliveredHeading).toBeVisible();
  for (const recipient of [
    await backend.signIn('Landgericht München II'),
    colleague,
  ]) {
    expect(await recipient.listMessages('inbox')).toMatchObject([
      { subject: 'Klage' },
    ]);
  }
});

test('rows keep their position when the backend answers', async ({
  page,
  app,
}) => {
  await app.start();
  await app.getButton('Directory').click();
  const heldRoute = new Promise<Route>(
    resolve => void page.route('**/api/directory?*', resolve),
  );
  await typeQuery(page, 'lg muenchen');
  const checkbox = app.getEntryCheckbox('Landgericht München II');
  const initialBox = await checkbox.boundingBox();

  await (await heldRoute).continue();

  await expect(
    app.getEntryCheckbox('Staatsanwaltschaft beim Landgericht München I'),
  ).toBeVisible();
  expect(await checkbox.boundingBox()).toEqual(initialBox);
});

test('L5: a favourite and all courts are found offline after a restart', async ({
  page,
  app,
  backend,
  device,
}) => {
  const eric = await backend.createMailbox({ name: 'Éric Lefèvre' });
  await app.start();
  await app.getButton('Directory').click();
  await typeQuery(page, eric.safeId.toLowerCase());
  await app.getButton(/^Éric Lefèvre/).click();
  await expect(page.getByRole('dialog').getByText(eric.safeId)).toBeVisible();
  await app.getButton('Add to favourites').click();
  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await app.checkAccessibility();

  await device.setOffline(true);
  await app.restartAndUnlock();
  await app.getButton('Directory').click();

  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible();
  await typeQuery(page, 'eric');
  await expect(app.getEntryCheckbox('Éric Lefèvre')).toBeVisible();
  await typeQuery(page, 'OLG Ffm');
  await expect(
    app.getEntryCheckbox('Oberlandesgericht Frankfurt am Main'),
  ).toBeVisible();
  await expect(
    page.getByText(
      'Only courts, favourites and recent correspondents are searched.',
    ),
  ).toBeVisible();
});

test('S9: a recent recipient whose mailbox was closed cannot be picked', async ({
  page,
  app,
  backend,
  lawyer,
  colleague,
}) => {
  await lawyer.sendMail([colleague], { subject: 'Vergleich' });
  await closeMailbox(backend.context, colleague.safeId);
  await app.start();
  await app.getButton('Directory').click();

  await app.getButton(/^Markus Muster, .*Cannot receive mail$/).click();

  await expect(
    page.getByText('Markus Muster cannot receive mail.'),
  ).toBeVisible();
  await expect(app.getButton('Select as recipient')).toBeHidden();
});

test('scrolling loads further pages', async ({ page, app, backend }) => {
  await importMailboxes(
    backend.context,
    range(10, 60).map(number => ({
      safeId: `DE.BRAK.${number}`,
      name: `Udo Zeller ${number}`,
      kind: 'lawyer',
    })),
  );
  await app.start();
  await app.getButton('Directory').click();
  await typeQuery(page, 'Udo Zeller');
  await app.getButton(/^Udo Zeller 12/).hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 600);
        return app.getButton(/^Udo Zeller 59/).count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});
