import type { AddressInfo } from 'node:net';

import { preview } from 'vite';

import { buildControlServer } from '../../dev/backend/controlServer';
import type { DevBackend } from '../../dev/backend/devBackend';
import { LOCAL_HOST } from '../../dev/controlProtocol';
import { createProxyConfig } from '../../dev/vite/proxyConfig';
import { getTestRun } from './testRun';

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves the run's production build on a free port, in front of `backend`. */
export async function startPreviewServer(
  backend: DevBackend,
): Promise<PreviewServer> {
  const controlServer = buildControlServer(() => backend);
  const controlUrl = await controlServer.listen({ host: LOCAL_HOST, port: 0 });
  const viteServer = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    build: { outDir: getTestRun().buildDirectory },
    preview: {
      host: LOCAL_HOST,
      port: 0,
      proxy: createProxyConfig(backend.url, controlUrl),
    },
  });
  const { port } = viteServer.httpServer.address() as AddressInfo;
  return {
    url: `http://${LOCAL_HOST}:${port}`,
    async stop() {
      await viteServer.close();
      await controlServer.close();
    },
  };
}
