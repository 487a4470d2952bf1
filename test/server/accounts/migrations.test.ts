import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, it, onTestFinished } from 'vitest';

import journal from '@/drizzle/migrations/meta/_journal.json';
import { createPasswords } from '@/server/auth/passwords';
import { migrateDatabase } from '@/server/db/migrate';
import { createLogger } from '@/server/logger';
import { apiClient } from '@/test/support/api';
import { createTestDatabase } from '@/test/support/database';
import { startTestServer } from '@/test/support/server';
import { startServerProcess } from '@/test/support/server-process';

import { readyStory, times } from './support';

const log = createLogger();

it('migrates once when servers start together', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const servers = await times(2, () => startServerProcess({ database }));
  onTestFinished(() => Promise.all(servers.map((server) => server.kill())));

  expect(await (await servers[0].signUp()).at(servers[1].url).balance()).toBe(3);
  expect(await database.query('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

it('migrates once when five try in the same instant', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await times(5, () => migrateDatabase(database.url, log));
  expect(await database.query('select from drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

it('opens whole a database that was filled before spoken names, favourites, sequels and reports', async () => {
  const database = await createTestDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'layluna-'));
  onTestFinished(() => rm(folder, { recursive: true }).then(database.drop));
  await cp('drizzle/migrations', folder, { recursive: true });
  const entries = journal.entries.slice(0, 2);
  await writeFile(path.join(folder, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrateDatabase(database.url, log, pathToFileURL(folder));
  await expect(database.query('select favourite from stories')).rejects.toThrow('does not exist');

  const login = { email: 'early@example.com', password: 'a quiet garden' };
  const passwords = createPasswords(4);
  const passwordHash = await passwords.hash(login.password).finally(passwords.close);
  const [account, child, story] = [randomUUID(), randomUUID(), randomUUID()];
  await database.query(`
    insert into accounts (id, auth_subject, password_hash, credit_balance, free_credits_granted)
      values ('${account}', '${login.email}', '${passwordHash}', 2, true);
    insert into credit_ledger (account_id, delta, reason, story_id)
      values ('${account}', 3, 'free_grant', null), ('${account}', -1, 'story_spend', '${story}');
    insert into children (id, account_id, name, age, gender) values ('${child}', '${account}', 'Maryam', 6, 'girl');
    insert into stories (id, account_id, title, child_ids, child_snapshot, value_ids, language, voice, status,
        paragraph_count, paragraph_starts_sec, duration_sec, search_text)
      values ('${story}', '${account}', 'The Kite', '{${child}}', '[{"name":"Maryam","age":6,"gender":"girl"}]',
        '{patience}', 'en', 'warm', 'ready', 1, '{2}', 300, 'the kite');
    insert into story_paragraphs (story_id, index, text) values ('${story}', 0, 'Maryam had a kite.');
    insert into story_audio (story_id, mp3) values ('${story}', '\\xfff300');
    insert into playback_progress (account_id, story_id, position_sec, updated_at)
      values ('${account}', '${story}', 130, now());
  `);

  const server = await startTestServer({ database });
  onTestFinished(server.stop);
  const parent = apiClient(server.url, (await server.api.post('/auth/login', login)).body.accessToken);
  const read = async (route) => (await parent.get(route)).body;

  expect(await read('/credits')).toMatchObject({ balance: 2, items: [{}, {}] });
  expect(await read('/children')).toMatchObject({ items: [{ name: 'Maryam', spokenName: '' }] });
  expect(await read('/stories?q=kite')).toMatchObject({
    items: [{ id: story, favourite: false, sequelOf: null }],
  });
  expect(await read(`/stories/${story}`)).toMatchObject({ text: 'Maryam had a kite.', positionSec: 130 });
  expect((await read(`/stories/${story}/audio`)).toString('hex')).toBe('fff300');

  expect((await parent.patch(`/stories/${story}`, { favourite: true })).body.favourite).toBe(true);
  expect((await parent.post(`/stories/${story}/reports`, { reason: 'other' })).status).toBe(204);
  expect((await readyStory(parent, child, { sequelOf: story })).previousPart).toEqual({
    id: story,
    title: 'The Kite',
  });
});
