import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { hum } from '../../storyteller/hum';
import { makeStory, openStream, startStory, storyEnded } from '../../support/stories';
import { decodeMp3, PATIENTLY, storyWorld } from './support';

const world = storyWorld();
const { storyteller } = world;

afterEach(() => vi.restoreAllMocks());

describe('narration', () => {
  it('starts while the story is being written, and is released only when it is ready', async () => {
    const { parent } = world;
    storyteller.set({ hang: 'writing', afterParagraphs: 3 });
    const { id } = await startStory(parent);
    await expect.poll(() => storyteller.calls.passages, PATIENTLY).toHaveLength(4);
    expect((await parent.get(`/stories/${id}`)).body.status).toBe('writing');

    storyteller.set({ hang: 'narration' });
    const stream = await openStream(parent, id);
    await stream.until(({ status }) => status === 'narrating');
    expect((await parent.get(`/stories/${id}/audio`)).body.error.code).toBe('story_not_ready');
    storyteller.set({});
    expect((await storyEnded(parent, id)).status).toBe('ready');
  });

  it.each([
    [undefined, 1],
    [3, 3],
  ])('asks a storyteller whose limit is %s for %i passages at once', async (limit, expected) => {
    storyteller.passagesAtOnce = limit;
    onTestFinished(() => delete storyteller.passagesAtOnce);
    const waiting = [];
    const narrate = vi.spyOn(storyteller, 'narrate');
    narrate.mockImplementation(() => new Promise((resolve) => waiting.push(resolve)));
    const { id } = await startStory(world.parent);
    await (await openStream(world.parent, id)).until(({ status }) => status === 'narrating');
    expect(waiting).toHaveLength(expected);

    narrate.mockImplementation(async () => hum(8));
    const [title, ...others] = waiting;
    for (const finish of others) finish(hum(8));
    title(hum(2));
    const story = await storyEnded(world.parent, id);
    expect(story.paragraphStartsSec[0]).toBeLessThan(5);
  });

  it('joins uneven passages at one level, with a rest before each paragraph’s start time', async () => {
    let calls = 0;
    vi.spyOn(storyteller, 'narrate').mockImplementation(async () =>
      hum(8, { amplitude: [0.02, 0.9][calls % 2], sampleRate: [16_000, 24_000, 44_100][calls++ % 3] }),
    );
    const story = await makeStory(world.parent);
    const audio = await decodeMp3((await world.parent.get(story.audioUrl)).body);

    expect(audio.errors).toEqual([]);
    expect(Math.abs(audio.seconds - story.durationSec)).toBeLessThan(0.6);
    expect(story.paragraphStartsSec).toHaveLength(8);
    for (const start of story.paragraphStartsSec) {
      expect(audio.decibels(start - 0.9, start + 0.02)).toBeLessThan(-70);
      expect(audio.decibels(start, start + 0.15)).toBeGreaterThan(-30);
      expect(Math.abs(audio.decibels(start + 0.5, start + 7.5) + 20)).toBeLessThan(1);
    }
  });

  it('slows a little toward the end, in the chosen voice', async () => {
    await makeStory(world.parent, {}, { voice: 'wise' });
    const paces = storyteller.calls.passages.map(({ pace }) => pace);

    expect(new Set(storyteller.calls.passages.map(({ voice }) => voice))).toEqual(new Set(['wise']));
    expect(paces).toEqual(paces.toSorted((a, b) => b - a));
    expect(paces[0]).toBe(1);
    expect(paces.at(-1)).toSatisfy((pace) => pace >= 0.9 && pace < 0.96);
  });

  it.each([
    ['far too short', () => hum(1)],
    ['cut short and padded with silence', () => ({ ...hum(30), samples: hum(30).samples.fill(0, 24_000) })],
    ['silent', () => hum(30, { amplitude: 0 })],
    ['not numbers', () => hum(30, { amplitude: NaN })],
    ['without a sample rate', () => ({ ...hum(30), sampleRate: 0 })],
  ])('fails the story when the audio is %s', async (_, speech) => {
    vi.spyOn(storyteller, 'narrate').mockImplementation(async () => speech());
    expect(await makeStory(world.parent)).toMatchObject({
      status: 'failed',
      failureReason: 'narration_failed',
    });
    expect(await world.parent.balance()).toBe(3);
  });

  it.each([
    { language: 'en', name: 'Aisha', spokenName: 'Eye-sha', joined: 'Eye-sha’s' },
    { language: 'ar', name: 'ملك', spokenName: 'مَلَاك', joined: 'لمَلَاك' },
  ])(
    'says $name as the parent spelt it, and never shows that',
    async ({ language, name, spokenName, joined }) => {
      const story = await makeStory(
        world.parent,
        { name, spokenName, description: 'Collects feathers' },
        { language },
      );
      const spoken = storyteller.calls.passages.map(({ text }) => text).join('\n\n');
      const kept = await world.server.database.query('select * from stories where id = $1', [story.id]);

      expect(spoken).toBe(`${story.title}\n\n${story.text}`.replaceAll(name, spokenName));
      expect(spoken).toContain(joined);
      expect(JSON.stringify([story, storyteller.calls.briefs, kept])).not.toContain(spokenName);
      expect(JSON.stringify(kept)).not.toContain('feathers');
    },
  );

  it('says a name that was saved with an emoji as the parent spelt it', async () => {
    await makeStory(world.parent, { name: 'Aisha 🌸', spokenName: 'Eyesha' });
    expect(storyteller.calls.passages[0].text).toBe('Eyesha and the Garden Lantern');
  });
});

describe('a story’s audio', () => {
  it('is served whole or by range, across the slices that it is read in', async () => {
    const { parent, server } = world;
    storyteller.set({ audioSec: 120 });
    const { id, audioUrl } = await makeStory(parent);
    const [{ mp3 }] = await server.database.query('select mp3 from story_audio where story_id = $1', [id]);
    const size = mp3.length;
    const get = (headers) => parent.get(audioUrl, undefined, headers);

    for (const headers of [{}, { range: 'bytes=0-1,9-10' }, { range: 'bytes=0-1', 'if-range': '"other"' }]) {
      const { status, body } = await get(headers);
      expect([status, mp3.equals(body)]).toEqual([200, true]);
    }
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-600000', 100, 600_000],
      ['262144-', 262_144, size - 1],
      ['-128', size - 128, size - 1],
      ['5-99999999999999999999', 5, size - 1],
    ]) {
      const { status, headers, body } = await get({ range: `bytes=${range}` });
      expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${size}`]);
      expect(mp3.subarray(start, end + 1).equals(body)).toBe(true);
    }
    for (const range of [`bytes=${size}-`, 'bytes=9-1', 'bytes=a-b', 'bytes=', 'pages=1-2', 'nonsense']) {
      const { status, headers } = await get({ range });
      expect([status, headers.get('content-range')], range).toEqual([416, `bytes */${size}`]);
    }
    const { headers } = await parent.fetch(audioUrl, { method: 'HEAD' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'audio/mpeg',
      'content-length': `${size}`,
      'accept-ranges': 'bytes',
    });
  });
});
