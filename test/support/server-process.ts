import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Mail } from '@/server/mail/mailer';

import type { Behaviour } from '../storyteller';
import { remoteStoryteller } from '../storyteller/remote';
import { apiClient, signUp, type Newcomer } from './api';
import type { TestServerOptions } from './server-options';

type ProcessOptions = Pick<
  TestServerOptions,
  'config' | 'stories' | 'rateLimits' | 'pool' | 'passwordCost'
> & {
  database: { url: string };
  storyteller?: Behaviour;
};

/** The real server and the test storyteller, in a process of their own that ends with this one. */
export async function startServerProcess({ database, ...options }: ProcessOptions) {
  const child = fork(
    'test/support/server-process-entry.ts',
    [JSON.stringify({ ...options, databaseUrl: database.url })],
    { execArgv: ['--require', 'tsx/cjs'], silent: true },
  );
  const mails: Mail[] = [];
  const logs: string[] = [];
  child.on('message', ({ mail }: { mail?: Mail }) => mail && mails.push(mail));
  for (const input of [child.stdout!, child.stderr!]) {
    createInterface({ input }).on('line', (line) => logs.push(line));
  }

  const exited = once(child, 'close').then(([code]): number | null => code);
  const [started] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
  if (!started) throw new Error(`The server process did not start:\n${logs.join('\n')}`);

  const url = `http://127.0.0.1:${started.port}`;
  return {
    url,
    mails,
    logs,
    controlsUrl: started.controlsUrl as string,
    storyteller: remoteStoryteller(started.controlsUrl),
    api: apiClient(url),
    signUp: (newcomer?: Newcomer) => signUp(url, newcomer),
    /** Gives the exit code, or null if the signal itself ended the process. */
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}
