import { describe, expect, it } from 'vitest';

import { makeStory, openStream, startStory, storyEnded } from '../../support/stories';
import { outline, PATIENTLY, storyWorld } from './support';

const world = storyWorld();
const { storyteller } = world;

async function followToSecondParagraph(behaviour = {}) {
  storyteller.set({ ...behaviour, hang: 'writing', afterParagraphs: 2 });
  const { id } = await startStory(world.parent);
  const stream = await openStream(world.parent, id);
  const events = await stream.until(({ index }) => index === 1);
  return { id, stream, lastEventId: events.at(-1).id };
}

describe('a story’s stream', () => {
  it('resumes after a cut with each paragraph once, while the story goes on unwatched', async () => {
    const { id, stream, lastEventId } = await followToSecondParagraph();
    await stream.close();
    storyteller.set({});
    const resumed = await openStream(world.parent, id, lastEventId);

    expect(outline(await resumed.until())).toEqual([2, 3, 4, 5, 6, 7, 'narrating', 'ready']);
    expect(await world.parent.balance()).toBe(2);
  });

  it('sends reset to a client that was away during the regeneration', async () => {
    const { id, stream, lastEventId } = await followToSecondParagraph({ badDrafts: 1 });
    await stream.close();
    storyteller.set({});
    await storyEnded(world.parent, id);
    const resumed = await openStream(world.parent, id, lastEventId);

    expect(outline(await resumed.until()).slice(0, 4)).toEqual(['reset', 'title', 0, 1]);
  });

  it('replays a finished story whole for an unknown id, and repeats only the end for its last', async () => {
    const { id } = await makeStory(world.parent);
    const replay = await (await openStream(world.parent, id, 'nonsense')).until();
    const again = await (await openStream(world.parent, id, replay.at(-1).id)).until();

    expect(replay).toHaveLength(13);
    expect(outline(again)).toEqual(['ready']);
  });

  it('asks proxies not to buffer it', async () => {
    const response = await world.parent.fetch(`/stories/${(await startStory(world.parent)).id}/stream`);
    await response.text();
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
    });
  });

  it('misses nothing while the listening connection is down, and listens again', async () => {
    const { database } = world.server;
    const listeners = () =>
      database.query(
        `select pid from pg_stat_activity where datname = current_database() and query = 'listen story_changed'`,
      );
    const { stream } = await followToSecondParagraph();
    const [{ pid }] = await listeners();
    await database.query('select pg_terminate_backend($1)', [pid]);
    storyteller.set({});

    expect(await stream.until()).toHaveLength(13);
    await expect
      .poll(async () => (await listeners()).filter((row) => row.pid !== pid), PATIENTLY)
      .toHaveLength(1);
  });

  it('ends, and the work stops, when the account is deleted in mid-story', async () => {
    const { stream } = await followToSecondParagraph();
    expect((await world.parent.delete('/account')).status).toBe(204);

    expect(outline(await stream.until()).at(-1)).toBe(1);
    await expect.poll(() => storyteller.calls.abortedHangs, PATIENTLY).toBe(1);
  });
});
