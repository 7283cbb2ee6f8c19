import { expect, test as baseTest } from '@playwright/test';

import { DevBackend } from '../../dev/backend/devBackend';
import type { DevMailbox } from '../../dev/backend/devMailbox';
import { loadTestKeys } from '../../dev/backend/testKeys';
import type { LoginRole } from '../../dev/backend/testLogins';
import { createTemporaryDatabase } from '../../dev/database/databases';
import { AppDriver } from './app';
import { ComposePage } from './composePage';
import { DeviceDriver } from './device';
import { MailScreens } from './mailScreens';
import { startPreviewServer } from './previewServer';
import { getTestRun } from './testRun';

interface Fixtures extends Record<LoginRole, DevMailbox> {
  app: AppDriver;
  backend: DevBackend;
  compose: ComposePage;
  device: DeviceDriver;
  mail: MailScreens;
}

interface WorkerFixtures {
  pendingDrops: Promise<void>[];
}

async function provideSignedIn(
  mailbox: DevMailbox,
  provide: (mailbox: DevMailbox) => Promise<void>,
): Promise<void> {
  await mailbox.signIn();
  await provide(mailbox);
}

/** Every test has a database, a backend and a preview origin of its own. */
export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  // Dropping a database waits for a checkpoint, so the next test starts first.
  pendingDrops: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern.
    async ({}, provide) => {
      const drops: Promise<void>[] = [];
      await provide(drops);
      await Promise.all(drops);
    },
    { scope: 'worker' },
  ],

  backend: async ({ pendingDrops }, provide) => {
    const { keysDirectory, templateDatabaseName } = getTestRun();
    const database = await createTemporaryDatabase(templateDatabaseName);
    try {
      const keys = loadTestKeys(keysDirectory);
      const backend = await DevBackend.start(database.url, keys);
      await provide(backend);
      await backend.stop();
    } finally {
      pendingDrops.push(database.drop());
    }
  },

  baseURL: async ({ backend }, provide) => {
    const server = await startPreviewServer(backend);
    await provide(server.url);
    await server.stop();
  },

  context: async ({ context }, provide) => {
    const pageErrors: Error[] = [];
    context.on('weberror', webError => pageErrors.push(webError.error()));
    await provide(context);
    expect(
      pageErrors.map(error => error.stack ?? error.message),
      'uncaught errors in the page',
    ).toEqual([]);
  },

  device: async ({ page }, provide) => {
    const device = new DeviceDriver(page);
    await device.updateSettings({ biometricsKind: null });
    await provide(device);
  },

  app: ({ page, device, lawyer, locale }, provide) =>
    provide(new AppDriver(page, device, lawyer, locale ?? 'en')),

  compose: ({ page }, provide) => provide(new ComposePage(page)),

  mail: ({ page, app }, provide) => provide(new MailScreens(page, app)),

  lawyer: ({ backend }, provide) =>
    provideSignedIn(backend.mailboxes.lawyer, provide),
  firm: ({ backend }, provide) =>
    provideSignedIn(backend.mailboxes.firm, provide),
  colleague: ({ backend }, provide) =>
    provideSignedIn(backend.mailboxes.colleague, provide),
  court: ({ backend }, provide) =>
    provideSignedIn(backend.mailboxes.court, provide),
});

export { expect };
