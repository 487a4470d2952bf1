import { describe, expect, it, onTestFinished } from 'vitest';

import { languages } from '@shared/enums';

import { createTestStoryteller } from '../../storyteller';
import { startTestServer } from '../../support/server';
import { decodeMp3, storyWorld } from './support';

const world = storyWorld();
const { storyteller } = world;

async function onAnotherServer(options) {
  const server = await startTestServer({ database: world.server.database, ...options });
  onTestFinished(server.stop);
  return world.parent.at(server.url);
}

describe('a voice preview', () => {
  it.each(languages)('in %s is ten seconds of that voice', async (language) => {
    const { body } = await world.parent.post('/voices/soft/preview', { language });
    const audio = await decodeMp3(body);

    expect(Math.abs(audio.seconds - 10)).toBeLessThan(0.15);
    expect(audio.decibels(0, 3)).toBeGreaterThan(-22);
    expect(storyteller.calls.passages).toMatchObject([{ language, voice: 'soft' }]);
  });

  it('is made once for every parent and process, until the voices change', async () => {
    const hear = async (parent) => (await parent.post('/voices/wise/preview', { language: 'en' })).status;
    const newVoices = { ...createTestStoryteller(), voicesVersion: 'test-2' };

    expect(await Promise.all([1, 2, 3].map(() => hear(world.parent)))).toEqual([200, 200, 200]);
    expect(await hear(await onAnotherServer({ storyteller }))).toBe(200);
    expect(storyteller.calls.passages).toHaveLength(1);
    expect(await hear(await onAnotherServer({ storyteller: newVoices }))).toBe(200);
    expect(newVoices.calls.passages).toHaveLength(1);
  });

  it('that failed is a 503, and is tried again', async () => {
    const hear = () => world.parent.post('/voices/calm/preview', { language: 'en' });
    storyteller.set({ fail: 'narration' });
    expect(await hear()).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    storyteller.set({});
    expect((await hear()).status).toBe(200);
  });
});

describe('a name preview', () => {
  it('is free, checked and rate-limited', async () => {
    const parent = await onAnotherServer({
      storyteller,
      rateLimits: { namePreview: { requests: 2, minutes: 10 } },
    });
    const hear = (spokenName) => parent.post('/voices/warm/name-preview', { language: 'fr', spokenName });

    expect((await decodeMp3((await hear(' Eye-sha ')).body)).decibels(0.1, 0.3)).toBeGreaterThan(-25);
    expect((await hear('fuck this')).body.error).toMatchObject({ field: 'spokenName', reason: 'profanity' });
    expect((await hear('Eye-sha')).status).toBe(429);
    expect(storyteller.calls.passages).toEqual([{ text: 'Eye-sha', language: 'fr', voice: 'warm', pace: 1 }]);
    expect(await parent.balance()).toBe(3);
  });
});
