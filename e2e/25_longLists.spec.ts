import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';

import { expect, test } from './support/test';
import { LANDSCAPE, PORTRAIT } from './support/viewports';

/** FlashList reports a row as visible only after this time. */
const MIN_VIEW_TIME_MS = 250;

function getMailFields(index: number) {
  return { subject: `${index % 2 === 0 ? 'Urteil' : 'Ladung'} Akte ${index}` };
}

/** The numbers in the subjects on screen, from top to bottom. */
function listVisibleNumbers(rows: Locator): Promise<number[]> {
  return rows.evaluateAll(elements =>
    elements
      .map(element => ({
        top: element.getBoundingClientRect().top,
        number: Number(/Akte (\d+)/.exec(element.ariaLabel ?? '')?.[1]),
      }))
      .filter(({ top }) => top > 150 && top < innerHeight)
      .sort((a, b) => a.top - b.top)
      .map(({ number }) => number),
  );
}

test('a long list shows the right rows after a jump and after each search', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendManyMails(lawyer, 120, getMailFields);
  await app.start();
  await mail.openFolder('Inbox');
  await mail.getRow('Urteil Akte 118').hover();
  const rows = mail.getButton(/ Akte \d+, /);

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect((await listVisibleNumbers(rows)).slice(-4)).toEqual([3, 2, 1, 0]);
  }).toPass();

  await mail.getButton('Search mailbox').click();
  await page.getByRole('searchbox').fill('akte 77');
  await expect(rows).toHaveText([/Ladung Akte 77/]);

  await page.getByRole('searchbox').fill('urteil');
  await expect
    .poll(async () => (await listVisibleNumbers(rows)).slice(0, 4))
    .toEqual([118, 116, 114, 112]);
});

test('search results keep their scroll position when the layout changes', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendManyMails(lawyer, 60, getMailFields);
  await app.start();
  await mail.openFolder('Inbox');
  await mail.getButton('Search mailbox').click();
  await page.getByRole('searchbox').fill('urteil');
  await mail.getRow('Ladung Akte 59').waitFor({ state: 'hidden' });
  await mail.getRow('Urteil Akte 58').hover();
  await page.mouse.wheel(0, 1_500);
  await mail.openMessage('Urteil Akte 20');
  await page.waitForTimeout(MIN_VIEW_TIME_MS);

  await page.setViewportSize(LANDSCAPE);

  await expect(mail.getButton(/Akte 20, .*selected$/)).toBeInViewport();
});

test('rotating a tablet after a jump keeps the same rows in view', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  // Rows of two heights, so that the estimate for the skipped rows changes.
  await court.sendManyMails(lawyer, 120, index => ({
    ...getMailFields(index),
    requestAck: index < 60,
  }));
  await page.setViewportSize(LANDSCAPE);
  await app.start();
  await mail.getRow('Urteil Akte 118').hover();
  const rows = mail.getButton(/ Akte \d+, /);
  await mail.getButton(/^60 receipts/).waitFor();
  await page.mouse.wheel(0, 6_000);
  await mail.getRow('Urteil Akte 118').waitFor({ state: 'hidden' });
  await page.waitForTimeout(2 * MIN_VIEW_TIME_MS);
  const [firstNumber] = await listVisibleNumbers(rows);

  await page.setViewportSize(PORTRAIT);

  await mail.getButton(/^All folders/).waitFor();
  await page.waitForTimeout(MIN_VIEW_TIME_MS);
  await expect
    .poll(async () => (await listVisibleNumbers(rows))[0])
    .toBe(firstNumber);
});

test('rows as tall as with large text keep their position when the layout changes', async ({
  page,
  app,
  mail,
  court,
  lawyer,
}) => {
  await court.sendManyMails(lawyer, 120, getMailFields);
  await app.start();
  await page.addStyleTag({
    content: '[aria-label*=" Akte "] { min-height: 300px !important }',
  });
  await mail.getButton('Inbox, 120 unread').click();
  await mail.getRow('Urteil Akte 118').hover();
  const rows = mail.getButton(/ Akte \d+, /);
  await page.mouse.wheel(0, 12_000);
  await mail.getRow('Urteil Akte 78').waitFor();
  await page.waitForTimeout(2 * MIN_VIEW_TIME_MS);

  await page.setViewportSize(LANDSCAPE);

  await mail.getHeading('No message selected').waitFor();
  await page.waitForTimeout(2 * MIN_VIEW_TIME_MS);
  await expect.poll(() => listVisibleNumbers(rows)).toContain(78);
});

test('the last of many folders opens @tablet', async ({
  page,
  app,
  mail,
  lawyer,
}) => {
  for (const index of range(60)) {
    await lawyer.createFolder(`Akte ${index}`);
  }
  await app.start();
  await mail.getFolder('Akte 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(mail.getButton('Directory')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await mail.openFolder('Akte 59');

  await expect(mail.getHeading('No messages in this folder')).toBeVisible();
});
