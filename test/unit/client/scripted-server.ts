import { once } from 'node:events';

import express from 'express';
import { onTestFinished } from 'vitest';

import { installServices } from '@/lib/services';
import { beginSession } from '@/lib/session/session';
import { errorStatuses } from '@shared/contracts/errors';

export const refuse = (response, code) =>
  response.status(errorStatuses[code]).json({ error: { code, message: code } });

export const tokensNamed = (name) => ({ accessToken: `access-${name}`, refreshToken: `refresh-${name}` });

/** A loopback server whose routes the test writes, and an app that is signed in to it with "old" tokens. */
export async function signInToScriptedServer() {
  const app = express().use(express.json());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const vault = { secret: null, locked: false };
  const unlessLocked = (action) => async (secret?) => {
    if (vault.locked) throw new Error('User interaction is not allowed.');
    return action(secret);
  };
  installServices({
    apiUrl: `http://127.0.0.1:${server.address().port}/`,
    tokenVault: {
      read: unlessLocked(() => vault.secret),
      write: unlessLocked((secret) => (vault.secret = secret)),
      clear: unlessLocked(() => (vault.secret = null)),
    },
  });
  await beginSession(tokensNamed('old'));
  return { app, vault };
}
