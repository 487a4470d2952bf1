import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import stretch from '@audio/stretch-wsola';
import { Tensor } from 'onnxruntime-node';
import { z } from 'zod';

import { breathsOf } from './breaths';
import { infer, openSession, readJson } from './onnx';
import { loadPhonemiser } from './phonemes';
import type { Hardware, Speaker } from './voice-service';
import { type Casting, voiceModels } from './voice-table';

const SAMPLE_RATE = 24_000;
/** The model takes 510, but hurries long before that. */
const MAX_PHONEMES = 300;
const STYLE_SIZE = 256;
const BOUNDARY_TOKEN = 0;
/** Any slower, the model fills the silence before a sentence with a stray syllable. Its speech is stretched instead. */
const SLOWEST_SPEED = 0.95;
/** In samples: grains of 40 ms, free to move by a period of the deepest voice. */
const GRAINS = { frameSize: 960, hopSize: 480, delta: 180 };

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.number()) }) });

export async function loadKokoro(folder: string, hardware: Hardware): Promise<Speaker> {
  const { vocab } = (await readJson(join(folder, 'tokenizer.json'), tokenizerSchema)).model;
  const session = await openSession(join(folder, 'onnx/model.onnx'), hardware);
  const phonemise = await loadPhonemiser();

  /** A voice file holds one style for each length of utterance. */
  async function styleOf(name: string, phonemes: number) {
    const bytes = await readFile(join(folder, voiceModels.kokoro.voiceFile(name)));
    return new Float32Array(new Uint8Array(bytes).buffer).slice(
      (phonemes - 1) * STYLE_SIZE,
      phonemes * STYLE_SIZE,
    );
  }

  async function blend({ sources }: Casting, phonemes: number) {
    const styles = await Promise.all(sources.map((name) => styleOf(name, phonemes)));
    const sum = styles.reduce((total, style) => total.map((value, at) => value + (style[at] ?? 0)));
    return new Tensor(
      sum.map((value) => value / styles.length),
      [1, STYLE_SIZE],
    );
  }

  return async function* speak({ text, language, casting }) {
    const british = casting.sources[0].startsWith('b');
    const speed = Math.max(casting.speed, SLOWEST_SPEED);
    const tokenize = (breath: string) =>
      [...phonemise(breath, language, british)].flatMap((sign) => vocab[sign] ?? []);

    for (const breath of breathsOf(text, (part) => tokenize(part).length <= MAX_PHONEMES)) {
      const tokens = tokenize(breath);
      if (tokens.length === 0) continue;
      const { floats } = await infer(session, {
        input_ids: new Tensor('int64', [BOUNDARY_TOKEN, ...tokens, BOUNDARY_TOKEN], [1, tokens.length + 2]),
        style: await blend(casting, tokens.length),
        speed: new Tensor('float32', [speed], [1]),
      });
      yield {
        samples: stretch(floats, { ...GRAINS, factor: speed / casting.speed }),
        sampleRate: SAMPLE_RATE,
      };
    }
  };
}
