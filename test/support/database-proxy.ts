import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { Client } from 'pg';

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'refusing' | 'silent' = 'open';

  const proxy = createServer((client) => {
    if (state === 'refusing') return void client.destroy();
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => state === 'open' && to.write(bytes));
      from.on('error', () => {}).on('close', () => sockets.delete(from) && to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** As when PostgreSQL is stopped. */
    refuse() {
      state = 'refusing';
      dropConnections();
    },
    /** As when the network swallows every packet. */
    silence() {
      state = 'silent';
    },
    restore() {
      dropConnections();
      state = 'open';
    },
    stop() {
      dropConnections();
      proxy.close();
    },
  };
}
