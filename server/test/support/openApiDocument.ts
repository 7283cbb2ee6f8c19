import { resolve } from 'node:path';

import { buildServer } from '../../src/buildServer';
import { createContext } from '../../src/context';

export const OPEN_API_PATH = resolve(__dirname, '../../../docs/openapi.json');

/** Builds the server without a database, and describes its routes. */
export async function generateOpenApiDocument(): Promise<unknown> {
  const app = await buildServer(
    createContext({
      databaseUrl: '',
      dataKey: Buffer.alloc(32),
      trustedCaPem: '',
    }),
  );
  await app.ready();
  const document: unknown = JSON.parse(JSON.stringify(app.swagger()));
  await app.close();
  return document;
}
