import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { Pool } from 'pg';

import type { Mail } from '@/server/mail/mailer';

import { remoteStoryteller } from '../../storyteller/remote';

/** The real server with the test storyteller, in a process and on a database of its own. */
export async function startBackend() {
  const child = fork(path.join(__dirname, 'backend-process.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
  if (!started) throw new Error('The server for the browser tests did not start.');

  const mails: Mail[] = [];
  child.on('message', ({ mail }: { mail: Mail }) => mails.push(mail));
  const pool = new Pool({ connectionString: started.databaseUrl, max: 1 });

  return {
    url: started.url as string,
    storyteller: remoteStoryteller(started.controls),
    mails,
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    async stop() {
      await pool.end();
      child.disconnect();
      await exited;
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
