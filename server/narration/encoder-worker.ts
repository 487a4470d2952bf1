import { createMp3Encoder } from 'wasm-media-encoders';

import type { Speech } from '@shared/storyteller';

import { type Ending, endSpeech, levelSpeech } from './mastering';
import { mp3Format } from './mp3-format';

export interface EncodeTask {
  speech: Speech;
  ending: Ending;
}

export interface EncodedSpeech {
  mp3: Uint8Array;
  speechSec: number;
}

const loadingEncoder = createMp3Encoder();

export default async function encodeSpeech({ speech, ending }: EncodeTask): Promise<EncodedSpeech> {
  const levelled = levelSpeech(speech);
  const encoder = await loadingEncoder;
  encoder.configure({ ...mp3Format, sampleRate: speech.sampleRate });
  // The encoder's next call overwrites what it returned.
  const frames = encoder.encode([endSpeech(levelled, ending)]).slice();
  return {
    mp3: Buffer.concat([frames, encoder.finalize()]),
    speechSec: levelled.samples.length / speech.sampleRate,
  };
}
