import { once } from 'node:events';
import { request as forward, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { webBuildFolder } from './web-build';

/** `down` drops every connection, `silent` never answers, and `badGateway` answers as a proxy would. */
type Link = 'up' | 'down' | 'silent' | 'badGateway';

/** One phone's view of the world: the app's files, which always load, and under /api a link that can fail. */
export async function startGateway(apiUrl: string) {
  let link: Link = 'up';
  const open = new Set<ServerResponse>();
  const requests: string[] = [];

  const server = express()
    .use('/api', (request, response) => {
      requests.push(`${request.method} ${request.url}`);
      open.add(response.on('close', () => open.delete(response)));
      if (link === 'down') response.destroy();
      if (link === 'badGateway') response.status(502).send('<h1>Bad Gateway</h1>');
      if (link !== 'up') return;

      const { method, headers } = request;
      const upstream = forward(apiUrl + request.url, { method, headers, agent: false }, (answer) => {
        response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
        answer.on('error', () => response.destroy()).pipe(response);
      });
      request.pipe(upstream).on('error', () => response.destroy());
      response.on('close', () => upstream.destroy());
    })
    .get('/blank', (_, response) => response.send(''))
    .use(express.static(webBuildFolder))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const cut = () => open.forEach((response) => response.destroy());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Each API request so far, such as "POST /stories". */
    requests,
    /** Drops the open requests and streams once. */
    cut,
    set(next: Link) {
      link = next;
      cut();
    },
    close: () => server.close().closeAllConnections(),
  };
}
