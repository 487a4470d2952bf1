import { type Language, languages, type Voice } from '@shared/enums';

export type VoiceModel = 'kokoro' | 'supertonic';

/** One of a model's own voices, or a blend of them. */
export interface Casting {
  /** Whose sound it has. */
  timbre: string;
  /** Whose rhythm and melody it has, where a model can take those from another voice. */
  delivery?: string;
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

const as = (timbre: string, speed: number, delivery?: string): Casting => ({ timbre, speed, delivery });
const cast = (warm: Casting, soft: Casting, wise: Casting, calm: Casting, friendly: Casting): Cast => ({
  warm,
  soft,
  wise,
  calm,
  friendly,
});

const supertonicCast = cast(as('M5', 0.92), as('F5', 0.9), as('M2', 0.9), as('F1', 0.9), as('M4', 0.95));

/** Both licences allow commercial use. */
export const voiceModels: Record<VoiceModel, ModelEntry> = {
  kokoro: {
    repository: 'onnx-community/Kokoro-82M-v1.0-ONNX',
    licence: 'Apache-2.0',
    files: ['tokenizer.json', 'onnx/model.onnx'],
    voiceFile: (name) => `voices/${name}.bin`,
    // A language with fewer than five voices borrows a timbre, and keeps a native speaker's delivery.
    casts: {
      en: cast(
        as('af_heart', 0.88),
        as('af_nicole', 1.05),
        as('bm_george', 0.92),
        as('bf_emma', 0.85),
        as('am_michael', 0.95),
      ),
      fr: cast(
        as('ff_siwis', 0.85),
        as('af_nicole', 0.82, 'ff_siwis'),
        as('bm_george', 0.82, 'em_santa'),
        as('bf_emma', 0.82, 'ff_siwis'),
        as('am_michael', 0.85, 'em_alex'),
      ),
      es: cast(
        as('ef_dora', 0.85),
        as('af_nicole', 0.82, 'ef_dora'),
        as('em_santa', 0.82),
        as('bf_emma', 0.82, 'ef_dora'),
        as('em_alex', 0.87),
      ),
      pt: cast(
        as('pf_dora', 0.85),
        as('af_nicole', 0.82, 'pf_dora'),
        as('pm_santa', 0.82),
        as('bf_emma', 0.82, 'pf_dora'),
        as('pm_alex', 0.87),
      ),
      hi: cast(
        as('hf_alpha', 0.92),
        as('af_nicole', 0.9, 'hf_alpha'),
        as('hm_omega', 0.9),
        as('hf_beta', 0.88),
        as('hm_psi', 0.95),
      ),
      zh: cast(
        as('zf_xiaoxiao', 0.88),
        as('af_nicole', 0.85, 'zf_xiaoxiao'),
        as('zm_yunjian', 0.85),
        as('zf_xiaoyi', 0.85),
        as('zm_yunxi', 0.9),
      ),
      // Kokoro was trained on neither of these, and speaks them with a foreign accent.
      de: cast(
        as('af_heart', 0.88),
        as('af_nicole', 0.85, 'af_heart'),
        as('bm_george', 0.92),
        as('bf_emma', 0.85),
        as('am_michael', 0.95),
      ),
      ar: cast(
        as('hf_alpha', 0.92),
        as('af_nicole', 0.9, 'hf_alpha'),
        as('hm_omega', 0.9),
        as('hf_beta', 0.88),
        as('hm_psi', 0.95),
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
    .flatMap(({ timbre, delivery = timbre }) => [timbre, delivery]);
  return [...entry.files, ...new Set(names.map((name) => entry.voiceFile(name)))];
}
