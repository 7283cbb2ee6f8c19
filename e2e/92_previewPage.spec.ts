import { APP_PIN } from './support/app';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('a newcomer reads the sample judgment with only what the preview page shows', async ({
  page,
  backend,
}) => {
  const phone = page.frameLocator('iframe');
  const tapButton = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).click();
  await backend.seedSampleMail();

  await page.goto('/');
  await page.getByRole('switch', { name: 'Biometrics' }).uncheck();
  await tapButton('Add mailbox');
  await tapButton('Dr. Jana Beispiel Certificate PIN: jana');
  await phone.getByLabel('Certificate PIN', { exact: true }).fill('jana');
  await tapButton('Continue');
  for (const digit of APP_PIN.repeat(2)) {
    await tapButton(digit);
  }
  await tapButton(/^Inbox/);
  await page.getByRole('button', { name: 'A court sends mail' }).click();
  await expect(phone.getByText('Berichtigungsbeschluss')).toBeVisible();
  await tapButton(/Endurteil vom/);
  await tapButton(/^Endurteil_12_O_4711/);

  await expect(phone.getByText('IM NAMEN DES VOLKES')).toBeVisible();
});
