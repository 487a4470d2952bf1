import { afterEach, describe, expect, it, vi } from 'vitest';

import { storySchema } from '@shared/contracts/stories';

import { REJECTED_PARAGRAPH } from '../../storyteller';
import { fixedStory } from '../../storyteller/fixed-story';
import { addChild, makeStory, openStream, startStory } from '../../support/stories';
import { ledgerOf, outline, paragraphsOf, storyWorld } from './support';

const world = storyWorld();
const { storyteller } = world;
const EIGHT = [0, 1, 2, 3, 4, 5, 6, 7];

afterEach(() => vi.restoreAllMocks());

/** Has the writer send an edited copy of its fixed story. */
const writeInstead = (edit) =>
  vi.spyOn(storyteller, 'writeStory').mockImplementation(async function* (brief, options) {
    const { title, paragraphs } = edit(fixedStory(brief), options);
    if (title) yield { kind: 'title', text: title };
    for (const text of paragraphs) yield { kind: 'paragraph', text };
  });

describe('a story that goes well', () => {
  it('is queued, streamed, narrated and kept, for one credit', async () => {
    const { parent, server } = world;
    const queued = await startStory(parent);
    const events = await (await openStream(parent, queued.id)).until();
    const { body: story } = await parent.get(`/stories/${queued.id}`);

    expect(queued).toMatchObject({ status: 'queued', audioUrl: null, text: '' });
    expect(outline(events)).toEqual(['queued', 'writing', 'title', ...EIGHT, 'narrating', 'ready']);
    expect(storySchema.strict().parse(story)).toMatchObject({
      title: 'Maryam and the Garden Lantern',
      text: paragraphsOf(events).join('\n\n'),
      childSnapshot: [{ name: 'Maryam', age: 6, gender: 'girl' }],
      audioUrl: `/stories/${story.id}/audio`,
      paragraphCount: 8,
    });
    expect(await ledgerOf(server.database, story.id)).toEqual([-1]);
    expect(await parent.balance()).toBe(2);
  });

  it('briefs the writer in the story’s language, with the children in the chosen order', async () => {
    const { parent } = world;
    const earlier = await makeStory(parent);
    const first = await addChild(parent, { name: 'سارة' });
    const second = await addChild(parent, { name: 'يوسف', gender: 'boy', age: 4, description: 'يحب الرسم' });
    const story = await makeStory(
      parent,
      {},
      { childIds: [second.id, first.id], language: 'ar', challengeId: 'going-to-bed', theme: ' حديقة ' },
    );

    expect(story).toMatchObject({ status: 'ready', title: 'يوسف وفانوس الحديقة' });
    expect(storyteller.calls.briefs.at(-1)).toEqual({
      language: 'ar',
      children: [
        { name: 'يوسف', age: 4, gender: 'boy', description: 'يحب الرسم' },
        { name: 'سارة', age: 6, gender: 'girl', description: '' },
      ],
      values: [{ id: 'patience', label: expect.stringContaining('صبر') }],
      challenge: { id: 'going-to-bed', label: expect.stringMatching(/\p{sc=Arabic}/u) },
      theme: 'حديقة',
      recentTitles: [earlier.title],
    });
  });

  it('neither shows nor speaks markdown and emoji', async () => {
    writeInstead(({ title, paragraphs: [first, second, ...rest] }) => ({
      title: `# **${title}** 🌙`,
      paragraphs: [`*${first}* ✨\n\n> ${second}`, '---', ...rest],
    }));
    const story = await makeStory(world.parent);
    const plain = fixedStory({ language: 'en', children: story.childSnapshot });

    expect(story).toMatchObject({ title: plain.title, text: plain.paragraphs.join('\n\n') });
    expect(storyteller.calls.passages.map(({ text }) => text)).toEqual([plain.title, ...plain.paragraphs]);
  });

  it('lends the writer its own paragraph check', async () => {
    writeInstead(({ title, paragraphs }, { accepts }) => ({
      title,
      paragraphs: [REJECTED_PARAGRAPH.replace('mur', '**mur**'), ...paragraphs].filter(accepts),
    }));
    expect(await makeStory(world.parent)).toMatchObject({ status: 'ready', paragraphCount: 8 });
  });
});

describe('a draft that fails the output check', () => {
  it('is taken back and written again for free, and its bad paragraph reaches nobody', async () => {
    const { parent, server } = world;
    storyteller.set({ badDrafts: 1, hang: 'writing', afterParagraphs: 2 });
    const { id } = await startStory(parent);
    const stream = await openStream(parent, id);
    await stream.until(({ index }) => index === 1);
    storyteller.set({});
    const events = await stream.until();

    expect(outline(events)).toEqual([
      'queued',
      'writing',
      'title',
      0,
      1,
      'reset',
      'title',
      ...EIGHT,
      'narrating',
      'ready',
    ]);
    expect(JSON.stringify([events, storyteller.calls.passages])).not.toContain(REJECTED_PARAGRAPH);
    expect(await ledgerOf(server.database, id)).toEqual([-1]);
    expect((await parent.get(`/stories/${id}`)).body.paragraphStartsSec).toHaveLength(8);
  });

  const flaws = {
    'a forbidden paragraph': (story) => ({ ...story, paragraphs: [...story.paragraphs, REJECTED_PARAGRAPH] }),
    'a forbidden title': (story) => ({ ...story, title: REJECTED_PARAGRAPH }),
    'no title': (story) => ({ ...story, title: '' }),
    'too few words': (story) => ({ ...story, paragraphs: story.paragraphs.slice(0, 3) }),
    'no end': (story) => ({
      ...story,
      paragraphs: (function* () {
        for (;;) yield* story.paragraphs;
      })(),
    }),
  };

  it.each(Object.entries(flaws))('twice, with %s, fails the story and refunds it', async (_, flaw) => {
    const writeStory = writeInstead(flaw);
    const story = await makeStory(world.parent);

    expect(story).toMatchObject({ status: 'failed', failureReason: 'output_check', text: '' });
    expect(writeStory).toHaveBeenCalledTimes(2);
    expect(await ledgerOf(world.server.database, story.id)).toEqual([-1, 1]);
  });
});

describe('a storyteller that throws', () => {
  it.each([
    [{ fail: 'writing' }, 'writing_failed'],
    [{ fail: 'writing', afterParagraphs: 5 }, 'writing_failed'],
    [{ fail: 'narration' }, 'narration_failed'],
    [{ fail: 'narration', hang: 'writing', afterParagraphs: 3 }, 'narration_failed'],
  ])('%o fails the story, keeps no text, refunds once and logs no name', async (behaviour, failureReason) => {
    const { parent, server } = world;
    storyteller.set(behaviour);
    const story = await makeStory(parent, { name: 'Zubaida' });

    expect(story).toMatchObject({ status: 'failed', failureReason, title: '', text: '', paragraphCount: 0 });
    expect(await (await openStream(parent, story.id)).until()).toMatchObject([
      { status: 'failed', failureReason },
    ]);
    expect((await parent.get(`/stories/${story.id}/audio`)).status).toBe(409);
    expect((await parent.get('/stories?q=lantern')).body.items).toEqual([]);
    expect(await ledgerOf(server.database, story.id)).toEqual([-1, 1]);
    expect(await parent.balance()).toBe(3);
    expect(server.logs.join()).toContain('could not make a story');
    expect(server.logs.join()).not.toContain('Zubaida');
  });
});

describe('a sequel', () => {
  it('is written from the part before, links both ways, and outlives it', async () => {
    const { parent } = world;
    const first = await makeStory(parent);
    const second = await makeStory(parent, {}, { childIds: first.childIds, sequelOf: first.id });

    expect(storyteller.calls.briefs.at(-1).previousStory).toEqual({ title: first.title, text: first.text });
    expect(second.previousPart).toEqual({ id: first.id, title: first.title });
    expect((await parent.get(`/stories/${first.id}`)).body.nextParts).toEqual([
      { id: second.id, title: 'Maryam Returns to the Garden' },
    ]);
    expect(await parent.balance()).toBe(1);

    await parent.delete(`/stories/${first.id}`);
    expect((await parent.get(`/stories/${second.id}`)).body).toEqual({
      ...second,
      sequelOf: null,
      previousPart: null,
    });
    expect((await parent.get(second.audioUrl)).status).toBe(200);
  });

  it('is not linked when it fails, and a failed story cannot be continued', async () => {
    const { parent } = world;
    const first = await makeStory(parent);
    storyteller.set({ fail: 'writing' });
    const failed = await makeStory(parent, {}, { sequelOf: first.id });

    expect((await parent.get(`/stories/${first.id}`)).body.nextParts).toEqual([]);
    await expect(startStory(parent, {}, { sequelOf: failed.id })).rejects.toThrow(/409.*story_not_ready/);
    expect(await parent.balance()).toBe(2);
  });
});
