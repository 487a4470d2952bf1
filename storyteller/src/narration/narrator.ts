import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { languages } from '@shared/enums';
import type { Passage, Speech } from '@shared/storyteller';

import { hubFile } from '../model-files';
import { startProcessPool } from '../process/process-pool';
import type { Settings } from '../settings';
import { wordsOf } from '../words';
import { splitSentences } from './breaths';
import { joinBreaths, trimSilence } from './join-breaths';
import type { VoiceService } from './voice-service';
import { castingFor, filesOf, modelFor, voiceModels } from './voice-table';

/** Over twice a bedtime pace. Speech that is shorter than this allows has lost words. */
const MAX_WORDS_PER_SEC = 8;

export async function startNarrator(settings: Settings, entry: URL, processes: number) {
  const { modelsDir, threads, gpu } = settings;
  const models = [...new Set(languages.map((language) => modelFor(language, settings.voices)))];
  for (const model of models) {
    for (const file of filesOf(model)) {
      await hubFile(settings, `${voiceModels[model].repository}/${file}`, 'STORYTELLER_VOICES');
    }
  }

  const voices = await startProcessPool<VoiceService>(processes, {
    name: 'The narrator',
    entry,
    setup: { modelsDir, models, threads: Math.floor(threads / processes), gpu },
    // A sentence cannot be interrupted, so stopping at once means ending the process.
    graceMs: 250,
  });

  async function narrate({ text, language, voice, pace }: Passage, signal: AbortSignal): Promise<Speech> {
    const model = modelFor(language, settings.voices);
    const usual = castingFor(model, language, voice);
    const casting = { ...usual, speed: usual.speed * pace };
    const sentences = await Promise.all(
      splitSentences(text).map((sentence) =>
        voices.run({ model, text: sentence, language, casting }, signal),
      ),
    );
    const breaths = sentences.flat().map(trimSilence);

    const seconds = breaths.reduce(
      (total, { samples, sampleRate }) => total + samples.length / sampleRate,
      0,
    );
    if (!breaths[0] || seconds * MAX_WORDS_PER_SEC < wordsOf(text).length) {
      throw new Error('The narration is far too short for its text.');
    }
    return joinBreaths(breaths, breaths[0].sampleRate, pace);
  }

  return {
    // The process's code holds the voice table and the lexicon, so any change to either changes this.
    version: createHash('sha256')
      .update(settings.voices)
      .update(await readFile(entry))
      .digest('hex')
      .slice(0, 16),
    narrate,
    close: () => voices.close(),
  };
}
