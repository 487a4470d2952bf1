import { setTimeout } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createTestStoryteller } from '../../storyteller';
import { createTestDatabase } from '../../support/database';
import { startDatabaseProxy } from '../../support/database-proxy';
import { startTestServer } from '../../support/server';
import { startServerProcess } from '../../support/server-process';
import {
  addChild,
  makeStory,
  openStream,
  postStory,
  startStory,
  storyChoices,
  storyEnded,
} from '../../support/stories';
import { ledgerOf, outline, PATIENTLY } from './support';

let database;
let cleanUps;

beforeEach(async () => {
  database = await createTestDatabase();
  cleanUps = [];
});
afterEach(async () => {
  await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
  await database.drop();
});

async function serverHere(options) {
  const server = await startTestServer({ database, ...options });
  cleanUps.push(server.stop);
  return server;
}

async function serverElsewhere(options = {}) {
  const server = await startServerProcess({ database, ...options });
  cleanUps.push(server.kill);
  return server;
}

const API_ONLY = { config: { storyWorkers: 0 } };

/** Moves the story's deadline to now, and gives the seconds that it had left. */
async function runOutOfTime(id) {
  const [{ left }] = await database.query(
    'select extract(epoch from deadline_at - now())::float as left from stories where id = $1',
    [id],
  );
  await database.query('update stories set deadline_at = now() where id = $1', [id]);
  return left;
}

async function storyHeldByAnotherProcess() {
  const [api, worker] = await Promise.all([
    serverHere(API_ONLY),
    serverElsewhere({ storyteller: { hang: 'writing', afterParagraphs: 2 } }),
  ]);
  const parent = await api.signUp();
  const { id } = await startStory(parent);
  const stream = await openStream(parent, id);
  await stream.until(({ index }) => index === 1);
  return { worker, parent, id, stream };
}

describe('across two processes', () => {
  it('200 simultaneous creations on a balance of 3 make exactly 3 stories', async () => {
    const servers = await Promise.all([serverElsewhere(), serverElsewhere()]);
    const parent = await servers[0].signUp();
    const choices = storyChoices([(await addChild(parent)).id]);
    const answers = await Promise.all(
      Array.from({ length: 200 }, (_, index) => postStory(parent.at(servers[index % 2].url), choices)),
    );
    const made = answers.filter(({ status }) => status === 201);

    expect(made).toHaveLength(3);
    expect(
      servers.flatMap(({ logs }) => logs).find((line) => line.includes('a request failed')),
    ).toBeUndefined();
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 402]));
    for (const { body } of made) expect((await storyEnded(parent, body.id)).status).toBe('ready');
    expect(await database.query('select count(*)::int from stories')).toEqual([{ count: 3 }]);
    expect(await database.query('select sum(delta)::int from credit_ledger')).toEqual([{ sum: 0 }]);
    expect(await parent.balance()).toBe(0);
  });

  it('a story whose worker is killed is refunded at its deadline', async () => {
    const { worker, id, stream } = await storyHeldByAnotherProcess();
    await worker.kill();
    await runOutOfTime(id);

    expect((await stream.until()).at(-1)).toMatchObject({
      status: 'failed',
      failureReason: 'writing_timeout',
    });
    expect(await ledgerOf(database, id)).toEqual([-1, 1]);
  });

  it('deleting a story stops the worker that has it', async () => {
    const { worker, parent, id } = await storyHeldByAnotherProcess();
    await parent.delete(`/stories/${id}`);
    await expect.poll(async () => (await worker.storyteller.calls()).abortedHangs, PATIENTLY).toBe(1);
  });

  it('SIGTERM lets a running story finish, on its open stream, and takes no new one', async () => {
    const { worker, parent, id } = await storyHeldByAnotherProcess();
    const stream = await openStream(parent.at(worker.url), id);
    const exited = worker.kill('SIGTERM');
    await expect.poll(() => worker.logs.join(), PATIENTLY).toContain('stopping');
    const later = await startStory(parent);
    await worker.storyteller.set({});

    expect(outline(await stream.until()).at(-1)).toBe('ready');
    expect(await exited).toBe(0);
    expect((await parent.get(`/stories/${later.id}`)).body.status).toBe('queued');
    expect(await database.query('select locked_at from graphile_worker.jobs')).toEqual([{ locked_at: null }]);
  });

  it('stories that finish just at their deadline end ready or refunded, never both', async () => {
    const options = { config: { storyWorkers: 4 }, stories: { deadlines: { narrationMs: 700 } } };
    const [server] = await Promise.all([serverElsewhere(options), serverElsewhere(options)]);
    const parent = await server.signUp();
    await parent.buy('pack_20');
    const stories = await Promise.all(Array.from({ length: 20 }, () => makeStory(parent)));

    for (const { id, status } of stories) {
      const audio = await database.query('select from story_audio where story_id = $1', [id]);
      expect([status, await ledgerOf(database, id), audio.length]).toBeOneOf([
        ['ready', [-1], 1],
        ['failed', [-1, 1], 0],
      ]);
    }
    expect(await parent.balance()).toBe(23 - stories.filter(({ status }) => status === 'ready').length);
  });
});

describe('a database outage in mid-story', () => {
  it('refunds that story, and the worker goes on to the next', async () => {
    const proxy = await startDatabaseProxy(database.url);
    onTestFinished(proxy.stop);
    const storyteller = createTestStoryteller({ hang: 'writing', afterParagraphs: 2 });
    const server = await serverHere({ storyteller, config: { databaseUrl: proxy.url } });
    const parent = await server.signUp();
    const { id } = await startStory(parent);
    const stream = await openStream(parent, id);
    await stream.until(({ index }) => index === 1);

    proxy.refuse();
    storyteller.set({});
    await expect.poll(() => server.logs.join(), PATIENTLY).toContain('the story workers stopped');
    proxy.restore();
    await runOutOfTime(id);

    expect(outline(await stream.until()).at(-1)).toBe('failed');
    expect(await ledgerOf(database, id)).toEqual([-1, 1]);
    expect((await makeStory(parent)).status).toBe('ready');
  });
});

describe('a story that runs out of time', () => {
  it('is refunded when no worker runs, and a worker that comes later leaves it alone', async () => {
    const api = await serverHere({ ...API_ONLY, stories: { deadlines: { queueMs: 100 } } });
    const parent = await api.signUp();
    const story = await makeStory(parent);
    expect(story).toMatchObject({ status: 'failed', failureReason: 'queue_timeout' });

    const storyteller = createTestStoryteller();
    await serverHere({ storyteller });
    await expect.poll(() => database.query('select from graphile_worker.jobs'), PATIENTLY).toEqual([]);
    expect(storyteller.calls.briefs).toEqual([]);
    expect(await ledgerOf(database, story.id)).toEqual([-1, 1]);
  });

  it('lets in the story that waited because the storyteller takes only one at once', async () => {
    const storyteller = { ...createTestStoryteller(), storiesAtOnce: 1 };
    storyteller.set({ hang: 'writing' }, 'Hamza');
    const parent = await (await serverHere({ storyteller })).signUp();
    const first = await startStory(parent, { name: 'Hamza' });
    await (await openStream(parent, first.id)).until((event) => event.status === 'writing');
    const second = storyEnded(parent, (await startStory(parent)).id);
    expect(await Promise.race([second, setTimeout(1_500, 'waiting')])).toBe('waiting');

    await runOutOfTime(first.id);
    expect((await second).status).toBe('ready');
  });

  it.each([
    { hang: 'writing', status: 'writing', seconds: 90 },
    { hang: 'narration', status: 'narrating', seconds: 300 },
  ])(
    'after $seconds s of $hang frees its worker, and a late result does not revive it',
    async ({ hang, status, seconds }) => {
      const storyteller = createTestStoryteller();
      storyteller.set({ hang, deaf: true }, 'Hamza');
      const parent = await (await serverHere({ storyteller, config: { storyWorkers: 1 } })).signUp();
      const { id } = await startStory(parent, { name: 'Hamza' });
      const stream = await openStream(parent, id);
      await stream.until((event) => event.status === status);
      expect(await runOutOfTime(id)).toSatisfy((left) => left <= seconds && left > seconds - 30);
      await stream.until();

      expect((await makeStory(parent)).status).toBe('ready');
      storyteller.set({}, 'Hamza');
      expect((await makeStory(parent)).status).toBe('ready');
      expect(await storyEnded(parent, id)).toMatchObject({
        failureReason: `${hang}_timeout`,
        text: '',
        audioUrl: null,
      });
      expect(await ledgerOf(database, id)).toEqual([-1, 1]);
    },
  );

  it('has a fresh 90 seconds for its second draft', async () => {
    const storyteller = createTestStoryteller({ badDrafts: 1, hang: 'writing', afterParagraphs: 1 });
    const parent = await (await serverHere({ storyteller })).signUp();
    const { id } = await startStory(parent);
    const stream = await openStream(parent, id);
    await stream.until(({ index }) => index === 0);
    await database.query(`update stories set deadline_at = now() + interval '40 seconds'`);
    storyteller.set({ hang: 'writing', afterParagraphs: 5 });
    await stream.until(({ event }) => event === 'reset');

    expect(await runOutOfTime(id)).toBeGreaterThan(60);
  });
});
