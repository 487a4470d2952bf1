import { createLogger } from '@/server/logger';
import type { Mail } from '@/server/mail/mailer';
import { startServer } from '@/server/start';

import { createTestStoryteller } from '../storyteller';
import { apiClient, signUp, type Newcomer } from './api';
import { createTestDatabase, type TestDatabase } from './database';
import { withTestDefaults, type TestServerOptions } from './server-options';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process. Without a `database`, it makes one and drops it when it stops. */
export async function startTestServer(options: TestServerOptions & { database?: TestDatabase } = {}) {
  const database = options.database ?? (await createTestDatabase());
  const mails: Mail[] = [];
  const logs: string[] = [];
  const server = await startServer({
    storyteller: createTestStoryteller(),
    mailer: { send: async (mail) => void mails.push(mail) },
    log: createLogger({ write: (line) => logs.push(line) }),
    ...withTestDefaults(database.url, options),
  });
  const url = `http://127.0.0.1:${server.port}`;
  let stopping: Promise<void> | undefined;
  return {
    url,
    database,
    mails,
    logs,
    routes: server.routes,
    api: apiClient(url),
    signUp: (newcomer?: Newcomer) => signUp(url, newcomer),
    stop: () => (stopping ??= server.stop().then(() => (options.database ? undefined : database.drop()))),
  };
}
