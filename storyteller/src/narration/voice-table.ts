import { type Language, languages, type Voice } from '@shared/enums';

export type VoiceModel = 'kokoro' | 'supertonic';

export interface Casting {
  /** The model's own voices. Kokoro can blend several in equal parts. */
  sources: [string, ...string[]];
  /** Brings the voice down to a bedtime pace. */
  speed: number;
}

type Cast = Record<Voice, Casting>;

interface ModelEntry {
  repository: string;
  licence: string;
  files: string[];
  voiceFile(name: string): string;
  casts: Partial<Record<Language, Cast>>;
}

const as = (speed: number, ...sources: Casting['sources']): Casting => ({ sources, speed });
const cast = (warm: Casting, soft: Casting, wise: Casting, calm: Casting, friendly: Casting): Cast => ({
  warm,
  soft,
  wise,
  calm,
  friendly,
});

const supertonicCast = cast(as(0.92, 'M5'), as(0.9, 'F5'), as(0.9, 'M2'), as(0.9, 'F1'), as(0.95, 'M4'));

/** Both licences allow commercial use. */
export const voiceModels: Record<VoiceModel, ModelEntry> = {
  kokoro: {
    repository: 'onnx-community/Kokoro-82M-v1.0-ONNX',
    licence: 'Apache-2.0',
    files: ['tokenizer.json', 'onnx/model.onnx'],
    voiceFile: (name) => `voices/${name}.bin`,
    // A language with fewer than five voices gets the rest as blends.
    casts: {
      en: cast(
        as(0.88, 'af_heart'),
        as(1.05, 'af_nicole'),
        as(0.92, 'bm_george'),
        as(0.85, 'bf_emma'),
        as(0.95, 'am_michael'),
      ),
      fr: cast(
        as(0.85, 'ff_siwis'),
        as(0.88, 'ff_siwis', 'af_nicole'),
        as(0.82, 'ff_siwis', 'pm_santa', 'am_onyx'),
        as(0.8, 'ff_siwis', 'bf_emma'),
        as(0.9, 'ff_siwis', 'am_michael'),
      ),
      es: cast(
        as(0.85, 'ef_dora'),
        as(0.95, 'ef_dora', 'af_nicole'),
        as(0.82, 'em_santa'),
        as(0.82, 'ef_dora', 'ff_siwis', 'bf_emma'),
        as(0.87, 'em_alex'),
      ),
      pt: cast(
        as(0.82, 'pf_dora'),
        as(0.92, 'pf_dora', 'af_nicole'),
        as(0.8, 'pm_santa'),
        as(0.8, 'pf_dora', 'ff_siwis', 'bf_emma'),
        as(0.84, 'pm_alex'),
      ),
      hi: cast(
        as(0.92, 'hf_alpha'),
        as(0.9, 'hf_alpha', 'af_nicole'),
        as(0.9, 'hm_omega'),
        as(0.88, 'hf_beta'),
        as(0.95, 'hm_psi'),
      ),
      zh: cast(
        as(0.82, 'zf_xiaoxiao'),
        as(0.85, 'zf_xiaoxiao', 'af_nicole'),
        as(0.8, 'zm_yunjian'),
        as(0.8, 'zf_xiaoyi', 'bf_emma'),
        as(0.82, 'zm_yunxi'),
      ),
      // Kokoro was trained on neither of these, and speaks them with a foreign accent.
      de: cast(
        as(0.82, 'if_sara'),
        as(0.92, 'hf_alpha', 'af_nicole'),
        as(0.92, 'bm_george', 'hm_omega'),
        as(0.85, 'hf_beta'),
        as(0.95, 'im_nicola', 'hm_psi'),
      ),
      ar: cast(
        as(0.92, 'hf_alpha'),
        as(0.9, 'hf_alpha', 'af_nicole'),
        as(0.9, 'hm_omega'),
        as(0.88, 'hf_beta'),
        as(0.95, 'hm_psi'),
      ),
    },
  },
  supertonic: {
    repository: 'supertone-oss-archive/supertonic-3',
    licence: 'OpenRAIL-M',
    files: [
      'tts.json',
      'unicode_indexer.json',
      'duration_predictor.onnx',
      'text_encoder.onnx',
      'vector_estimator.onnx',
      'vocoder.onnx',
    ].map((file) => `onnx/${file}`),
    voiceFile: (name) => `voice_styles/${name}.json`,
    casts: Object.fromEntries(
      languages.filter((language) => language !== 'zh').map((language) => [language, supertonicCast]),
    ),
  },
};

export function modelFor(language: Language, choice: VoiceModel | 'best'): VoiceModel {
  if (choice === 'best') return language === 'ar' || language === 'de' ? 'supertonic' : 'kokoro';
  return voiceModels[choice].casts[language] ? choice : 'kokoro';
}

export function castingFor(model: VoiceModel, language: Language, voice: Voice): Casting {
  const casting = voiceModels[model].casts[language]?.[voice];
  if (!casting) throw new Error(`The model ${model} has no ${voice} voice for the language ${language}.`);
  return casting;
}

/** Every file that the model needs, as a path in its repository. */
export function filesOf(model: VoiceModel): string[] {
  const entry = voiceModels[model];
  const names = Object.values(entry.casts)
    .flatMap((voices) => Object.values(voices))
    .flatMap(({ sources }) => sources);
  return [...entry.files, ...new Set(names.map((name) => entry.voiceFile(name)))];
}
