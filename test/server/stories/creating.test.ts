import { describe, expect, it } from 'vitest';

import { addChild, makeStory, openStream, postStory, startStory, storyChoices } from '../../support/stories';
import { ledgerOf, outline, PATIENTLY, storyWorld } from './support';

const world = storyWorld();
const { storyteller } = world;

describe('asking for a story', () => {
  it.each([
    ['muhammad', 'Muhammad'],
    ['abdul-rahman émile', 'Abdul-Rahman Émile'],
    ['Nur al-Huda', 'Nur al-Huda'],
  ])('writes the name %s as %s', async (name, written) => {
    expect((await makeStory(world.parent, { name })).title).toContain(written);
  });

  it('makes one story of a double tap, and gives it again after a lost reply, whatever has changed since', async () => {
    const { parent } = world;
    const child = await addChild(parent);
    const choices = storyChoices([child.id]);
    const taps = await Promise.all(Array.from({ length: 10 }, () => postStory(parent, choices, 'one tap')));
    expect(new Set(taps.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
      new Set([`201 ${taps[0].body.id}`]),
    );
    expect(await parent.balance()).toBe(2);

    await Promise.all([postStory(parent, choices), postStory(parent, choices)]);
    expect(await postStory(parent, choices)).toMatchObject({
      status: 402,
      body: { error: { code: 'no_credits' } },
    });
    await parent.delete(`/children/${child.id}`);
    expect(await postStory(parent, choices, 'one tap')).toMatchObject({
      status: 201,
      body: { id: taps[0].body.id },
    });
  });

  it('keeps two accounts’ idempotency keys apart', async () => {
    for (const parent of [world.parent, await world.server.signUp()]) {
      const { body } = await postStory(parent, storyChoices([(await addChild(parent)).id]), 'same key');
      expect(body.accountId).toBe(parent.accountId);
    }
  });

  it.each([
    [{ theme: 'fuck this' }, 422, { field: 'theme', reason: 'profanity' }],
    [{ theme: 'x'.repeat(301) }, 400, { field: 'theme', reason: 'too_long' }],
    [{ valueIds: ['patience', 'gentleness', 'sharing', 'courage'] }, 400, { field: 'valueIds' }],
    [{ valueIds: ['nothing\u0000'] }, 400, { field: 'valueIds' }],
    [{ challengeId: 'nothing' }, 400, { field: 'challengeId' }],
    [{ childIds: [] }, 400, { field: 'childIds', reason: 'required' }],
    [{ childIds: [crypto.randomUUID()] }, 404, { field: 'childIds' }],
    [{ sequelOf: crypto.randomUUID() }, 404, { field: 'sequelOf' }],
  ])('refuses bad choices (%#), names the field and spends nothing', async (choices, status, error) => {
    const { parent } = world;
    const child = await addChild(parent);
    expect(await postStory(parent, storyChoices([child.id], choices))).toMatchObject({
      status,
      body: { error },
    });
    expect(await parent.balance()).toBe(3);
    expect((await parent.get('/stories')).body.items).toEqual([]);
  });
});

describe('deleting a story', () => {
  it.each([
    { afterParagraphs: 0, last: 'title', ledger: [-1, 1] },
    { afterParagraphs: 1, last: 0, ledger: [-1] },
  ])(
    'after $afterParagraphs paragraphs cancels it, ends its stream, and leaves $ledger',
    async ({ afterParagraphs, last, ledger }) => {
      const { parent, server } = world;
      storyteller.set({ hang: 'writing', afterParagraphs }, 'Hamza');
      const { id } = await startStory(parent, { name: 'Hamza' });
      const stream = await openStream(parent, id);
      await stream.until((event) => outline([event])[0] === last);

      const answers = await Promise.all([parent.delete(`/stories/${id}`), parent.delete(`/stories/${id}`)]);
      expect(answers.map(({ status }) => status).sort()).toEqual([204, 404]);
      expect(outline(await stream.until()).at(-1)).toBe(last);
      await expect.poll(() => storyteller.calls.abortedHangs, PATIENTLY).toBe(1);
      expect(await ledgerOf(server.database, id)).toEqual(ledger);
    },
  );

  it('does not refund a failed story a second time', async () => {
    storyteller.set({ fail: 'writing' });
    const { id } = await makeStory(world.parent);
    expect((await world.parent.delete(`/stories/${id}`)).status).toBe(204);
    expect(await world.parent.balance()).toBe(3);
  });

  it('removes its text, audio, progress and reports, and gives nothing back', async () => {
    const { parent, server } = world;
    const { id } = await makeStory(parent);
    await parent.put(`/stories/${id}/progress`, { positionSec: 12 });
    await parent.post(`/stories/${id}/reports`, { reason: 'other' });
    const rowCounts = () =>
      Promise.all(
        ['story_paragraphs', 'story_audio', 'playback_progress', 'story_reports'].map(
          async (table) =>
            (await server.database.query(`select from ${table} where story_id = $1`, [id])).length,
        ),
      );

    expect(await rowCounts()).toEqual([8, 1, 1, 1]);
    await parent.delete(`/stories/${id}`);
    expect(await rowCounts()).toEqual([0, 0, 0, 0]);
    expect(await parent.balance()).toBe(2);
  });
});

describe('another account', () => {
  it('gets 404 from every route that takes an id, and changes nothing', async () => {
    const { parent, server } = world;
    const story = await makeStory(parent);
    await parent.put(`/stories/${story.id}/progress`, { positionSec: 5 });
    const everything = async () => ({ ...(await parent.get('/account/export')).body, exportedAt: undefined });
    const before = await everything();
    const stranger = await server.signUp();
    const fitsEveryRoute = { name: 'Idris', favourite: true, positionSec: 9, reason: 'other' };

    const routes = server.routes.filter(({ path }) => path.includes(':id'));
    expect(routes.length).toBeGreaterThanOrEqual(9);
    for (const { method, path, body } of routes) {
      const id = path.startsWith('/children') ? story.childIds[0] : story.id;
      const { status } = await stranger.send(
        method.toUpperCase(),
        path.replace(':id', id),
        body && fitsEveryRoute,
      );
      expect(status, `${method} ${path}`).toBe(404);
    }
    await expect(startStory(stranger, {}, { childIds: story.childIds })).rejects.toThrow('404');
    await expect(startStory(stranger, {}, { sequelOf: story.id })).rejects.toThrow('404');
    expect((await stranger.get('/stories')).body.items).toEqual([]);
    expect((await stranger.get('/progress/latest')).status).toBe(204);
    expect(before.stories).toEqual([{ ...story, positionSec: 5 }]);
    expect(await everything()).toEqual(before);
  });
});
