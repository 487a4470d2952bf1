import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { composeStory } from '@/dev/storyteller/compose-story';
import createSampleStoryteller from '@/dev/storyteller/sample-storyteller';
import { languages, voices } from '@shared/enums';

import { briefFor } from './briefs';

const options = { signal: new AbortController().signal, accepts: () => true };
const passage = {
  text: 'The moon rose slowly over the warm meadow.',
  language: 'en',
  voice: 'warm',
  pace: 1,
};
const seconds = ({ samples, sampleRate }) => samples.length / sampleRate;

let storyteller;
beforeAll(async () => {
  storyteller = await createSampleStoryteller({ pauses: false });
});
afterAll(() => storyteller.close());

/** The median pitch of the loud frames in hertz, by autocorrelation. */
function pitchOf({ samples, sampleRate }) {
  const pitches = [];
  for (let start = 0; start + 2048 < samples.length; start += 1024) {
    const likeness = (lag) =>
      samples
        .subarray(start, start + 1024)
        .reduce((sum, sample, i) => sum + sample * samples[start + i + lag], 0);
    if (likeness(0) < 2) continue;
    const scores = Array.from({ length: 320 }, (_, i) => likeness(i + 55));
    pitches.push(sampleRate / (scores.indexOf(Math.max(...scores)) + 55));
  }
  return pitches.sort((a, b) => a - b)[pitches.length >> 1];
}

describe('writing', () => {
  it('gives the title, then each paragraph', async () => {
    const { title, paragraphs } = composeStory(briefFor('en'));
    const parts = [];
    for await (const part of storyteller.writeStory(briefFor('en'), options)) parts.push(part);
    expect(parts).toEqual([
      { kind: 'title', text: title },
      ...paragraphs.map((text) => ({ kind: 'paragraph', text })),
    ]);
  });

  it.each([true, false])('stops when aborted, with pauses %s', async (pauses) => {
    const writer = await createSampleStoryteller({ pauses });
    const controller = new AbortController();
    const parts = writer.writeStory(briefFor('en'), { ...options, signal: controller.signal });
    await parts.next();
    controller.abort();
    await expect(parts.next()).rejects.toMatchObject({ name: 'AbortError' });
    await writer.close();
  });
});

describe('narration', () => {
  it.each(languages)('speaks a paragraph of %s aloud', async (language) => {
    const [text] = composeStory(briefFor(language)).paragraphs;
    const speech = await storyteller.narrate({ ...passage, text, language }, options);
    const peak = speech.samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    expect(seconds(speech)).toBeGreaterThan(15);
    expect(seconds(speech)).toBeLessThan(60);
    expect(peak).toBeGreaterThan(0.2);
    expect(peak).toBeLessThanOrEqual(1);
  });

  it('has five voices, each at least a semitone from the next', async () => {
    const spoken = await Promise.all(
      voices.map((voice) => storyteller.narrate({ ...passage, voice }, options)),
    );
    const pitches = spoken.map(pitchOf).sort((a, b) => a - b);
    pitches.slice(1).forEach((pitch, index) => expect(pitch / pitches[index]).toBeGreaterThan(1.06));
  });

  it('takes longer at a slower pace', async () => {
    const usual = await storyteller.narrate(passage, options);
    const slow = await storyteller.narrate({ ...passage, pace: 0.8 }, options);
    expect(seconds(slow) / seconds(usual)).toBeCloseTo(1.25, 1);
  });

  it('stops when aborted, and speaks again afterwards', async () => {
    const controller = new AbortController();
    const long = storyteller.narrate({ ...passage, text: passage.text.repeat(200) }, controller);
    controller.abort();
    await expect(long).rejects.toMatchObject({ name: 'AbortError' });
    expect(seconds(await storyteller.narrate(passage, options))).toBeGreaterThan(1);
  });
});
