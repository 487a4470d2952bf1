import { afterAll, beforeAll, expect, it } from 'vitest';

import createSampleStoryteller from '@/dev/storyteller/sample-storyteller';
import { languages } from '@shared/enums';

import { signUp } from '../support/api';
import { startTestServer } from '../support/server';
import { makeStory } from '../support/stories';

let server;

beforeAll(async () => {
  server = await startTestServer({ storyteller: await createSampleStoryteller({ pauses: false }) });
});
afterAll(() => server.stop());

it.each(languages)(
  'a sample story in %s is written, passes the checks and is narrated',
  { timeout: 180_000 },
  async (language) => {
    const parent = await signUp(server.url);
    const story = await makeStory(parent, {}, { language });
    expect(story).toMatchObject({ status: 'ready', language });
    expect(story.durationSec).toBeGreaterThan(120);

    const audio = await parent.get(`/stories/${story.id}/audio`);
    expect(audio.headers.get('content-type')).toBe('audio/mpeg');
    expect(audio.body.length / story.durationSec).toBeGreaterThan(4_000);
  },
);
