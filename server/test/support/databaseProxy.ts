import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface DatabaseProxy {
  /** The database's URL with the proxy's address. */
  url: string;
  /** Destroys all connections and refuses new ones, like a stopped server. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  restart(): Promise<void>;
}

export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  const server = createServer(client => {
    const upstream = connect(Number(port || 5432), hostname);
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;

  return {
    url: url.toString(),
    stop: async () => {
      const closed = once(server.close(), 'close');
      clients.forEach(client => client.destroy());
      await closed;
    },
    restart: async () => {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
