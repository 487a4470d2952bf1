import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { latestProgressSchema } from '@shared/contracts/progress';
import { storySummarySchema } from '@shared/contracts/stories';

import { addChild, copyStory, makeStory } from '../../support/stories';
import { storyWorld } from './support';

const world = storyWorld();
const list = async (query = {}) => (await world.parent.get(`/stories?${new URLSearchParams(query)}`)).body;
const idsOf = ({ items }) => items.map(({ id }) => id);

describe('the library', () => {
  it('pages newest first, without text, and skips nothing when stories come and go between pages', async () => {
    const { parent, server } = world;
    const { id } = await makeStory(parent);
    await copyStory(server.database, id, 59);
    await server.database.query(`update stories set created_at = date_trunc('week', created_at)`);
    const all = await server.database.query(
      'select id from stories where account_id = $1 order by created_at desc, id desc',
      [parent.accountId],
    );

    const first = await list();
    await parent.delete(`/stories/${first.items.at(-1).id}`);
    await makeStory(parent);
    const second = await list({ cursor: first.nextCursor });

    expect([...idsOf(first), ...idsOf(second)]).toEqual(idsOf({ items: all }));
    expect(second.nextCursor).toBeUndefined();
    expect(storySummarySchema.strict().safeParse(first.items[0]).error).toBeUndefined();
    for (const cursor of ['x', '1_\u0000', `${'9'.repeat(30)}_${id}`]) {
      expect((await list({ cursor })).error).toMatchObject({ code: 'invalid_request', field: 'cursor' });
    }
  });

  it('is searched by title or child, however it is typed, also after the child is deleted', async () => {
    const { parent } = world;
    const childIds = [(await addChild(parent)).id, (await addChild(parent, { name: 'Aïcha' })).id];
    const english = await makeStory(parent, {}, { childIds });
    const arabic = await makeStory(parent, { name: 'أحمد', gender: 'boy' }, { language: 'ar' });
    await parent.delete(`/children/${childIds[1]}`);

    for (const [q, found] of [
      ['AICHA', [english]],
      [' lantern  garden ', [english]],
      ['اَحْمد', [arabic]],
      ['الحديقه', [arabic]],
      ['', [arabic, english]],
      ['%', []],
      ['m_ryam', []],
      ['\\', []],
      ['"{,}', []],
    ]) {
      expect(idsOf(await list({ q })), q).toEqual(idsOf({ items: found }));
    }
  });

  it('keeps favourites and lists them alone', async () => {
    const { parent } = world;
    const [loved] = await Promise.all([makeStory(parent), makeStory(parent)]);
    const mark = (favourite) =>
      parent.patch(`/stories/${loved.id}`, { favourite, title: 'Not for changing' });

    expect((await mark(true)).body).toEqual({ ...loved, favourite: true });
    expect(idsOf(await list({ favourite: true }))).toEqual([loved.id]);
    await mark(false);
    expect(idsOf(await list({ favourite: true }))).toEqual([]);
  });
});

describe('listening progress', () => {
  const HOUR_MS = 3_600_000;
  const save = async (story, update, headers = {}) =>
    (await world.parent.put(`/stories/${story.id}/progress`, update, headers)).body;
  const latest = async () => (await world.parent.get('/progress/latest')).body;

  it('follows the latest listening, not the latest upload, and trusts no phone’s clock', async () => {
    world.storyteller.set({ audioSec: 150 });
    const story = await makeStory(world.parent);
    const tomorrow = new Date(Date.now() + 24 * HOUR_MS);
    const fromFastPhone = (update) =>
      save(story, { ...update, updatedAt: tomorrow }, { date: tomorrow.toUTCString() });
    expect(await latest()).toBeUndefined();

    await save(story, { positionSec: 130.7 });
    expect((await fromFastPhone({ positionSec: 40, ageMs: HOUR_MS + 0.5 })).positionSec).toBe(130);
    expect(latestProgressSchema.parse(await latest())).toMatchObject({
      positionSec: 130,
      story: (await list()).items[0],
    });

    expect((await fromFastPhone({ positionSec: 10 })).positionSec).toBe(10);
    await save(story, { positionSec: 20 });
    expect((await world.parent.get(`/stories/${story.id}`)).body.positionSec).toBe(20);
  });

  it('names the story that was heard last, even when it was heard to its end', async () => {
    const [tonight, yesterday] = await Promise.all([makeStory(world.parent), makeStory(world.parent)]);
    await save(tonight, { positionSec: tonight.durationSec });
    await save(yesterday, { positionSec: 30, ageMs: 24 * HOUR_MS });
    expect(await latest()).toMatchObject({ storyId: tonight.id, positionSec: tonight.durationSec });
  });

  it('is refused for a story without audio', async () => {
    world.storyteller.set({ fail: 'writing' });
    expect((await save(await makeStory(world.parent), { positionSec: 1 })).error.code).toBe(
      'story_not_ready',
    );
  });
});

describe('a report', () => {
  it('reaches the operator’s list with its note and story, and the parent’s export', async () => {
    const { parent, server } = world;
    const story = await makeStory(parent);
    const report = { reason: 'frightening', note: 'The tortoise seemed lost.' };
    expect((await parent.post(`/stories/${story.id}/reports`, report)).status).toBe(204);

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', 'server/reports/list-reports.ts', '--text'],
      { env: { ...process.env, DATABASE_URL: server.database.url } },
    );
    for (const part of [
      story.id,
      story.title,
      report.reason,
      report.note,
      story.text.slice(-40),
      'Reports: 1',
    ]) {
      expect(stdout).toContain(part);
    }
    expect((await parent.get('/account/export')).body.reports).toMatchObject([report]);
  });
});
