import type { Language, Voice } from '@shared/enums';
import type { Passage, Speech } from '@shared/storyteller';

const espeakLanguages: Record<Language, string> = {
  en: 'en-us',
  ar: 'ar',
  fr: 'fr',
  es: 'es',
  pt: 'pt-br',
  de: 'de',
  hi: 'hi',
  zh: 'cmn',
};

/** Pitch and its range run from 0 to 100. */
const timbres: Record<Voice, { variant: string; pitch: number; range: number; wordsPerMinute: number }> = {
  warm: { variant: 'f2', pitch: 42, range: 50, wordsPerMinute: 150 },
  soft: { variant: 'f5', pitch: 54, range: 35, wordsPerMinute: 142 },
  wise: { variant: 'm1', pitch: 34, range: 45, wordsPerMinute: 138 },
  calm: { variant: 'm3', pitch: 55, range: 30, wordsPerMinute: 144 },
  friendly: { variant: 'f3', pitch: 66, range: 70, wordsPerMinute: 158 },
};

const INT16_PEAK = 32_768;

const synthesiser = import('@echogarden/espeak-ng-emscripten')
  .then((espeak) => espeak.default())
  .then((espeak) => new espeak.eSpeakNGWorker());

export default async function speak({ text, language, voice, pace }: Passage): Promise<Speech> {
  const espeak = await synthesiser;
  const { variant, pitch, range, wordsPerMinute } = timbres[voice];
  if (espeak.set_voice(`${espeakLanguages[language]}+${variant}`) !== 0) {
    throw new Error(`eSpeak NG has no voice for "${language}".`);
  }
  espeak.set_pitch(pitch);
  espeak.set_range(range);
  espeak.set_rate(Math.round(wordsPerMinute * pace));

  const chunks: Int16Array[] = [];
  espeak.synthesize(text, (chunk) => {
    chunks.push(chunk);
    return false;
  });

  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    for (const sample of chunk) samples[offset++] = sample / INT16_PEAK;
  }
  return { samples, sampleRate: espeak.get_samplerate() };
}
