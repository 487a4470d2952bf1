import { join } from 'node:path';

import { Tensor } from 'onnxruntime-node';
import { z } from 'zod';

import { seededRandom } from '@shared/random';

import { breathsOf } from './breaths';
import { respell } from './lexicon';
import { infer, openSession, readJson } from './onnx';
import type { Hardware, Speaker } from './voice-service';
import { voiceModels } from './voice-table';

/** Both are the maker's own defaults. */
const DENOISING_STEPS = 8;
const MAX_CHARACTERS = 300;

const configSchema = z.object({
  ae: z.object({ sample_rate: z.number(), base_chunk_size: z.number() }),
  ttl: z.object({ chunk_compress_factor: z.number(), latent_dim: z.number() }),
});
const styleTensor = z
  .object({ dims: z.array(z.number()), data: z.array(z.array(z.array(z.number()))) })
  .transform(({ dims, data }) => new Tensor('float32', data.flat(2), dims));
const styleSchema = z.object({ style_ttl: styleTensor, style_dp: styleTensor });

const scalar = (value: number) => new Tensor('float32', [value], [1]);
const fullMask = (length: number) => new Tensor(new Float32Array(length).fill(1), [1, 1, length]);

/** Seeded, so that a sentence sounds the same each time. */
function gaussianNoise(seed: string, length: number) {
  const random = seededRandom(seed);
  return Float32Array.from(
    { length },
    () => Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next()),
  );
}

/** The model reads decomposed letters and plain punctuation, and trails off without a final stop. */
function asRead(text: string) {
  const plain = text
    .normalize('NFKD')
    .replace(/[“”„«»]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .trim();
  return /\p{P}$/u.test(plain) ? plain : `${plain}.`;
}

export async function loadSupertonic(folder: string, hardware: Hardware): Promise<Speaker> {
  const { ae, ttl } = await readJson(join(folder, 'onnx/tts.json'), configSchema);
  const idByCodePoint = await readJson(join(folder, 'onnx/unicode_indexer.json'), z.array(z.number()));
  const open = (name: string) => openSession(join(folder, `onnx/${name}.onnx`), hardware);
  const [timer, encoder, denoiser, vocoder] = await Promise.all([
    open('duration_predictor'),
    open('text_encoder'),
    open('vector_estimator'),
    open('vocoder'),
  ]);
  const samplesPerFrame = ae.base_chunk_size * ttl.chunk_compress_factor;
  const channels = ttl.latent_dim * ttl.chunk_compress_factor;

  return async function* speak({ text, language, casting }) {
    const { style_dp, style_ttl } = await readJson(
      join(folder, voiceModels.supertonic.voiceFile(casting.sources[0])),
      styleSchema,
    );

    for (const breath of breathsOf(respell(text, language), ({ length }) => length <= MAX_CHARACTERS)) {
      const ids = [...`<${language}>${asRead(breath)}</${language}>`]
        .map((sign) => idByCodePoint[sign.charCodeAt(0)] ?? -1)
        .filter((id) => id >= 0);
      const text_ids = new Tensor('int64', ids, [1, ids.length]);
      const text_mask = fullMask(ids.length);

      const [seconds = 0] = (await infer(timer, { text_ids, style_dp, text_mask })).floats;
      const sampleCount = Math.floor((seconds / casting.speed) * ae.sample_rate);
      const frames = Math.ceil(sampleCount / samplesPerFrame);
      const { tensor: text_emb } = await infer(encoder, { text_ids, style_ttl, text_mask });

      const guidance = {
        text_emb,
        style_ttl,
        text_mask,
        latent_mask: fullMask(frames),
        total_step: scalar(DENOISING_STEPS),
      };
      let latent: Tensor = new Tensor(gaussianNoise(breath, channels * frames), [1, channels, frames]);
      for (let step = 0; step < DENOISING_STEPS; step++) {
        latent = (await infer(denoiser, { ...guidance, noisy_latent: latent, current_step: scalar(step) }))
          .tensor;
      }
      const { floats } = await infer(vocoder, { latent });
      yield { samples: floats.slice(0, sampleCount), sampleRate: ae.sample_rate };
    }
  };
}
