import { randomUUID } from 'node:crypto';

import { findAccountByEmail } from '@/server/account/accounts';
import type { Config } from '@/server/config';
import { openDatabase } from '@/server/db/database';
import { migrateDatabase } from '@/server/db/migrate';
import type { Logger } from '@/server/logger';
import { startServer } from '@/server/start';
import { tokensSchema } from '@shared/contracts/auth';
import { childSchema, type NewChild } from '@shared/contracts/children';
import { storySchema, type NewStory } from '@shared/contracts/stories';

import { devTransactionId } from '../dev-transactions';
import createSampleStoryteller from '../storyteller/sample-storyteller';
import { devVerifier } from './dev-verifier';
import { terminalMailer } from './terminal-mailer';

export const devLogin = { email: 'parent@layluna.test', password: 'sweet dreams' };

/** Through the API, as the app would, so that the seed obeys every rule. */
async function addDevFamily(url: string): Promise<void> {
  const headers = new Headers({ 'content-type': 'application/json' });
  async function call(method: string, path: string, body?: object) {
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`Seeding failed at ${method} ${path}: ${await response.text()}`);
    return response;
  }
  const post = async (path: string, body: object): Promise<unknown> =>
    (await call('POST', path, body)).json();
  const addChild = async (child: Omit<NewChild, 'spokenName'>) =>
    childSchema.parse(await post('/children', child)).id;
  async function addStory(story: Omit<NewStory, 'language'>) {
    const { id } = storySchema.parse(await post('/stories', { ...story, language: 'en' }));
    // The stream ends when the story is finished.
    await (await call('GET', `/stories/${id}/stream`)).text();
    return id;
  }

  headers.set(
    'authorization',
    `Bearer ${tokensSchema.parse(await post('/auth/signup', devLogin)).accessToken}`,
  );
  await post('/purchases', {
    productId: 'pack_5',
    storeTransactionId: devTransactionId('pack_5', randomUUID()),
  });

  const maryam = await addChild({
    name: 'Maryam',
    age: 6,
    gender: 'girl',
    description: 'Loves cats and drawing',
  });
  const yusuf = await addChild({
    name: 'Yusuf',
    age: 4,
    gender: 'boy',
    description: 'Collects smooth stones',
  });
  const [favourite, , begun] = await Promise.all([
    addStory({ childIds: [maryam], valueIds: ['thankfulness'], voice: 'soft' }),
    addStory({ childIds: [yusuf], valueIds: ['sharing'], voice: 'friendly' }),
    addStory({ childIds: [maryam, yusuf], valueIds: ['patience', 'gentleness'], voice: 'warm' }),
  ]);
  await call('PATCH', `/stories/${favourite}`, { favourite: true });
  await call('PUT', `/stories/${begun}/progress`, { positionSec: 95 });
}

/** On a server of its own with the sample storyteller, so that it is quick beside real models too. */
export async function seedIfMissing(config: Config, log: Logger): Promise<void> {
  await migrateDatabase(config.databaseUrl, log);
  const db = openDatabase({ url: config.databaseUrl, log, connections: 1 });
  if (await findAccountByEmail(db, devLogin.email).finally(() => db.$client.end())) return;

  console.log('Adding the dev family and its first stories…');
  const server = await startServer({
    config: { ...config, port: 0, storyWorkers: 3 },
    host: '127.0.0.1',
    storyteller: await createSampleStoryteller({ pauses: false }),
    mailer: terminalMailer,
    purchaseVerifier: devVerifier,
    log,
  });
  await addDevFamily(`http://127.0.0.1:${server.port}`).finally(server.stop);
}
