import { exitWithError, stopOnSignal } from '@/server/process';
import { startServer } from '@/server/start';

import { createTestStoryteller } from '../storyteller';
import { serveControls } from '../storyteller/remote';
import { withTestDefaults } from './server-options';

async function main() {
  const { databaseUrl, storyteller: behaviour, ...options } = JSON.parse(process.argv[2] ?? '{}');
  const storyteller = createTestStoryteller(behaviour);
  const server = await startServer({
    storyteller,
    mailer: { send: async (mail) => void process.send?.({ mail }) },
    ...withTestDefaults(databaseUrl, options),
  });
  stopOnSignal(server.stop);
  process.send?.({ port: server.port, controlsUrl: await serveControls(storyteller, 0) });
}

process.on('disconnect', () => process.exit(1));
main().catch(exitWithError);
