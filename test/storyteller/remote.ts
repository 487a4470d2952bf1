import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type { Behaviour, TestStoryteller } from './index';

/** Lets a test in another process steer the stand-in, on a loopback port beside the server's. */
export async function serveControls(storyteller: TestStoryteller, port = 0) {
  const server = express()
    .get('/calls', (_, response) => response.json(storyteller.calls))
    .put('/behaviour', express.json(), (request, response) => {
      storyteller.set(request.body.behaviour, request.body.childName);
      response.sendStatus(204);
    })
    .listen(port, '127.0.0.1')
    .on('connection', (socket) => socket.unref());
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function remoteStoryteller(url: string) {
  return {
    async set(behaviour: Behaviour, childName?: string) {
      await fetch(`${url}/behaviour`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ behaviour, childName }),
      });
    },
    calls: async (): Promise<TestStoryteller['calls']> => (await fetch(`${url}/calls`)).json(),
  };
}
