import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { languages, voices } from '@shared/enums';
import { limits } from '@shared/limits';

import previews from '../../data/voice-previews.json';
import { wordsOf } from '../src/words';
import { briefFor, child, collect } from './support/briefs';
import { makeModelsFolder } from './support/models-folder';

const { default: createStoryteller } = await import(new URL('../dist/index.js', import.meta.url).href);

const options = (signal = new AbortController().signal) => ({ signal, accepts: () => true });
const passage = (changes = {}) => ({ text: previews.en, language: 'en', voice: 'warm', pace: 1, ...changes });

/** The model processes that this test's own process started. */
const ownProcesses = (name) =>
  execFileSync('ps', ['-A', '-ww', '-o', 'ppid=,pid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((row) => parseInt(row) === process.pid && row.includes(name))
    .map((row) => Number(row.trim().split(/\s+/)[1]));

let folder;
let storyteller;

const start = (settings = {}) =>
  createStoryteller({
    STORYTELLER_MODELS_DIR: folder,
    STORYTELLER_WRITER: 'chat.gguf',
    STORYTELLER_THREADS: '1',
    STORYTELLER_GPU: 'off',
    ...settings,
  });

beforeAll(async () => {
  folder = await makeModelsFolder();
  storyteller = await start();
});

afterAll(async () => {
  await storyteller?.close();
  await rm(folder, { recursive: true });
});

function expectStory([title, ...paragraphs]) {
  expect(title.kind).toBe('title');
  const story = paragraphs.map(({ text }) => text).join(' ');
  expect(story).not.toMatch(/[\d*😊猫]/u);
  const words = wordsOf(story).length;
  expect(words).toBeGreaterThanOrEqual(limits.storyWords.min);
  expect(words).toBeLessThanOrEqual(limits.storyWords.max);
}

describe('writing with the real runtime', () => {
  it('writes more stories at once than it has sequences, each speakable and long enough although the model would rather stop', async () => {
    const stories = ['en', 'en', 'es', 'de'].map((language) =>
      collect(storyteller.writeStory(briefFor({ language }), options())),
    );
    (await Promise.all(stories)).forEach(expectStory);
  });

  it('writes of a child whose name looks like grammar', async () => {
    const brief = briefFor({ children: [child('مريم "x" | [\\')] });
    expectStory(await collect(storyteller.writeStory(brief, options())));
  });

  it('stops with the abort’s reason, and keeps its process', async () => {
    const before = ownProcesses('chat.gguf');
    const writing = new AbortController();
    const story = storyteller.writeStory(briefFor(), options(writing.signal));
    await story.next();
    const rest = collect(story);
    setImmediate(() => writing.abort(new Error('Deleted.')));

    await expect(rest).rejects.toThrow('Deleted.');
    expectStory(await collect(storyteller.writeStory(briefFor(), options())));
    expect(ownProcesses('chat.gguf')).toEqual(before);
  });

  it('fails one story when its process dies, and writes the next', async () => {
    const story = storyteller.writeStory(briefFor(), options());
    await story.next();
    process.kill(ownProcesses('chat.gguf')[0], 'SIGKILL');

    await expect(collect(story)).rejects.toThrow(/its process stopped/);
    expectStory(await collect(storyteller.writeStory(briefFor(), options())));
  });
});

describe('narrating with the real runtime', () => {
  it.each(languages)('has five different voices in %s', async (language) => {
    const speeches = await Promise.all(
      voices.map((voice) =>
        storyteller.narrate(passage({ text: previews[language], language, voice }), options()),
      ),
    );
    expect(new Set(speeches.map(({ samples }) => samples.slice(0, 50).join())).size).toBe(voices.length);
  });

  it.each(['en', 'de'])('takes longer at a slower pace in %s', async (language) => {
    const lengthAt = async (pace) =>
      (await storyteller.narrate(passage({ language, pace }), options())).samples.length;
    expect((await lengthAt(0.8)) / (await lengthAt(1))).toBeGreaterThan(1.2);
  });

  it('says all of a sentence that is far longer than the model takes', async () => {
    const lengthOf = async (times) =>
      (await storyteller.narrate(passage({ text: 'the moon rose slowly '.repeat(times) }), options())).samples
        .length;
    expect((await lengthOf(40)) / (await lengthOf(10))).toBeGreaterThan(3.9);
  });

  it('aborts one passage without costing the next one anything', async () => {
    const speaking = new AbortController();
    const aborted = storyteller.narrate(passage({ text: previews.en.repeat(200) }), options(speaking.signal));
    const next = storyteller.narrate(passage({ text: previews.en.repeat(2) }), options());
    setImmediate(() => speaking.abort(new Error('Deleted.')));

    await expect(aborted).rejects.toThrow('Deleted.');
    expect((await next).samples.length).toBeGreaterThan(0);
  });

  it('says the same with several processes as with one', async () => {
    const several = await start({ STORYTELLER_THREADS: '2' });
    onTestFinished(() => several.close());
    const long = passage({
      text: `${'The moon rose slowly over the hills, '.repeat(6)}at last. ${previews.en}`,
    });
    const [one, other] = await Promise.all(
      [storyteller, several].map((teller) => teller.narrate(long, options())),
    );
    expect(Buffer.from(other.samples.buffer).equals(Buffer.from(one.samples.buffer))).toBe(true);
  });

  it('refuses audio far too short for its text', async () => {
    const clipped = await makeModelsFolder({ samplesPerPhoneme: 100 });
    onTestFinished(() => rm(clipped, { recursive: true }));
    const hasty = await start({ STORYTELLER_MODELS_DIR: clipped, STORY_WORKERS: '0' });
    onTestFinished(() => hasty.close());

    await expect(hasty.narrate(passage(), options())).rejects.toThrow(/far too short/);
  });
});

describe('starting', () => {
  it('names a missing model, and leaves no process behind', async () => {
    const before = ownProcesses('-process.js');
    await expect(start({ STORYTELLER_WRITER_ZH: 'absent.gguf' })).rejects.toThrow(/absent\.gguf/);
    expect(ownProcesses('-process.js')).toEqual(before);
  });

  it('names a damaged model', async () => {
    await writeFile(join(folder, 'damaged.gguf'), 'This is not a model.');
    await expect(start({ STORYTELLER_WRITER: 'damaged.gguf' })).rejects.toThrow(
      /damaged\.gguf could not start/,
    );
  });

  it('names a model that takes no requests', async () => {
    await expect(start({ STORYTELLER_WRITER_DE: 'base.gguf' })).rejects.toThrow(
      /base\.gguf.*no chat template/,
    );
  });

  it('asks for one story at a time on a few cores', () => {
    expect(storyteller.storiesAtOnce).toBe(1);
  });

  it('names a wrong setting', async () => {
    await expect(start({ STORYTELLER_THREADS: 'many' })).rejects.toThrow(/STORYTELLER_THREADS/);
  });

  it('needs no writer in an API-only process, and gives other voices another version', async () => {
    const other = await start({
      STORY_WORKERS: '0',
      STORYTELLER_WRITER: 'absent.gguf',
      STORYTELLER_VOICES: 'kokoro',
    });
    await other.close();
    expect(other.voicesVersion).not.toBe(storyteller.voicesVersion);
  });
});
