import { parseArgs } from 'node:util';

import { createServer } from 'vite';

import { buildControlServer } from './backend/controlServer';
import {
  recreatePersistentBackend,
  startPersistentBackend,
} from './backend/persistentBackend';
import { TEST_LOGINS } from './backend/testLogins';
import { findChromium, MISSING_CHROMIUM_MESSAGE } from './chromium';
import { CONTROL_PATH, LOCAL_HOST } from './controlProtocol';
import { DatabaseSetupError } from './database/setupError';
import { getFreePort, PortError } from './ports';
import { createProxyConfig } from './vite/proxyConfig';
import { createViteConfig } from './vite/viteConfig';

function printInstructions(previewUrl: string, backendUrl: string): void {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { name, certificatePin, safeId }]) =>
      `  ${name.padEnd(24)} certificate PIN: ${certificatePin}\n` +
      `    ${safeId}  dev/.data/${role}.p12`,
  );
  console.log(`
Siegelpost is running. Press Ctrl-C to stop it.

  Preview        ${previewUrl}
  Bare app       ${previewUrl}/app.html
  Transfer page  ${backendUrl}/transfer

In the preview, tap "Add mailbox", tap a code, and enter its certificate PIN.

${logins.join('\n')}
`);
  if (!findChromium()) {
    console.warn(MISSING_CHROMIUM_MESSAGE);
  }
}

/** Everything runs in this one process, so Ctrl-C leaves nothing behind. */
async function startDevelopmentServers(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' } },
  });
  const previewPort = await getFreePort('PREVIEW_PORT', 5173);
  const backendPort = await getFreePort('PORT', 4000);

  let currentBackend = flags.reset
    ? recreatePersistentBackend(backendPort)
    : startPersistentBackend(backendPort);
  const { url: backendUrl } = await currentBackend;

  const controlServer = buildControlServer(() => currentBackend);
  controlServer.delete(`${CONTROL_PATH}/data`, async () => {
    currentBackend = currentBackend
      .then(backend => backend.stop())
      .then(() => recreatePersistentBackend(backendPort));
    await currentBackend;
  });
  const controlUrl = await controlServer.listen({ host: LOCAL_HOST, port: 0 });

  const previewServer = await createServer({
    ...createViteConfig('development'),
    server: {
      host: LOCAL_HOST,
      port: previewPort,
      strictPort: true,
      proxy: createProxyConfig(backendUrl, controlUrl),
      warmup: { clientFiles: ['app.html', 'index.html'] },
    },
  });
  await previewServer.listen();
  printInstructions(`http://${LOCAL_HOST}:${previewPort}`, backendUrl);
}

startDevelopmentServers().catch((error: unknown) => {
  const hasFix =
    error instanceof DatabaseSetupError || error instanceof PortError;
  console.error(hasFix ? error.message : error);
  process.exit(1);
});
