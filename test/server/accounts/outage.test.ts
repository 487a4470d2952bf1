import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '@/test/support/database';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { startServerProcess } from '@/test/support/server-process';

import { addChild, eventually, readyStory, times } from './support';

it.each(['refuse', 'silence'])(
  'answers 503 while the database is away (%s), and then recovers',
  async (outage) => {
    const database = await createTestDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const server = await startServerProcess({
      database: proxy,
      pool: { maxConnections: 3, timeoutMs: 4000 },
    });
    onTestFinished(() => server.kill().then(proxy.stop).then(database.drop));
    const parent = await server.signUp();
    const refresh = () => server.api.post('/auth/refresh', { refreshToken: parent.refreshToken });
    await times(12, () => parent.get('/credits'));

    proxy[outage]();
    // Transactions come first, so that each pooled connection is lost at a BEGIN.
    const answers = [
      ...(await times(6, refresh)),
      ...(await Promise.all([
        server.api.get('/health'),
        server.api.post('/auth/login', { email: parent.email, password: parent.password }),
        parent.get('/stories'),
        parent.buy('pack_5'),
      ])),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.error?.code}`)).toEqual(
      Array(10).fill('503 unavailable'),
    );

    proxy.restore();
    await eventually(async () => expect((await server.api.get('/health')).status).toBe(200));
    expect((await refresh()).status).toBe(200);
    await readyStory(parent, (await addChild(parent)).id);
    expect(await parent.balance()).toBe(2);
    expect(await server.kill('SIGTERM')).toBe(0);
  },
);
