import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

/** Starts a TCP proxy on loopback, so that a test can cause an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  // A host parameter, which names a socket directory, would take precedence and bypass the proxy.
  url.searchParams.delete('host');

  /** Closes every connection and resets new ones, as a stopped server does. */
  function beginOutage(): void {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    beginOutage,
    endOutage: () => {
      isAvailable = true;
    },
    /** Keeps the open connections but forwards nothing on them, as a network partition does. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close: async () => {
      beginOutage();
      await once(server.close(), 'close');
    },
  };
}
