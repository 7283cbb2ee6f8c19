import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DevBackend } from '../../dev/backend/devBackend';
import { loadTestKeys } from '../../dev/backend/testKeys';
import { findChromium, MISSING_CHROMIUM_MESSAGE } from '../../dev/chromium';
import { createTemporaryDatabase } from '../../dev/database/databases';
import { generateCourts } from '../../dev/directory/generateCourts';
import { seedMailboxes } from '../../dev/samples/seedMailboxes';
import { createViteConfig } from '../../dev/vite/viteConfig';
import { publishTestRun } from './testRun';

async function buildPreview(outDir: string): Promise<void> {
  // A static import lets tsx rewrite the helpers that Vite copies into the build.
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir, emptyOutDir: true },
    }),
  );
}

async function seedTemplateDatabase(
  databaseUrl: string,
  keysDirectory: string,
): Promise<void> {
  const backend = await DevBackend.start(
    databaseUrl,
    loadTestKeys(keysDirectory),
  );
  await seedMailboxes(backend, generateCourts()).finally(() => backend.stop());
}

/** Resolves with the teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  if (!findChromium()) {
    throw new Error(MISSING_CHROMIUM_MESSAGE);
  }
  const template = await createTemporaryDatabase();
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'siegelpost-e2e-'));
  const buildDirectory = path.join(runDirectory, 'build');
  const tearDown = async (): Promise<void> => {
    await rm(runDirectory, { recursive: true });
    await template.drop();
  };

  try {
    await buildPreview(buildDirectory);
    await seedTemplateDatabase(template.url, runDirectory);
  } catch (error) {
    await tearDown();
    throw error;
  }
  publishTestRun({
    buildDirectory,
    keysDirectory: runDirectory,
    templateDatabaseName: template.name,
  });
  return tearDown;
}
