import { once } from 'node:events';

import { createTestStoryteller } from '../../storyteller';
import { serveControls } from '../../storyteller/remote';
import { startTestServer } from '../../support/server';

async function serve() {
  const storyteller = createTestStoryteller();
  const server = await startTestServer({
    storyteller,
    mailer: { send: async (mail) => void process.send({ mail }) },
  });
  process.send({
    url: server.url,
    databaseUrl: server.database.url,
    controls: await serveControls(storyteller),
  });

  await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  // Stopping waits for running stories, and a test may have left one hanging.
  await server.database.query('DELETE FROM accounts');
  await server.stop();
  process.exit();
}

void serve();
