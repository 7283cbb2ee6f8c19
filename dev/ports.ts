import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

import { LOCAL_HOST } from './controlProtocol';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Its message tells the developer what to run; print it without a stack. */
export class PortError extends Error {
  override readonly name = 'PortError';
}

/** Resolves with the port in the environment variable `name`, if it is free. */
export async function getFreePort(
  name: string,
  defaultPort: number,
): Promise<number> {
  const { data: port } = portSchema.safeParse(process.env[name] ?? defaultPort);
  if (port === undefined) {
    throw new PortError(`${name} must be a number from 1 to 65535.`);
  }
  const server = createServer().listen(port, LOCAL_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new PortError(
      [
        `Port ${port} is not available (${(error as Error).message}). Find its process:`,
        `  lsof -i :${port}`,
        'Or use another port:',
        `  ${name}=${Math.max(port, defaultPort) + 1} npm run dev`,
      ].join('\n'),
    );
  }
  await once(server.close(), 'close');
  return port;
}
