import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SetupError } from '../config';

/** Longer than the 60 seconds after which common proxies drop an idle connection. */
const KEEP_ALIVE_MS = 65_000;
const RECEIVE_REQUEST_MS = 30_000;
const LAST_REQUESTS_MS = 10_000;
/** Room for every stream of a lost process to reconnect here at once. */
const BACKLOG = 4096;

export async function listen(port: number, host?: string) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: RECEIVE_REQUEST_MS });
  await once(server.listen({ port, host, backlog: BACKLOG }), 'listening').catch((error: Error) => {
    throw new SetupError(`Cannot use port ${port} (${error.message}). Set PORT to a free one.`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    serve: (app: RequestListener) => void server.on('request', app),
    /** Takes no new connection from now on. Open requests go on until shortly after `work` ends. */
    async closeAfter(work: Promise<void>) {
      const closed = once(server.close(), 'close');
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      await work;
      const cutOff = setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
